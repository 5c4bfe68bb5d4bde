import type { Page } from "@playwright/test";
import type { DeviceState } from "../../../dev/phone/device-state";
import {
	DEVICE_STATE_KEY,
	ITEM_DATABASE_NAME,
	OBJECT_STORE_NAME,
	SECRET_DATABASE_NAME,
} from "../../../dev/phone/storage-names";
import type { createTestStorageServices } from "../../support/test-database";

export type TestStorage = ReturnType<typeof createTestStorageServices>;

/** The global of the library's UMD build, in the page. */
declare const idbKeyval: typeof import("idb-keyval");

function writeEntries(page: Page, databaseName: string, entries: Map<string, string>) {
	return page.evaluate(
		({ name, storeName, values }) => idbKeyval.setMany(values, idbKeyval.createStore(name, storeName)),
		{ name: databaseName, storeName: OBJECT_STORE_NAME, values: [...entries] },
	);
}

/** Copies in-memory storage and the device state to where the dev entry reads them. */
export async function seedBrowser(page: Page, storage: TestStorage, deviceState: Partial<DeviceState>) {
	await page.route(
		"/blank",
		(route) => route.fulfill({ contentType: "text/html", body: '<link rel="icon" href="data:,">' }),
		{ times: 1 },
	);
	await page.goto("/blank");
	await page.addScriptTag({ path: require.resolve("idb-keyval/umd") });
	await writeEntries(page, ITEM_DATABASE_NAME, storage.keyValueStorage.items);
	await writeEntries(page, SECRET_DATABASE_NAME, storage.secretStorage.secrets);
	await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
		key: DEVICE_STATE_KEY,
		value: JSON.stringify(deviceState),
	});
}
