import { screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { renderPhoneApp } from "../../../../test/phone/render-phone-app";
import { enterText, pressButton, selectMenuItem } from "../../../../test/phone/user-steps";
import { CHAT_URL, createNumberedTexts, storeTestChat } from "../../../../test/support/test-chat";
import { storeTestConversation } from "../../../../test/support/test-rows";

function renderConversations(messages = ["Where do I start?", "Start in **Alfama**."]) {
	return renderPhoneApp({ prepareDatabase: (database) => storeTestChat(database, messages, "Lisbon") });
}

async function selectRowAction(name: string) {
	await userEvent.longPress(await screen.findByRole("button", { name: /Lisbon/ }), { duration: 600 });
	await selectMenuItem(name);
}

async function renameRow(title: string) {
	await selectRowAction("Rename");
	await enterText("Title", title);
	await pressButton("Save");
}

describe("the list", () => {
	it("shows a conversation's title, time, snippet and provider", async () => {
		const createdAt = new Date(2026, 5, 9, 12).toISOString();
		await renderPhoneApp({
			services: { getNowMs: () => new Date(2026, 5, 10, 9).getTime() },
			prepareDatabase: (database) => storeTestConversation(database, ["Lisbon?", "**Yes**."], { createdAt }),
		});

		const row = within(await screen.findByRole("button", { name: /Lisbon/ }));

		expect(row.getByText("Lisbon?")).toBeOnTheScreen();
		expect(row.getByText("Yesterday")).toBeOnTheScreen();
		expect(row.getByText("Yes.")).toBeOnTheScreen();
		expect(row.getByText("Desktop")).toBeOnTheScreen();
	});

	it("opens a conversation", async () => {
		const { getPathname } = await renderConversations();

		await pressButton(/Lisbon/);

		await waitFor(() => expect(getPathname()).toBe(CHAT_URL));
	});

	it.each([
		["New", /^\/chat\//],
		["Walk", /^\/walk\//],
	])("starts a conversation with %s", async (name, expectedPathname) => {
		const { getPathname } = await renderConversations();

		await pressButton(name);

		await waitFor(() => expect(getPathname()).toMatch(expectedPathname));
	});

	it("does not list a new conversation that was left empty", async () => {
		await renderConversations([]);
		await pressButton("New");

		await pressButton("Back");

		expect(await screen.findByText("No conversations yet")).toBeOnTheScreen();
	});
});

describe("renaming", () => {
	it("shows the new title", async () => {
		await renderConversations();

		await renameRow("  Porto  trip ");

		expect(await screen.findByText("Porto trip")).toBeOnTheScreen();
	});

	it("refuses 61 characters and keeps them in the field", async () => {
		await renderConversations();

		await renameRow("a".repeat(61));

		expect(await screen.findByRole("alert")).toHaveTextContent("Use 60 characters or fewer.");
		expect(screen.getByLabelText("Title")).toHaveDisplayValue("a".repeat(61));
	});

	it("reports a failed write and keeps the typed title", async () => {
		const { services } = await renderConversations();
		services.keyValueStorage.failWritesAfter(0);

		await renameRow("Porto");

		expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
		expect(screen.getByLabelText("Title")).toHaveDisplayValue("Porto");
	});
});

describe("deleting", () => {
	it("removes the conversation after a confirmation", async () => {
		await renderConversations();
		await selectRowAction("Delete");

		await pressButton("Delete");

		expect(await screen.findByText("No conversations yet")).toBeOnTheScreen();
	});

	it("keeps the conversation after Cancel", async () => {
		const { restartApp } = await renderConversations();
		await selectRowAction("Delete");

		await pressButton("Cancel");
		await restartApp();

		expect(await screen.findByText("Lisbon")).toBeOnTheScreen();
	});
});

describe("searching", () => {
	it("highlights the match in an earlier message", async () => {
		await renderConversations(["Is the tram worth it?", "Yes."]);

		await enterText("Search", "TRAM");

		expect(await screen.findByText("tram")).toHaveStyle({ fontFamily: "Inter_600SemiBold" });
	});

	it("opens a long conversation at the match", async () => {
		await renderConversations(["Is the tram worth it?", ...createNumberedTexts(299)]);
		await enterText("Search", "tram");

		await pressButton(/worth it/);

		expect(await screen.findByRole("button", { name: "You said: Is the tram worth it?" })).toBeOnTheScreen();
	});

	it("says when nothing matches", async () => {
		await renderConversations();

		await enterText("Search", "zebra (");

		expect(await screen.findByRole("heading", { name: "No results" })).toBeOnTheScreen();
	});

	it("returns to the list when the search is cleared", async () => {
		await renderConversations();
		await enterText("Search", "zebra");

		await pressButton("Clear search");

		expect(await screen.findByText("Lisbon")).toBeOnTheScreen();
	});
});
