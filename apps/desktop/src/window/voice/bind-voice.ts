import { createDictation } from "@amble/core/voice/dictation";
import { createReadAloud } from "@amble/core/voice/read-aloud";
import type { SpeechRecognizer } from "@amble/core/voice/speech-recognizer";
import type { PauseReason } from "@amble/core/voice/walk-state";
import type { VoiceServices } from "../../services/audio/voice-services";
import type { ChatScreen } from "../chat/bind-chat-screen";
import type { BindingContext } from "../window-context";
import { bindSpeechModel } from "./bind-speech-model";
import { bindVoiceSettings } from "./bind-voice-settings";
import { bindWalk } from "./bind-walk";
import { describeVoiceProblem } from "./voice-problems";

interface VoiceGlobal {
	is_dictating: boolean;
	dictation_level: number;
	reading_id: string;
	start_walk(): void;
	toggle_dictation(): void;
	stop_dictation(): void;
	toggle_reading(messageId: string): void;
}

/** Dictation, reading aloud and Walk & Talk exclude each other, so that the microphone never transcribes a reading. */
export function bindVoice(context: BindingContext, chatScreen: ChatScreen, services: VoiceServices): void {
	const { store } = context.app.database;
	const { recognition, synthesizer, audio } = services;
	const voice = context.getGlobal<VoiceGlobal>("Voice");
	const recognizer: SpeechRecognizer = {
		startRecognition: (_language, listener) =>
			recognition.startRecognition(store.getValue("speechModelDirectory"), listener),
	};
	const dictation = createDictation(store, recognizer);
	const readAloud = createReadAloud(store, synthesizer);
	const walk = bindWalk(context, chatScreen.composer, { recognizer, synthesizer, audio });
	const runWithSpeechModel = bindSpeechModel(context, recognition);
	bindVoiceSettings(context, { readAloud, listVoices: synthesizer.listVoices, reportFailure });

	function reportFailure(reason: PauseReason): void {
		context.showToast({ tone: "error", ...describeVoiceProblem(reason) });
	}

	function stopAudio(): void {
		dictation.stopDictation();
		readAloud.stopReading();
		walk.endWalk();
	}

	function startWalk(): void {
		stopAudio();
		walk.startWalk(chatScreen.conversationId.getValue());
	}

	function startDictation(): void {
		stopAudio();
		const { composer } = chatScreen;
		dictation.startDictation({
			initialText: composer.getText(),
			onText: composer.setText,
			onFailure: reportFailure,
		});
	}

	function toggleReading(messageId: string): void {
		const wasReading = readAloud.activeId.getValue() === messageId;
		stopAudio();
		if (!wasReading)
			readAloud.startReading(messageId, store.getCell("messages", messageId, "text") ?? "", reportFailure);
	}

	context.bindCallbacks(voice, {
		start_walk: () => runWithSpeechModel(startWalk),
		toggle_dictation: () =>
			dictation.isActive.getValue() ? stopAudio() : runWithSpeechModel(startDictation),
		stop_dictation: dictation.stopDictation,
		toggle_reading: toggleReading,
	});
	context.observeValue(dictation.isActive, (isActive) => {
		voice.is_dictating = isActive;
	});
	context.observeValue(dictation.microphoneLevel, (level) => {
		voice.dictation_level = level;
	});
	context.observeValue(readAloud.activeId, (activeId) => {
		voice.reading_id = activeId ?? "";
	});
	context.observeValue(context.isWindowVisible, dictation.stopDictation);
	context.observeValue(context.screen, stopAudio);
	context.observeValue(chatScreen.conversationId, stopAudio);
	context.addCleanup(stopAudio);
}
