import { createEmitter } from "@amble/core/utilities/emitter";
import { act, screen } from "@testing-library/react-native";
import { useLayoutEffect } from "react";
import { View } from "react-native";
import type { PhoneServices, QrScannerProps } from "../../apps/phone/services/phone-services";
import { DEFAULT_DEVICE_STATE, type DeviceState } from "../../dev/phone/device-state";
import { createFakeDevice } from "../../dev/phone/fake-device";
import { createFakePrivacyServices } from "../../dev/privacy/fake-privacy-services";
import { createTestStorageServices } from "../support/test-database";

export interface TestPhoneOptions {
	deviceState?: Partial<DeviceState>;
	/** Replaces the default fakes. */
	services?: Partial<PhoneServices>;
}

/** Returns in-memory services for one phone, with the controls of their fakes. */
export function createTestPhone(options: TestPhoneOptions = {}) {
	const device = createFakeDevice({
		...DEFAULT_DEVICE_STATE,
		isSpeechScripted: false,
		...options.deviceState,
	});
	const scannedTexts = createEmitter<string>();

	function QrScanner({ onScan }: QrScannerProps) {
		useLayoutEffect(() => scannedTexts.subscribe(onScan), [onScan]);
		return <View testID="qr-scanner" />;
	}

	/** Waits until the scanner is shown. */
	async function scanQrCode(text: string) {
		await screen.findByTestId("qr-scanner", { includeHiddenElements: true });
		await act(async () => scannedTexts.emit(text));
	}

	const services = {
		...createTestStorageServices(),
		...device.services,
		QrScanner,
		openSystemSettings: jest.fn(async () => undefined),
		openUrl: jest.fn(async (_url: string) => undefined),
		copyText: jest.fn(async (_text: string) => undefined),
		privacy: createFakePrivacyServices(),
		...options.services,
	};
	return { services, device, scanQrCode };
}
