import type { Page } from "@playwright/test";
import type { DeviceState } from "../../../dev/phone/device-state";

export function updateDeviceState(page: Page, changes: Partial<DeviceState>) {
	return page.evaluate((deviceState) => window.fakeDevice.updateState(deviceState), changes);
}

export function queueOnDeviceReply(page: Page, reply: { text: string; outcome?: string }) {
	return page.evaluate((queuedReply) => window.fakeDevice.onDeviceModel.queueReply(queuedReply), reply);
}

export function failStorageOperation(page: Page, operation: "get" | "put") {
	return page.evaluate((methodName) => {
		IDBObjectStore.prototype[methodName] = () => {
			throw new Error(`IDBObjectStore.${methodName} failed`);
		};
	}, operation);
}

/** Lets `writeCount` more writes complete. No later write settles, which holds the app in its busy state. */
export function stallWritesAfter(page: Page, writeCount: number) {
	return page.evaluate((allowedCount) => {
		let completedCount = 0;
		Object.defineProperty(IDBTransaction.prototype, "oncomplete", {
			set(listener) {
				if (completedCount++ < allowedCount) this.addEventListener("complete", listener);
			},
		});
	}, writeCount);
}
