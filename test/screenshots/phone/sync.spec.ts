import type { Database } from "@amble/core/store/database";
import { storeSampleConversations } from "../../../dev/phone/sample-conversations";
import { getButton } from "../../e2e/phone/page-actions";
import { createNumberedTexts } from "../../support/test-chat";
import { storeTestConversation } from "../../support/test-rows";
import { test } from "./fixtures";
import { failStorageOperation, stallWritesAfter, updateDeviceState } from "./page-controls";

async function storeSeveralBatches(database: Database) {
	await storeSampleConversations(database);
	await storeTestConversation(database, createNumberedTexts(2_000));
}

test.beforeEach(({ launchApp, desktop }) =>
	launchApp({ desktop, deviceState: { isAirplaneModeOn: true }, prepareDatabase: storeSeveralBatches }),
);

test("sync: in progress", async ({ page, saveScreenshot }) => {
	await stallWritesAfter(page, 7);
	await updateDeviceState(page, { isAirplaneModeOn: false });
	await page.getByLabel("Sync progress").waitFor();
	await saveScreenshot("sync-progress");
});

test("sync: a failed write", async ({ page, saveScreenshot }) => {
	await failStorageOperation(page, "put");
	await updateDeviceState(page, { isAirplaneModeOn: false });
	await getButton(page, "Sync couldn’t save").click();
	await saveScreenshot("sync-storage-failed");
});
