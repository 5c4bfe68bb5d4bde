import { startWalkSession, type WalkSession } from "@amble/core/voice/walk-session";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useClient } from "../../hooks/use-client";
import { useServices } from "../../hooks/use-services";
import { describeReplyError } from "../chat/describe-reply-error";
import { createUnsentSpeechWriter } from "./unsent-speech-writer";

/** Runs a session while the screen is mounted, and pauses it when another screen opens above. */
export function useWalkSession(conversationId: string): WalkSession | undefined {
	const client = useClient();
	const { voice } = useServices();
	const isFocused = useIsFocused();
	const [session, setSession] = useState<WalkSession>();

	useEffect(() => {
		// Starts the speech engine, so that the first reply does not wait for it.
		void voice.speechSynthesizer.listVoices();
		const startedSession = startWalkSession({
			conversationId,
			store: client.database.store,
			chat: client.chat,
			recognizer: voice.speechRecognizer,
			synthesizer: voice.speechSynthesizer,
			audio: voice.walkAudio,
			describeError: (errorCode) => describeReplyError(client, errorCode),
		});
		startedSession.unsentText.subscribe(createUnsentSpeechWriter(client.database, conversationId));
		setSession(startedSession);
		return startedSession.endWalk;
	}, [client, voice, conversationId]);

	useEffect(() => {
		if (!isFocused) session?.pauseWalk();
	}, [session, isFocused]);

	return session;
}
