import { enableProvider } from "@amble/core/providers/provider-settings";
import { expect, type Page } from "@playwright/test";
import { getButton, getMessageList, scrollChatUp, startConversation } from "./page-actions";
import { test } from "./strict-test";

const LONG_REPLY = Array.from({ length: 1_000 }, (_, index) => `This is step ${index + 1} of the walk.`).join(
	"\n\n",
);

function getStep(page: Page, stepNumber: number) {
	return getMessageList(page).getByText(`This is step ${stepNumber} of the walk.`);
}

async function waitForMoreSteps(page: Page) {
	const stepCount = await getMessageList(page).getByText("This is step").count();
	const laterStep = getStep(page, stepCount + 5);
	await laterStep.waitFor();
	return laterStep;
}

test.beforeEach(async ({ page, launchApp }) => {
	await launchApp({ prepareDatabase: (database) => enableProvider(database, "onDevice") });
	await page.evaluate((text) => window.fakeDevice.onDeviceModel.queueReply({ text }), LONG_REPLY);
	await startConversation(page, "Plan a long walk");
});

test("Stop keeps the partial reply across a reload", async ({ page }) => {
	await getStep(page, 2).waitFor();

	await getButton(page, "Stop").click();
	await getButton(page, "Copy reply").waitFor();
	await page.reload();

	await expect(getStep(page, 2)).toBeVisible();
});

test("the list follows the reply again after a jump to the latest", async ({ page }) => {
	await getStep(page, 35).waitFor();
	await scrollChatUp(page, 300);

	await getButton(page, "Jump to latest").click();

	await expect(await waitForMoreSteps(page)).toBeInViewport();
});
