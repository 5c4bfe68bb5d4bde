import type { RecognitionFailure, SpeechRecognizer } from "@amble/core/voice/speech-recognizer";
import type { SpeechSynthesizer } from "@amble/core/voice/speech-synthesizer";
import type { WalkAudio } from "@amble/core/voice/walk-audio";

export interface RecognitionLanguage {
	/** A BCP 47 tag. */
	tag: string;
	isInstalled: boolean;
}

/** `startRecognition` asks for the microphone permission if the system still allows that. */
export interface PhoneSpeechRecognizer extends SpeechRecognizer {
	/** Returns the reason that `startRecognition` would fail now. Shows no permission prompt. */
	findBlocker(language: string): Promise<RecognitionFailure | undefined>;
	listLanguages(): Promise<RecognitionLanguage[]>;
	/** Absent on iOS, where only the system settings install a language. Rejects if the download fails. */
	downloadLanguage?(language: string): Promise<"installed" | "scheduled">;
}

export interface PhoneVoiceServices {
	speechRecognizer: PhoneSpeechRecognizer;
	speechSynthesizer: SpeechSynthesizer;
	walkAudio: WalkAudio;
	/** The BCP 47 tag that an empty language setting stands for. */
	deviceLanguage: string;
}
