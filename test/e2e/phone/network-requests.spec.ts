import { expect, type Page } from "@playwright/test";
import { storeTestConversation } from "../../support/test-rows";
import { getButton, getMessageList, sendMessage } from "./page-actions";
import { test } from "./strict-test";

const REPLY_WITH_REMOTE_CONTENT = [
	"![A map](https://example.invalid/map.png)",
	'<img src="https://example.invalid/pixel.gif">',
	"[A guide](https://example.invalid/guide)",
].join("\n\n");

/** Records the origin of each request and socket. A request to anything but loopback is also aborted. */
async function recordOrigins(page: Page) {
	const origins = new Set<string>();
	page.on("request", (request) => origins.add(new URL(request.url()).origin));
	page.on("websocket", (socket) => origins.add(new URL(socket.url()).origin));
	await page.route(
		({ hostname }) => !["localhost", "127.0.0.1"].includes(hostname),
		(route) => route.abort(),
	);
	return origins;
}

async function visitScreens(page: Page, rowNames: RegExp[]) {
	for (const rowName of rowNames) {
		const listUrl = page.url();
		await getButton(page, rowName).click();
		await expect(page).not.toHaveURL(listUrl);
		await getButton(page, "Back").click();
	}
}

async function visitPairingAndProviders(page: Page) {
	await getButton(page, /^Pair your desktop/).click();
	await page.getByRole("radio", { name: "Enter manually" }).click();
	await page.getByRole("radio", { name: "Scan code" }).click();
	await getButton(page, "Scan the demo desktop").click();
	await page.waitForURL(/providers/);
	await visitScreens(page, [
		/Connected/,
		/^On-device/,
		/^OpenAI/,
		/^Anthropic/,
		/^Google/,
		/^Mistral/,
		/^xAI/,
	]);
	await getButton(page, "Back").click();
}

async function visitChatAndWalk(page: Page) {
	await page.getByRole("searchbox").fill("guide");
	await page.getByText("1 result").waitFor();
	await getButton(page, /^Show me the route/).click();
	await sendMessage(page, "Hello");
	await getMessageList(page).getByText("What’s on your mind today?").waitFor();
	await getButton(page, /^Provider:/).click();
	await page.getByRole("radio", { checked: true }).click();
	await getButton(page, "Walk & Talk").click();
	await page.getByText("Listening", { exact: true }).waitFor();
	await page.evaluate(() => window.fakeDevice.voice.controls.sayPhrase("Is it far"));
	await page.getByText("Speaking", { exact: true }).waitFor();
	await getButton(page, "End").click();
	await getButton(page, "Back").click();
	await page.getByRole("searchbox").clear();
}

async function visitSettings(page: Page) {
	await getButton(page, "Settings").click();
	await visitScreens(page, [/^Voice/, /^Instructions/, /^Appearance/, /^Privacy/, /^About/]);
}

async function visitNotFoundScreen(page: Page) {
	await page.goto("/missing");
	await page.getByRole("button").waitFor();
}

test("a run through every screen contacts only the chosen provider", async ({
	page,
	launchApp,
	desktop,
	previewUrl,
}) => {
	const origins = await recordOrigins(page);
	await launchApp({
		initialUrl: "/welcome",
		prepareDatabase: (database) =>
			storeTestConversation(database, ["Show me the route", REPLY_WITH_REMOTE_CONTENT]),
	});

	await visitPairingAndProviders(page);
	await visitChatAndWalk(page);
	await visitSettings(page);
	await visitNotFoundScreen(page);

	// Metro serves the app itself, and the control server stands in for the camera.
	expect(origins).toEqual(new Set([previewUrl, desktop.controlServerUrl, `ws://127.0.0.1:${desktop.port}`]));
});
