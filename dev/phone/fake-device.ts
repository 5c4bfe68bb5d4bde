import type { PhoneClientServices } from "@amble/core/phone-client";
import { createEmitter } from "@amble/core/utilities/emitter";
import { createObservable, type Observable } from "@amble/core/utilities/observable";
import type { PhoneServices } from "../../apps/phone/services/phone-services";
import { createFakeCloudVendors, type FakeCloudVendors } from "../../test/fakes/cloud-vendors";
import { createFakeOnDeviceModel, type FakeOnDeviceModel } from "../on-device/fake-on-device-model";
import { createFakeVoiceServices, type FakeVoiceServices } from "../voice/fake-voice-services";
import type { DeviceState } from "./device-state";

/** The stand-ins that the browser preview and the screen tests share, with their controls. */
export interface FakeDevice {
	services: PhoneClientServices &
		Pick<PhoneServices, "voice" | "getCameraPermission" | "requestCameraPermission">;
	state: Observable<DeviceState>;
	cloudVendors: FakeCloudVendors;
	onDeviceModel: FakeOnDeviceModel;
	voice: FakeVoiceServices;
	/** Also emits a foreground event, as a return from the system settings does. */
	updateState(changes: Partial<DeviceState>): void;
	setIsForeground(isForeground: boolean): void;
}

interface FakeDelays {
	tokenIntervalMs?: number;
	downloadDurationMs?: number;
}

export function createFakeDevice(initialState: DeviceState, delays: FakeDelays = {}): FakeDevice {
	const state = createObservable(initialState);
	const isOnline = createObservable(true);
	const foregroundEvents = createEmitter<{ isForeground: boolean }>();
	const cloudVendors = createFakeCloudVendors(delays);
	const onDeviceModel = createFakeOnDeviceModel(delays);
	const voice = createFakeVoiceServices({ isScripted: initialState.isSpeechScripted });

	function updateState(changes: Partial<DeviceState>): void {
		const nextState = { ...state.getValue(), ...changes };
		if (changes.onDeviceAvailability) onDeviceModel.setAvailability(changes.onDeviceAvailability);
		if (changes.recognitionAvailability)
			voice.controls.setRecognitionAvailability(changes.recognitionAvailability);
		voice.speechSynthesizer.setHasVoices(nextState.hasVoices);
		cloudVendors.setIsReachable(!nextState.isAirplaneModeOn);
		state.setValue(nextState);
		isOnline.setValue(!nextState.isAirplaneModeOn);
		foregroundEvents.emit({ isForeground: true });
	}
	updateState(initialState);

	return {
		services: {
			deviceName: "Demo phone",
			networkMonitor: {
				subscribe(listener) {
					listener({ isOnline: isOnline.getValue() });
					return isOnline.subscribe((value) => listener({ isOnline: value }));
				},
			},
			foregroundMonitor: { subscribe: foregroundEvents.subscribe },
			onDeviceModel,
			cloudProviders: cloudVendors.cloudProviders,
			voice,
			getCameraPermission: async () => state.getValue().cameraPermission,
			requestCameraPermission: async () => state.getValue().cameraPermission,
		},
		state,
		cloudVendors,
		onDeviceModel,
		voice,
		updateState,
		setIsForeground: (isForeground) => foregroundEvents.emit({ isForeground }),
	};
}
