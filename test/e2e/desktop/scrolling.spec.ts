import { expect, test } from "./fixtures";
import { launchWithConversation, sendMessage } from "./support/steps";

const NUMBERED_TEXTS = Array.from({ length: 5_000 }, (_, index) => `Number ${index}.`);

test("Page Up reaches messages before the first page of 5,000", async ({ desktop }) => {
	await launchWithConversation(desktop, NUMBERED_TEXTS);
	await desktop.waitForLabel("Number 4998.");

	await expect
		.poll(() => desktop.pressKeys("Page_Up").then(desktop.listLabels), { intervals: [0] })
		.toContainEqual(expect.stringMatching(/^Number 48\d\d/));
});

test("Jump to latest returns to the last message", async ({ desktop }) => {
	await launchWithConversation(desktop, NUMBERED_TEXTS.slice(0, 50));
	await desktop.waitForLabel("Number 48.");
	await desktop.pressKeys("Page_Up");
	await desktop.waitForNoLabel("Number 48.");

	await desktop.clickControl("Jump to latest");

	await desktop.waitForLabel("Number 48.");
});

test("a stream does not move a reader who has scrolled up", async ({ desktop, runner }) => {
	const listVisibleTexts = async () =>
		(await desktop.listLabels()).filter((label) => /^Number \d\d/.test(label));
	runner.configure({ reply: "Paragraph.\n\n".repeat(30), pauseAfterTokenCount: 1 });
	await launchWithConversation(desktop, NUMBERED_TEXTS.slice(0, 50));
	await sendMessage(desktop, "Go on");
	await desktop.waitForLabel("Paragraph.");
	await desktop.pressKeys("Page_Up");
	await desktop.waitForNoLabel("Paragraph.");
	const textsBeforeStream = await listVisibleTexts();

	runner.configure({ pauseAfterTokenCount: undefined });
	await desktop.waitForLabel("Send");

	expect(await listVisibleTexts()).toEqual(textsBeforeStream);
});

test("a search result opens at its message", async ({ desktop }) => {
	await launchWithConversation(desktop, NUMBERED_TEXTS);

	await desktop.pressKeys("ctrl+f");
	await desktop.typeText("1234.");
	await desktop.waitForLabel("1 result");
	await desktop.pressKeys("Return");

	await desktop.waitForLabel("Number 1234.");
	await desktop.waitForLabel("Number 1235.");
});
