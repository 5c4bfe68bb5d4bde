import { renameConversation } from "@amble/core/conversations/actions";
import { SAMPLE_CONVERSATIONS, storeSampleConversations } from "../../../dev/phone/sample-conversations";
import { confirmDialog, runConversationAction, sendMessage } from "../../e2e/desktop/support/steps";
import { storeTestConversation } from "../../support/test-rows";
import { launchWithSamples, test } from "./fixtures";

const LONG_MODEL_NAME = "an-organization/a-very-long-model-name-instruct-2507-uncompressed:235b-a22b-q4_K_M";

const RICH_REPLY = `## A slow Saturday 🎉

Start at **Fushimi Inari** before *eight*, take the \`Keihan\` line, and keep the [bus map](https://example.com/map). List<String> stays text.

- 京都へようこそ。你好，世界。안녕하세요.
  1. مرحبا بالعالم and שלום עולם
- [x] Bring coins 👩‍💻 🇯🇵

> Many small shrines take no cards.

| Stop | Time | Cost | How to get there | Why it is worth it | Crowds |
|---|---|--:|---|---|---|
| Fushimi Inari | 07:30 | **Free** | JR Nara line from Kyoto Station | Ten thousand gates on a wooded hill, quiet before eight | Low |
| Nishiki Market | 12:00 | ¥2,000 | Keihan line to Gion-Shijo | Lunch on foot | High |

\`\`\`typescript
function getTotalCost(stops: Stop[]): number {
  return stops.filter((stop) => stop.isOpen && !stop.isFree).reduce((sum, stop) => sum + stop.cost, 0);
}
\`\`\``;

test("first run", async ({ desktop, runner, capture }) => {
	await desktop.launch();
	await capture("new-chat");
	await runner.stop();
	await desktop.waitForLabel("Start Ollama");
	await capture("new-chat-guidance");
	await sendMessage(desktop, "And if my kitchen is cold?");
	await desktop.waitForLabel("runner_unavailable");
	await capture("chat-error");
});

test("a conversation", async ({ desktop, runner, capture }) => {
	runner.configure({ pauseAfterTokenCount: 0 });
	await launchWithSamples(desktop);
	await capture("chat");
	await desktop.pressKeys("Up");
	await desktop.hoverElement("Edit message");
	await capture("chat-editing");
	await desktop.clickControl("Half marathon plan");
	await capture("chat-table");
	await desktop.clickControl("Sourdough schedule");
	await sendMessage(desktop, "Plan Saturday for me");
	await capture("chat-thinking");
	runner.configure({ pauseAfterTokenCount: 30 });
	await capture("chat-streaming");
	await desktop.fillField("Search", "the");
	await desktop.waitForLabel(/results$/);
	await desktop.pressKeys("Return");
	await capture("search");
	await desktop.fillField("Search", "zebra");
	await capture("search-no-matches");
});

test("menus and dialogs", async ({ desktop, capture }) => {
	await launchWithSamples(desktop);
	await capture("conversation-menu", { menuButtonLabel: "Conversation actions" });
	await runConversationAction(desktop, "Rename");
	await desktop.fillField("Title", "A title that goes on for a good deal longer than sixty characters");
	await capture("rename");
	await confirmDialog(desktop, "Cancel");
	await runConversationAction(desktop, "Delete");
	await capture("delete");
	await confirmDialog(desktop, "Cancel");
	await desktop.clickControl("Select text");
	await capture("select-text");
});

test("long and unusual content", async ({ desktop, runner, capture }) => {
	runner.configure({
		models: [LONG_MODEL_NAME, "qwen3:8b", "llama3.2"].map((name) => ({ name, kind: "chat" })),
	});
	await desktop.withDatabase(async (database) => {
		const texts = [`خطط ليوم في كيوتو 🌸 https://example.com/${"path".repeat(30)}`, RICH_REPLY];
		const conversationId = await storeTestConversation(database, texts, { model: LONG_MODEL_NAME });
		await renameConversation(
			database,
			conversationId,
			"京都 with a title that uses every one of its sixty characters",
		);
	});
	await desktop.launch();
	await capture("chat-rich");
	await capture("model-menu", { menuButtonLabel: "Model" });
	await desktop.fillField("Message", "A sentence of fifty characters, for a long draft. ");
	// Each pass doubles the text.
	for (let passCount = 0; passCount < 8; passCount += 1)
		await desktop.pressKeys("ctrl+a", "ctrl+c", "ctrl+v", "ctrl+v");
	await desktop.waitForLabel(/over the limit/);
	await capture("chat-too-long");
});

test("storage faults", async ({ desktop, capture }) => {
	await desktop.withDatabase(async (database, { keyValueStorage }) => {
		await storeSampleConversations(database);
		await keyValueStorage.setItem(`page/${SAMPLE_CONVERSATIONS.lisbon.id}/0`, "damaged");
	});
	await desktop.launch();
	await capture("chat-damaged");
	await desktop.clickControl("Rename photos by date");
	await desktop.simulateFullDisk();
	await sendMessage(desktop, "Can it handle videos too?");
	await capture("chat-save-failed");
});
