import { createCloudProviders } from "@amble/core/providers/cloud/create-cloud-providers";
import Constants from "expo-constants";
import { foregroundMonitor } from "./foreground-monitor";
import { keyValueStorage } from "./key-value-storage";
import { createNetworkMonitor } from "./network-monitor";
import { createOnDeviceModel } from "./on-device-model";
import type { PhoneServices } from "./phone-services";
import { createPrivacyServices } from "./privacy/create-privacy-services";
import { getCameraPermission, QrScanner, requestCameraPermission } from "./qr-scanner";
import { getRandomBytes } from "./random-bytes";
import { secretStorage } from "./secret-storage";
import { storageCipher } from "./storage-cipher";
import { copyText, openSystemSettings, openUrl } from "./system-actions";
import { createVoiceServices } from "./voice/create-voice-services";

export function createPhoneServices(): PhoneServices {
	return {
		keyValueStorage,
		secretStorage,
		storageCipher,
		getRandomBytes,
		getNowMs: () => Date.now(),
		deviceName: Constants.deviceName ?? "Phone",
		networkMonitor: createNetworkMonitor(),
		foregroundMonitor,
		onDeviceModel: createOnDeviceModel(),
		// Expo installs expo/fetch as the global, which streams response bodies.
		cloudProviders: createCloudProviders(fetch),
		QrScanner,
		requestCameraPermission,
		getCameraPermission,
		openSystemSettings,
		openUrl,
		copyText,
		voice: createVoiceServices(),
		privacy: createPrivacyServices(),
	};
}
