import type { RecognitionFailure } from "@amble/core/voice/speech-recognizer";
import { useEffect, useRef } from "react";
import { useVoice } from "./voice-provider";

interface DictationOptions {
	text: string;
	onChangeText(text: string): void;
	onFailure(reason: RecognitionFailure): void;
}

/** Returns a function that starts appending speech to `text`. Any other change of `text` ends the dictation. */
export function useDictation({ text, onChangeText, onFailure }: DictationOptions): () => void {
	const { dictation, readAloud } = useVoice();
	// A render can lag several results behind, so the texts since the last rendered one are all expected.
	const expectedTexts = useRef<string[]>([]);

	useEffect(() => {
		const textIndex = expectedTexts.current.indexOf(text);
		if (textIndex < 0) dictation.stopDictation();
		else expectedTexts.current.splice(0, textIndex);
	}, [dictation, text]);

	function handleText(dictatedText: string): void {
		expectedTexts.current.push(dictatedText);
		onChangeText(dictatedText);
	}

	return () => {
		readAloud.stopReading();
		expectedTexts.current = [text];
		dictation.startDictation({ initialText: text, onText: handleText, onFailure });
	};
}
