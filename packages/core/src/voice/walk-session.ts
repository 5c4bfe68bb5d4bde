import type { ChatService } from "../chat/chat-service";
import type { ErrorDescription } from "../chat/error-descriptions";
import type { AppStore } from "../store/schema";
import { createObservable, type Observable } from "../utilities/observable";
import type { Caption } from "./lip-sync";
import type { RecognitionEvent, SpeechRecognizer, StopRecognition } from "./speech-recognizer";
import type { SpeechSynthesizer } from "./speech-synthesizer";
import { createUnsentSpeech } from "./unsent-speech";
import { createUtteranceDetector } from "./utterance-detector";
import { getPauseAnnouncement } from "./voice-descriptions";
import type { ReleaseSession, WalkAudio } from "./walk-audio";
import { createWalkSpeech } from "./walk-speech";
import type { PausedState, PauseReason, WalkState } from "./walk-state";
import { createWalkTurns } from "./walk-turns";

export interface WalkDependencies {
	conversationId: string;
	store: AppStore;
	chat: ChatService;
	recognizer: SpeechRecognizer;
	synthesizer: SpeechSynthesizer;
	audio: WalkAudio;
	/** Returns the words in which a failed reply is announced. */
	describeError(errorCode: string): ErrorDescription;
}

/** A hands-free conversation. Each action does nothing in a state that it does not apply to. */
export interface WalkSession {
	state: Observable<WalkState>;
	caption: Observable<Caption>;
	mouthAmplitude: Observable<number>;
	microphoneLevel: Observable<number>;
	/**
	 * The words that a pause cut off and the questions that were refused, for the app to keep in the composer.
	 * It can still change after `endWalk`, if a question was being stored then.
	 */
	unsentText: Observable<string>;
	interruptReply(): void;
	pauseWalk(): void;
	resumeWalk(): void;
	retryTurn(): void;
	/** Releases the microphone and stops the speech, with no cue. The state stays Paused from then on. */
	endWalk(): void;
}

export function startWalkSession(dependencies: WalkDependencies): WalkSession {
	const { conversationId, store, chat, recognizer, synthesizer, audio } = dependencies;
	const state = createObservable<WalkState>({ status: "listening", transcript: "" });
	const microphoneLevel = createObservable(0);
	const { speechQueue, lipSync, echoFilter, announceText } = createWalkSpeech(store, synthesizer);
	const unsentSpeech = createUnsentSpeech();
	const turns = createWalkTurns({
		chat,
		conversationId,
		speechQueue,
		unsentSpeech,
		onReplyEnd: handleReplyEnd,
	});
	let capture: { stopListening: StopRecognition; releaseSession: ReleaseSession } | undefined;
	let hasEnded = false;

	const detector = createUtteranceDetector({
		store,
		echoFilter,
		getStatus: () => state.getValue().status,
		onInterruption() {
			turns.stopReply();
			enterListening(state.getValue().status === "thinking" ? turns.getLastQuestion() : "");
		},
		onTranscriptChange: (transcript) => state.setValue({ status: "listening", transcript }),
		onTranscriptStable: (expectedText) => chat.prepareReply(conversationId, { isSpoken: true, expectedText }),
		onUtteranceEnd(question, isExtension) {
			state.setValue({ status: "thinking", question });
			if (isExtension) turns.replaceQuestion(question);
			else turns.sendQuestion(question);
		},
		onInactivity: () => pauseForReason("inactivity"),
	});

	speechQueue.subscribe((event) => {
		if (event.type === "started" && state.getValue().status === "thinking") {
			state.setValue({ status: "speaking", question: turns.getLastQuestion() });
		}
		if (event.type === "failed") pauseForReason(event.reason);
	});

	function handleRecognitionEvent(event: RecognitionEvent): void {
		if (event.type === "started" && state.getValue().status === "listening") void audio.playCue("listening");
		if (event.type === "result") detector.handleResult(event);
		if (event.type === "voiceActivity") detector.handleVoiceActivity();
		if (event.type === "level") microphoneLevel.setValue(event.level);
		if (event.type === "level" && echoFilter.isEchoAudible()) lipSync.setEchoAmplitude(event.level);
		if (event.type === "failed") pauseForReason(event.reason);
	}

	function handleReplyEnd(errorCode: string | undefined): void {
		if (errorCode !== undefined) {
			const question = turns.getLastQuestion();
			void enterPaused({ status: "paused", reason: "reply_failed", errorCode, question });
			return;
		}
		enterListening("");
		void audio.playCue("listening");
	}

	function startCapture(): void {
		speechQueue.stopSpeech();
		const releaseSession = audio.acquireSession();
		const unsubscribe = audio.subscribeToInterruptions(pauseForReason);
		const stopRecognition = recognizer.startRecognition(
			store.getValue("voiceLanguage"),
			handleRecognitionEvent,
		);
		capture = {
			releaseSession,
			stopListening() {
				unsubscribe();
				stopRecognition();
			},
		};
	}

	/** The caller releases the audio session, which must stay active until the last sound has ended. */
	function stopCapture(pausedState: PausedState): ReleaseSession | undefined {
		if (!capture) return undefined;
		const { stopListening, releaseSession } = capture;
		capture = undefined;
		turns.muteReply();
		stopListening();
		unsentSpeech.addUtterance(detector.getPendingText());
		detector.resetDetector();
		chat.cancelPreparation();
		microphoneLevel.setValue(0);
		state.setValue(pausedState);
		return releaseSession;
	}

	function enterListening(earlierText: string): void {
		state.setValue({ status: "listening", transcript: earlierText });
		chat.prepareReply(conversationId, { isSpoken: true });
		detector.beginUtterance(earlierText);
	}

	async function enterPaused(pausedState: PausedState): Promise<void> {
		const releaseSession = stopCapture(pausedState);
		if (!releaseSession) return;
		await audio.playCue("paused");
		const announcement = getPauseAnnouncement(pausedState, dependencies.describeError);
		if (announcement && state.getValue() === pausedState) await announceText(announcement);
		releaseSession();
	}

	function pauseForReason(reason: PauseReason): void {
		void enterPaused({ status: "paused", reason });
	}

	function resumeWalk(): void {
		if (capture || hasEnded) return;
		startCapture();
		enterListening("");
	}

	resumeWalk();

	return {
		state,
		caption: lipSync.caption,
		mouthAmplitude: lipSync.mouthAmplitude,
		microphoneLevel,
		unsentText: unsentSpeech.text,
		interruptReply() {
			const { status } = state.getValue();
			if (status !== "thinking" && status !== "speaking") return;
			turns.stopReply();
			handleReplyEnd(undefined);
		},
		pauseWalk: () => pauseForReason("user_request"),
		resumeWalk,
		retryTurn() {
			const currentState = state.getValue();
			if (currentState.status !== "paused" || currentState.reason !== "reply_failed") return;
			startCapture();
			state.setValue({ status: "thinking", question: currentState.question });
			turns.retryQuestion();
		},
		endWalk() {
			hasEnded = true;
			const endedState: PausedState = { status: "paused", reason: "user_request" };
			const releaseSession = stopCapture(endedState);
			state.setValue(endedState);
			speechQueue.stopSpeech();
			releaseSession?.();
		},
	};
}
