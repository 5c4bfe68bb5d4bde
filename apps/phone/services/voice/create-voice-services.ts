import { getLocales } from "expo-localization";
import { createAudioSession } from "./audio-session";
import { createSpeechRecognizer } from "./speech-recognizer";
import { createSpeechSynthesizer } from "./speech-synthesizer";
import type { PhoneVoiceServices } from "./voice-services";
import { createWalkAudio } from "./walk-audio";

export function createVoiceServices(): PhoneVoiceServices {
	const audioSession = createAudioSession();
	const deviceLanguage = getLocales()[0].languageTag;
	return {
		speechRecognizer: createSpeechRecognizer(audioSession, deviceLanguage),
		speechSynthesizer: createSpeechSynthesizer(audioSession, deviceLanguage),
		walkAudio: createWalkAudio(audioSession),
		deviceLanguage,
	};
}
