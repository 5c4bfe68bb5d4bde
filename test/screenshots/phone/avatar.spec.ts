import { enableProvider } from "@amble/core/providers/provider-settings";
import type { Page } from "@playwright/test";
import { SAMPLE_CONVERSATIONS } from "../../../dev/phone/sample-conversations";
import { test } from "./fixtures";

/** Returns the avatar's markup at six times, 120 ms apart, from the moment at which `statusLabel` appears. */
function recordTransition(page: Page, statusLabel: string) {
	return page
		.getByTestId("avatar")
		.last()
		.evaluate(async (avatar, label) => {
			while (!document.body.textContent.includes(label)) await new Promise(requestAnimationFrame);
			let markup = "";
			for (let frameIndex = 0; frameIndex < 6; frameIndex += 1) {
				markup += avatar.outerHTML;
				await new Promise((resolve) => setTimeout(resolve, 120));
			}
			return markup;
		}, statusLabel);
}

test("avatar transitions", async ({ page, launchApp, saveScreenshot }) => {
	await launchApp({
		initialUrl: `/walk/${SAMPLE_CONVERSATIONS.lisbon.id}`,
		prepareDatabase: (database) => enableProvider(database, "onDevice"),
	});
	const rows = [await recordTransition(page, "Listening")];
	for (const [replyText, statusLabel] of [
		["", "Thinking"],
		["A large aquarium is a calm place on a wet day. ".repeat(5), "Speaking"],
	]) {
		await page.evaluate((text) => {
			window.fakeDevice.onDeviceModel.queueReply({ text, outcome: "stall" });
			window.fakeDevice.voice.controls.sayPhrase("Where should I go?");
		}, replyText);
		rows.push(await recordTransition(page, statusLabel));
	}
	await page.evaluate(() => window.fakeDevice.voice.controls.disconnectHeadphones());
	rows.push(await recordTransition(page, "Paused"));

	await page.setViewportSize({ width: 1_080, height: 810 });
	await page.evaluate((markup) => {
		const style =
			"position: fixed; inset: 0; zoom: 0.5; display: grid; grid-template-columns: repeat(6, 1fr); background: #1A1240";
		document.body.insertAdjacentHTML("beforeend", `<div style="${style}">${markup}</div>`);
	}, rows.join(""));
	await saveScreenshot("avatar-transitions");
});
