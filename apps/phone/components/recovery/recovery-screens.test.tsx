import { screen } from "@testing-library/react-native";
import { renderPhoneApp } from "../../../../test/phone/render-phone-app";
import { pressButton } from "../../../../test/phone/user-steps";
import { STORAGE_FAULTS } from "../../../../test/support/storage-faults";
import { createTestStorageServices } from "../../../../test/support/test-database";

describe("the recovery screen", () => {
	function renderRecovery(reason) {
		const services = createTestStorageServices();
		return renderPhoneApp({ services, prepareDatabase: () => STORAGE_FAULTS[reason](services) });
	}

	it.each([
		["missingKey", "Amble can’t unlock your data"],
		["newerFormat", "Update Amble to continue"],
		["unreadable", "Amble can’t read your data"],
	])("explains %s", async (reason, expectedTitle) => {
		await renderRecovery(reason);

		expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
	});

	it("changes nothing when a retry fails", async () => {
		const { services } = await renderRecovery("missingKey");
		const itemsBefore = new Map(services.keyValueStorage.items);

		await pressButton("Try again");

		await screen.findByText("Your data still didn’t open.");
		expect(services.keyValueStorage.items).toEqual(itemsBefore);
	});

	it("leads to the first launch after a confirmed deletion", async () => {
		await renderRecovery("unreadable");

		await pressButton("Delete all data");
		await pressButton("Delete all");

		expect(await screen.findByText("Skip for now")).toBeOnTheScreen();
	});
});

describe("the error boundary", () => {
	// React logs every error that a boundary catches.
	beforeEach(() => jest.spyOn(console, "error").mockImplementation());
	afterEach(() => jest.restoreAllMocks());

	it("leads back to Conversations from a screen that cannot render", async () => {
		await renderPhoneApp({
			prepareDatabase: (database) =>
				database.saveRow("vendorUsages", "openai", { promptCount: 1, lastPromptAt: "invalid" }),
		});
		await pressButton("Settings");
		await pressButton(/^Privacy/);
		await screen.findByText("Something went wrong");

		await pressButton("Try again");

		expect(await screen.findByText("No conversations yet")).toBeOnTheScreen();
	});
});

it("leads from an unknown link to Conversations", async () => {
	await renderPhoneApp({ initialUrl: "/missing" });

	await pressButton("Go to conversations");

	expect(await screen.findByText("No conversations yet")).toBeOnTheScreen();
});
