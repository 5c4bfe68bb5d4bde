import type { PhoneClientServices } from "@amble/core/phone-client";
import type { StorageServices } from "@amble/core/services";
import type { ComponentType } from "react";
import type { PrivacyServices } from "./privacy/privacy-services";
import type { PhoneVoiceServices } from "./voice/voice-services";

export interface QrScannerProps {
	/** Called repeatedly while a QR code is in view. */
	onScan(text: string): void;
}

export type CameraPermission = "granted" | "denied";

/** Everything native or external. An entry point creates one such object and passes it to `PhoneApp`. */
export interface PhoneServices extends StorageServices, PhoneClientServices {
	/** The camera view. It fills its parent and requires the camera permission. */
	QrScanner: ComponentType<QrScannerProps>;
	/** Shows the system's prompt if the system still allows one. */
	requestCameraPermission(): Promise<CameraPermission>;
	/** Shows no prompt. A permission that has not been requested is `denied`. */
	getCameraPermission(): Promise<CameraPermission>;
	/** Opens this app's page in the system settings. */
	openSystemSettings(): Promise<void>;
	/** Rejects if no installed app handles `url`. */
	openUrl(url: string): Promise<void>;
	copyText(text: string): Promise<void>;
	voice: PhoneVoiceServices;
	privacy: PrivacyServices;
}
