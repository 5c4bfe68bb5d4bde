import path from "node:path";
import type { SpeechSynthesizer } from "@amble/core/voice/speech-synthesizer";
import type { AudioCue, WalkAudio } from "@amble/core/voice/walk-audio";
import { createRecognitionService, type RecognitionService } from "./recognition/recognition-service";
import { createAudioOutput } from "./synthesis/audio-output";
import { getSpeechProgram } from "./synthesis/speech-programs";
import { createSpeechSynthesizer } from "./synthesis/speech-synthesizer";
import { createSystemVoice } from "./synthesis/system-voice";

export interface VoiceServices {
	recognition: RecognitionService;
	synthesizer: SpeechSynthesizer;
	audio: WalkAudio;
}

/** Has no extension, because it is `.ts` in the source tree and `.js` in the bundle. */
const RECOGNITION_ENTRY_PATH = path.join(__dirname, "recognition/recognition-main");
const CUE_FREQUENCIES_HZ: Record<AudioCue, number[]> = { listening: [660, 880], paused: [660, 440] };

/** Loads no audio library and starts no process: each service does that on its first use. */
export function createVoiceServices(recognitionEntryPath: string = RECOGNITION_ENTRY_PATH): VoiceServices {
	const output = createAudioOutput();
	return {
		recognition: createRecognitionService(recognitionEntryPath),
		synthesizer: createSpeechSynthesizer(createSystemVoice(getSpeechProgram(process.platform)), output),
		audio: {
			// A desktop has no audio session to hold, and no calls that interrupt one.
			acquireSession: () => () => undefined,
			subscribeToInterruptions: () => () => undefined,
			// A missing output device is reported by the first spoken reply.
			playCue: (cue) => output.playTones(CUE_FREQUENCIES_HZ[cue]).catch(() => undefined),
		},
	};
}
