import type { PhoneServices } from "../../apps/phone/services/phone-services";
import { copyText } from "../../apps/phone/services/system-actions";
import { createBrowserPrivacyServices } from "../privacy/browser-privacy-services";
import { browserStorageServices } from "./browser-storage";
import { DEFAULT_DEVICE_STATE, type DeviceState } from "./device-state";
import { createFakeDevice, type FakeDevice } from "./fake-device";
import { StandInScanner } from "./stand-in-scanner";
import { DEVICE_STATE_KEY } from "./storage-names";

const DELAYS = { tokenIntervalMs: 30, downloadDurationMs: 3_000 };

/** Returns a device whose state survives a reload. */
export function createBrowserDevice(): FakeDevice {
	const storedState: Partial<DeviceState> = JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? "{}");
	const device = createFakeDevice({ ...DEFAULT_DEVICE_STATE, ...storedState }, DELAYS);
	device.state.subscribe((state) => localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)));
	return device;
}

/** Simulates a user who turns on whatever is off in the system settings and returns to the app. */
function enableSystemSettings(device: FakeDevice): void {
	const { onDeviceAvailability, recognitionAvailability } = device.state.getValue();
	const changes: Partial<DeviceState> = { cameraPermission: "granted", hasVoices: true };
	if (onDeviceAvailability === "disabled") changes.onDeviceAvailability = "available";
	if (recognitionAvailability !== "recognition_unsupported") changes.recognitionAvailability = "available";
	device.updateState(changes);
}

export function createBrowserServices(device: FakeDevice): PhoneServices {
	return {
		...browserStorageServices,
		...device.services,
		QrScanner: StandInScanner,
		openSystemSettings: async () => enableSystemSettings(device),
		async openUrl(url) {
			window.open(url, "_blank", "noreferrer");
		},
		copyText,
		privacy: createBrowserPrivacyServices(),
	};
}
