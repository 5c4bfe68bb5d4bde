import { EventEmitter } from "node:events";

/** The native side of the voice libraries. A test emits the events that the Swift or Kotlin source emits. */
function createNativeModule<Functions>(functions: Functions) {
	const emitter = new EventEmitter().setMaxListeners(0);
	return {
		...functions,
		emitEvent: (name: string, event?: unknown) => emitter.emit(name, event),
		addListener(name: string, listener: (event: unknown) => void) {
			emitter.on(name, listener);
			return { remove: () => emitter.off(name, listener) };
		},
		removeListeners: () => emitter.removeAllListeners(),
	};
}

export const nativeRecognizer = createNativeModule({
	start: jest.fn(),
	abort: jest.fn(),
	supportsOnDeviceRecognition: jest.fn(),
	getSupportedLocales: jest.fn(),
	requestMicrophonePermissionsAsync: jest.fn(),
	getMicrophonePermissionsAsync: jest.fn(),
	androidTriggerOfflineModelDownload: jest.fn(),
});

export const nativeWalkSession = createNativeModule({
	activateAudio: jest.fn(),
	deactivateAudio: jest.fn(),
	selectHeadset: jest.fn(),
	isHeadsetReady: jest.fn(),
	startService: jest.fn(),
	listLocalVoiceIds: jest.fn(),
});

/** Makes the modules those of a phone with English installed and the microphone allowed. */
export function resetNativeVoiceModules() {
	for (const nativeModule of [nativeRecognizer, nativeWalkSession]) {
		nativeModule.removeListeners();
		for (const mock of Object.values(nativeModule).filter(jest.isMockFunction)) mock.mockReset();
	}
	nativeRecognizer.supportsOnDeviceRecognition.mockReturnValue(true);
	nativeRecognizer.getSupportedLocales.mockResolvedValue({
		locales: ["de-DE", "en-AU", "en-US"],
		installedLocales: ["en-US"],
	});
	nativeRecognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: true });
	nativeRecognizer.getMicrophonePermissionsAsync.mockResolvedValue({ granted: true });
}
