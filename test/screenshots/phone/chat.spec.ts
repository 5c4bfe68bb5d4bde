import { setProviderModel } from "@amble/core/providers/provider-settings";
import { getButton, sendMessage } from "../../e2e/phone/page-actions";
import {
	CHAT_URL,
	FIRST_PAGE_KEY,
	storeTestChat,
	type TestChatMessage,
	TWO_PAGE_MESSAGES,
} from "../../support/test-chat";
import { test } from "./fixtures";
import { failStorageOperation, queueOnDeviceReply } from "./page-controls";

const HOST_FIELDS = { providerId: "desktopHost", model: "qwen3:8b" };

const CONVERSATIONS: Record<string, { title: string; messages: TestChatMessage[] }> = {
	desktop: {
		title: "Weekend in Lisbon",
		messages: [
			"Two days in Lisbon, mostly on foot. Where do I start?",
			"Start in **Alfama** before the crowds, and walk downhill from there.",
			"Plan Saturday for me",
			[
				"## Saturday",
				"1. **8:30** Coffee at Santa Luzia\n2. **10:00** The castle walls\n3. **13:00** Lunch in Mouraria",
				"| Walk | Distance | Time |\n| - | -: | -: |\n| Alfama loop | 2.4 km | 45 min |\n| Riverside | 4.6 km | 60 min |",
				"Wear shoes with grip: the cobbles are slippery.",
			].join("\n\n"),
		].map((text) => ({ ...HOST_FIELDS, text })),
	},
	markdown: {
		title: "Packing for the coast path",
		messages: [
			"What should I pack?",
			[
				"## Three days on foot",
				"Pack **light**, and *mean it*. Check the [tide tables](https://example.com) and save `route.gpx` ~~online~~ offline.",
				"- Layers\n  - A fleece\n  - A shell\n- Two litres of water",
				"> There is no bad weather, only the wrong socks.",
				"---",
				"- [x] Book the train\n- [ ] Break in the boots",
			].join("\n\n"),
		],
	},
	table: {
		title: "Half marathon plan, with every week and each day of the week",
		messages: [
			"Show me the weeks side by side",
			{
				model: "registry.example.com/library/a-very-long-model-name-70b-instruct:q4_K_M",
				text: [
					"| Week | Long run | Total |\n| - | -: | -: |\n| 6 | 10 km | 24 km |\n| 7 | 15 km | 34 km |",
					"And day by day:",
					"| Week | Monday | Wednesday | Friday | Sunday |\n| - | - | - | - | - |\n| 6 | Rest | Easy 5 km with four strides at the end | Rest | 10 km |\n| 7 | Yoga | Tempo 8 km | Easy 6 km | **15 km** |",
				].join("\n\n"),
			},
		],
	},
	scripts: {
		title: "京都 🚶‍♀️ مشي",
		messages: [
			"京都で二日間、どこを歩けばいいですか？🍁",
			"**哲学の道**から始めて、南禅寺まで歩きましょう。👩‍👩‍👧‍👦",
			"ما هي أفضل طريقة لتعلم المشي لمسافات طويلة؟",
			"ابدأ بمسافات **قصيرة** ثم زدها كل أسبوع.\n\n1. اختر حذاءً مريحًا\n2. اشرب الماء",
		],
	},
	unfinished: {
		title: "Unfinished replies",
		messages: [
			{ ...HOST_FIELDS, text: `https://example.com/${"a".repeat(70)}` },
			{ ...HOST_FIELDS, text: "That link points to", status: "stopped" },
			{ ...HOST_FIELDS, text: "Go on" },
			{ ...HOST_FIELDS, status: "pending" },
		],
	},
};

for (const [name, { title, messages }] of Object.entries(CONVERSATIONS)) {
	test(`chat: ${name}`, async ({ page, launchApp, saveScreenshot, desktop }) => {
		await launchApp({
			desktop,
			initialUrl: CHAT_URL,
			async prepareDatabase(database) {
				await storeTestChat(database, messages, title);
				await setProviderModel(database, "desktopHost", HOST_FIELDS.model);
			},
		});
		await page.getByRole("button", { name: "Edit", exact: true }).waitFor();
		await page.getByLabel("Amble is thinking").waitFor({ state: "hidden" });
		await saveScreenshot(`chat-${name}`);
	});
}

test("chat: error", async ({ page, launchApp, saveScreenshot, desktop }) => {
	const messages: TestChatMessage[] = [
		{ ...HOST_FIELDS, text: "Scale my recipe to two loaves" },
		{
			...HOST_FIELDS,
			text: "Double everything and keep the timing:\n\n```\nflour   1000 g\nwater    720 g\nstarter  200 g\n```",
		},
	];
	await desktop.stopRunner();
	await launchApp({
		desktop,
		initialUrl: CHAT_URL,
		prepareDatabase: (database) => storeTestChat(database, messages, "Sourdough schedule"),
	});
	await sendMessage(page, "And if my kitchen is cold?");
	await page.getByText("runner_unavailable").waitFor();
	await saveScreenshot("chat-error");
});

test("chat: new, over the limit and at the limit", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({ initialUrl: CHAT_URL, prepareDatabase: (database) => storeTestChat(database, []) });
	await saveScreenshot("chat-new");

	await sendMessage(page, "A long walk helps. ".repeat(425));
	await saveScreenshot("chat-over-limit");

	await queueOnDeviceReply(page, { text: "", outcome: "stall" });
	await sendMessage(page, "A long walk helps. ".repeat(421));
	await saveScreenshot("chat-thinking");
});

test("chat: streaming, menus and editing", async ({ page, launchApp, saveScreenshot }) => {
	const messages = [
		{ ...HOST_FIELDS, text: "Two days in Lisbon, mostly on foot. Where do I start?" },
		{ ...HOST_FIELDS, text: "Start in **Alfama** before the crowds, and walk downhill from there." },
	];
	const text =
		"**Saturday**\n\n1. **8:30** Coffee at the Santa Luzia viewpoint\n2. **10:00** The castle walls, while it is still cool\n3. **13:00** Lunch in Mouraria\n\nAfter that, follow the river west";
	await launchApp({
		initialUrl: CHAT_URL,
		prepareDatabase: (database) => storeTestChat(database, messages, "Weekend in Lisbon"),
	});
	await queueOnDeviceReply(page, { text, outcome: "stall" });
	await sendMessage(page, "Plan Saturday for me");
	await page.getByText("river west").waitFor();
	await saveScreenshot("chat-streaming");

	await page.getByRole("button", { name: "Stop", exact: true }).click();
	await page.getByRole("button", { name: "You said: Plan Saturday" }).click();
	await saveScreenshot("chat-message-menu");

	await page.getByRole("menuitem", { name: "Edit" }).click();
	await saveScreenshot("chat-editing");

	await page.getByRole("button", { name: "More" }).click();
	await saveScreenshot("chat-overflow-menu");
});

test("chat: offline with a damaged page", async ({ launchApp, saveScreenshot }) => {
	await launchApp({
		initialUrl: CHAT_URL,
		deviceState: { isAirplaneModeOn: true },
		async prepareDatabase(database, storage) {
			await storeTestChat(database, TWO_PAGE_MESSAGES);
			storage.keyValueStorage.items.set(FIRST_PAGE_KEY, "damaged");
		},
	});
	await saveScreenshot("chat-offline-damaged");
});

test("chat: a failed read", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({ prepareDatabase: (database) => storeTestChat(database, ["Hello"], "Weekend in Lisbon") });
	await failStorageOperation(page, "get");
	await getButton(page, /Weekend in Lisbon/).click();
	await saveScreenshot("chat-load-failed");
});
