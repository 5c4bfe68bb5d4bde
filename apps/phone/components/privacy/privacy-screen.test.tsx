import { saveApiKey } from "@amble/core/providers/cloud/api-keys";
import { screen } from "@testing-library/react-native";
import { createFakePrivacyServices } from "../../../../dev/privacy/fake-privacy-services";
import { ACCEPTED_KEY } from "../../../../dev/test-keys";
import { createInputFile } from "../../../../test/fakes/memory-files";
import { renderPhoneApp } from "../../../../test/phone/render-phone-app";
import { renderPairedPhone } from "../../../../test/phone/render-with-desktop";
import { pressButton } from "../../../../test/phone/user-steps";
import { storeTestConversation } from "../../../../test/support/test-rows";
import { createExportText, readAllMessageTexts } from "../../../../test/support/test-transfer";

const PRIVACY_OPTIONS = {
	initialUrl: "/settings/privacy",
	prepareDatabase: (database) => storeTestConversation(database, ["Hello"]),
};

describe("the destination list", () => {
	it("says that no prompt has left a phone with no desktop or vendor", async () => {
		await renderPhoneApp(PRIVACY_OPTIONS);

		expect(await screen.findByText("No prompt has left it")).toBeOnTheScreen();
	});

	it("lists a vendor with its prompt count and last use", async () => {
		const lastPromptAt = new Date("2026-03-17T12:00").toISOString();
		await renderPhoneApp({
			...PRIVACY_OPTIONS,
			services: { getNowMs: () => Date.parse("2026-03-20T12:00") },
			prepareDatabase: (database) =>
				database.saveRow("vendorUsages", "anthropic", { promptCount: 12, lastPromptAt }),
		});

		expect(await screen.findByText("Anthropic")).toBeOnTheScreen();
		expect(screen.getByText("12 prompts · last sent on Tuesday")).toBeOnTheScreen();
	});

	it("still lists a desktop after it is unpaired", async () => {
		const { phone } = await renderPairedPhone(PRIVACY_OPTIONS);
		await screen.findByText(/Encrypted sync/);

		await phone.client.unpairHost();

		expect(await screen.findByText("A desktop you paired earlier")).toBeOnTheScreen();
	});
});

describe("Export all data", () => {
	it("shares the history after the warning is confirmed", async () => {
		const { services } = await renderPhoneApp(PRIVACY_OPTIONS);

		await pressButton("Export all data");
		await pressButton("Export");

		await screen.findByText("It holds 1 conversation and 1 message.");
		expect(JSON.parse(services.privacy.state.sharedFiles[0].text).messages).toMatchObject([
			{ text: "Hello" },
		]);
	});

	it("shares nothing if the warning is cancelled", async () => {
		const { services } = await renderPhoneApp(PRIVACY_OPTIONS);

		await pressButton("Export all data");
		await pressButton("Cancel");

		await screen.findByRole("button", { name: "Import", disabled: false });
		expect(services.privacy.state.sharedFiles).toEqual([]);
	});

	it("shows a failure to write the file", async () => {
		const privacy = { ...createFakePrivacyServices(), shareFile: () => Promise.reject(new Error("ENOSPC")) };
		await renderPhoneApp({ ...PRIVACY_OPTIONS, services: { privacy } });

		await pressButton("Export all data");
		await pressButton("Export");

		expect(await screen.findByText("The export didn’t finish")).toBeOnTheScreen();
	});
});

describe("Import", () => {
	async function importFile(fileToPick) {
		const app = await renderPhoneApp({
			initialUrl: "/settings/privacy",
			services: { privacy: createFakePrivacyServices({ fileToPick }) },
		});
		await pressButton("Import");
		return app;
	}

	it("adds the conversations to the list", async () => {
		await importFile(createInputFile(await createExportText(["Where to?", "Alfama"])));
		await screen.findByText("Added 1 conversation and 2 messages.");

		await pressButton("Back");

		expect(await screen.findByText("Where to?")).toBeOnTheScreen();
	});

	it("shows progress while it reads", async () => {
		async function* readChunks() {
			yield Buffer.from("{");
			await new Promise(() => undefined);
		}

		await importFile({ sizeBytes: 5, readChunks });

		expect(await screen.findByText("Importing… 11%")).toBeOnTheScreen();
	});

	it("names the cause for a truncated file", async () => {
		await importFile(createInputFile((await createExportText()).slice(0, -10)));

		expect(await screen.findByText("That file is incomplete")).toBeOnTheScreen();
	});

	it("removes the result when it is dismissed", async () => {
		await importFile(createInputFile(""));

		await pressButton("OK");

		expect(screen.queryByText("That file is empty")).toBeNull();
	});

	it("deletes the picker's copy", async () => {
		const { services } = await importFile(createInputFile(await createExportText()));

		await screen.findByText("Import complete");

		expect(services.privacy.state.hasCachedFile).toBe(false);
	});
});

describe("Delete all data", () => {
	async function deleteAllData() {
		await pressButton("Delete all data");
		await screen.findByText(/Your other device keeps its copy/);
		await pressButton("Delete all");
		await screen.findByText("Skip for now");
	}

	it("removes every conversation, key, pairing and setting", async () => {
		const { phone } = await renderPairedPhone(PRIVACY_OPTIONS);
		await saveApiKey(phone.client.database, "openai", ACCEPTED_KEY);
		await phone.client.database.saveSettings({ instructions: "Be brief" });

		await deleteAllData();
		await phone.restartApp();

		const { store } = phone.getClient().database;
		expect(store.getTables()).toEqual({});
		expect(store.getValue("instructions")).toBe("");
		expect([...phone.services.secretStorage.secrets.keys()]).toEqual(["storage-key"]);
	});

	it("leaves the desktop's copy", async () => {
		const { desktop } = await renderPairedPhone(PRIVACY_OPTIONS);
		await screen.findByText(/Encrypted sync/);

		await deleteAllData();

		expect(await readAllMessageTexts(desktop.app.database)).toEqual([["Hello"]]);
	});

	it("keeps what is written afterwards across a restart", async () => {
		const app = await renderPhoneApp(PRIVACY_OPTIONS);
		await deleteAllData();
		await pressButton("Skip for now");
		await storeTestConversation(app.getClient().database, ["Written afterwards", "Kept"]);

		await app.restartApp();

		expect(await screen.findByText("Written afterwards")).toBeOnTheScreen();
	});
});
