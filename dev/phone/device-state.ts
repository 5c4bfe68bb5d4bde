import type { OnDeviceAvailability } from "@amble/core/providers/on-device/on-device-model";
import type { CameraPermission } from "../../apps/phone/services/phone-services";
import type { FakeRecognitionAvailability } from "../voice/fake-speech-recognizer";

/** The system settings of the simulated phone. */
export interface DeviceState {
	isAirplaneModeOn: boolean;
	cameraPermission: CameraPermission;
	onDeviceAvailability: OnDeviceAvailability;
	recognitionAvailability: FakeRecognitionAvailability;
	hasVoices: boolean;
	/** Whether the speech recognizer holds a short conversation unaided. It is read at launch. */
	isSpeechScripted: boolean;
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
	isAirplaneModeOn: false,
	cameraPermission: "granted",
	onDeviceAvailability: "available",
	recognitionAvailability: "available",
	hasVoices: true,
	isSpeechScripted: true,
};
