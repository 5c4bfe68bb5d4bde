import type { PhoneVoiceServices } from "../../apps/phone/services/voice/voice-services";
import {
	createFakeSpeechRecognizer,
	type FakeRecognitionAvailability,
	type FakeSpeechRecognizer,
} from "./fake-speech-recognizer";
import { createFakeSpeechSynthesizer, type FakeSpeechSynthesizer } from "./fake-speech-synthesizer";
import { createFakeWalkAudio, type FakeWalkAudio } from "./fake-walk-audio";

const SCRIPT_DELAY_MS = 1_800;
const SCRIPT_PHRASES = [
	"What should I see on Sunday if it rains?",
	"How long would that take on foot?",
	"Thanks, that sounds good.",
];

interface FakeVoiceControls {
	/** The whole phrase is recognized at once. */
	sayPhrase(phrase: string): void;
	receiveCall(): void;
	disconnectHeadphones(): void;
	setRecognitionAvailability(availability: FakeRecognitionAvailability): void;
}

export interface FakeVoiceServices extends PhoneVoiceServices {
	speechRecognizer: FakeSpeechRecognizer;
	speechSynthesizer: FakeSpeechSynthesizer;
	walkAudio: FakeWalkAudio;
	controls: FakeVoiceControls;
}

/** Says the first phrase when listening starts, and each further phrase after a spoken reply. */
function playScript(recognizer: FakeSpeechRecognizer, synthesizer: FakeSpeechSynthesizer): void {
	let remainingPhrases: string[] = [];
	let timer: ReturnType<typeof setTimeout> | undefined;

	function sayNextPhrase(): void {
		const phrase = remainingPhrases.shift();
		if (phrase) recognizer.streamPhrase(phrase);
	}

	function scheduleNextPhrase(): void {
		clearTimeout(timer);
		const isUserTurn = recognizer.isListening.getValue() && !synthesizer.isSpeaking.getValue();
		if (isUserTurn) timer = setTimeout(sayNextPhrase, SCRIPT_DELAY_MS);
	}

	synthesizer.isSpeaking.subscribe(scheduleNextPhrase);
	recognizer.isListening.subscribe(() => {
		remainingPhrases = [...SCRIPT_PHRASES];
		scheduleNextPhrase();
	});
}

/** With `isScripted`, the recognizer emits `SCRIPT_PHRASES`, one for each turn. */
export function createFakeVoiceServices({ isScripted = false } = {}): FakeVoiceServices {
	const speechRecognizer = createFakeSpeechRecognizer();
	const speechSynthesizer = createFakeSpeechSynthesizer();
	const walkAudio = createFakeWalkAudio();
	if (isScripted) playScript(speechRecognizer, speechSynthesizer);

	return {
		speechRecognizer,
		speechSynthesizer,
		walkAudio,
		deviceLanguage: "en-US",
		controls: {
			sayPhrase: (text) => speechRecognizer.emitEvent({ type: "result", text, isFinal: true }),
			receiveCall: () => walkAudio.emitInterruption("audio_interrupted"),
			disconnectHeadphones: () => walkAudio.emitInterruption("headphones_disconnected"),
			setRecognitionAvailability: speechRecognizer.setAvailability,
		},
	};
}
