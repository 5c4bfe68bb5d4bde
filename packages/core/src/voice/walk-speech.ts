import type { AppStore } from "../store/schema";
import { createEchoFilter, type EchoFilter } from "./echo-filter";
import { createLipSync, type LipSync } from "./lip-sync";
import { createSpeechQueue, type SpeechQueue } from "./speech-queue";
import type { SpeechSynthesizer } from "./speech-synthesizer";
import { getSpeechOptions } from "./voice-settings";

/** A speech queue, with the lip-sync and the echo filter that follow it. */
export interface WalkSpeech {
	speechQueue: SpeechQueue;
	lipSync: LipSync;
	echoFilter: EchoFilter;
	/** Resolves when `text` has been spoken, has failed or was stopped. */
	announceText(text: string): Promise<void>;
}

export function createWalkSpeech(store: AppStore, synthesizer: SpeechSynthesizer): WalkSpeech {
	const speechQueue = createSpeechQueue(store, synthesizer);
	const lipSync = createLipSync();
	const echoFilter = createEchoFilter();

	speechQueue.subscribe((event) => {
		if (event.type === "started") {
			echoFilter.addSpokenText(event.text);
			lipSync.startUtterance(event.text, getSpeechOptions(store).rate);
		}
		if (event.type === "boundary") lipSync.alignToCharacter(event.characterIndex);
		if (event.type === "amplitude") lipSync.setOutputAmplitude(event.amplitude);
		if (event.type === "ended" || event.type === "stopped") lipSync.endUtterance();
		if (event.type === "stopped") echoFilter.endPlayback();
	});

	function announceText(text: string): Promise<void> {
		return new Promise((resolve) => {
			const unsubscribe = speechQueue.subscribe((event) => {
				if (event.type !== "drained" && event.type !== "stopped") return;
				unsubscribe();
				resolve();
			});
			speechQueue.enqueueTexts([text]);
		});
	}

	return { speechQueue, lipSync, echoFilter, announceText };
}
