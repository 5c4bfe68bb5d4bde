import { createDictation, type Dictation } from "@amble/core/voice/dictation";
import { createReadAloud, type ReadAloud } from "@amble/core/voice/read-aloud";
import { useFocusEffect } from "expo-router";
import { createContext, type ReactElement, type ReactNode, useCallback, useState } from "react";
import { useClient } from "../../hooks/use-client";
import { useRequiredContext } from "../../hooks/use-required-context";
import { useServices } from "../../hooks/use-services";

interface ScreenVoice {
	dictation: Dictation;
	readAloud: ReadAloud;
}

const VoiceContext = createContext<ScreenVoice | undefined>(undefined);

/** Gives a screen one dictation and one reading, and stops both when the screen loses focus. */
export function VoiceProvider({ children }: { children: ReactNode }): ReactElement {
	const { store } = useClient().database;
	const { voice, foregroundMonitor } = useServices();
	const [screenVoice] = useState<ScreenVoice>(() => ({
		dictation: createDictation(store, voice.speechRecognizer),
		readAloud: createReadAloud(store, voice.speechSynthesizer),
	}));

	useFocusEffect(
		useCallback(() => {
			function stopVoice(): void {
				screenVoice.dictation.stopDictation();
				screenVoice.readAloud.stopReading();
			}

			const unsubscribeFromInterruptions = voice.walkAudio.subscribeToInterruptions(stopVoice);
			const unsubscribeFromForeground = foregroundMonitor.subscribe(({ isForeground }) => {
				// Android's permission prompt also leaves the foreground, while dictation is still starting.
				const isListening = screenVoice.dictation.isListening();
				if (!isForeground && isListening) screenVoice.dictation.stopDictation();
			});
			return () => {
				unsubscribeFromInterruptions();
				unsubscribeFromForeground();
				stopVoice();
			};
		}, [screenVoice, voice, foregroundMonitor]),
	);

	return <VoiceContext value={screenVoice}>{children}</VoiceContext>;
}

export function useVoice(): ScreenVoice {
	return useRequiredContext(VoiceContext, "VoiceContext");
}
