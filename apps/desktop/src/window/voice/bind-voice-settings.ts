import type { Settings } from "@amble/core/store/schema";
import type { ReadAloud } from "@amble/core/voice/read-aloud";
import type { SynthesisFailure, Voice } from "@amble/core/voice/speech-synthesizer";
import { VOICE_PREVIEW_TEXT } from "@amble/core/voice/voice-descriptions";
import {
	formatSilenceTimeout,
	formatSpeechRate,
	type SettingRange,
	SILENCE_TIMEOUT_RANGE_MS,
	SPEECH_RATE_RANGE,
	snapToRange,
} from "@amble/core/voice/voice-settings";
import { getSystemLanguage } from "../../services/audio/synthesis/system-voice";
import { NO_NOTICE, type NoticeText } from "../structs";
import type { BindingContext } from "../window-context";
import { getLanguageChoices, getVoiceChoices, type SelectSetting } from "./voice-choices";
import { describeVoiceProblem } from "./voice-problems";

interface RangeSetting extends SettingRange {
	value: number;
	value_label: string;
}

interface VoiceOptionsGlobal {
	language: SelectSetting;
	voice: SelectSetting;
	speech_rate: RangeSetting;
	silence_timeout: RangeSetting;
	is_avatar_enabled: boolean;
	is_voice_interrupt_enabled: boolean;
	is_previewing: boolean;
	voice_problem: NoticeText;
	select_language(language: string): void;
	select_voice(voiceId: string): void;
	set_speech_rate(rate: number): void;
	set_silence_timeout(timeoutMs: number): void;
	set_avatar_enabled(isEnabled: boolean): void;
	set_voice_interrupt_enabled(isEnabled: boolean): void;
	toggle_preview(): void;
}

interface VoiceSettingsDependencies {
	readAloud: ReadAloud;
	listVoices(): Promise<Voice[]>;
	reportFailure(reason: SynthesisFailure): void;
}

const PREVIEW_ID = "voice-sample";

export function bindVoiceSettings(
	context: BindingContext,
	{ readAloud, listVoices, reportFailure }: VoiceSettingsDependencies,
): void {
	const options = context.getGlobal<VoiceOptionsGlobal>("VoiceOptions");
	let voices: Voice[] = [];

	function showSettings(settings: Settings): void {
		const { speechRate, silenceTimeoutMs, voiceLanguage } = settings;
		options.language = getLanguageChoices(voices, voiceLanguage);
		options.voice = getVoiceChoices(voices, voiceLanguage || getSystemLanguage(), settings.voiceId);
		options.speech_rate = {
			...SPEECH_RATE_RANGE,
			value: speechRate,
			value_label: formatSpeechRate(speechRate),
		};
		options.silence_timeout = {
			...SILENCE_TIMEOUT_RANGE_MS,
			value: silenceTimeoutMs,
			value_label: formatSilenceTimeout(silenceTimeoutMs),
		};
		options.is_avatar_enabled = settings.avatarEnabled;
		options.is_voice_interrupt_enabled = settings.isVoiceInterruptEnabled;
	}

	async function refreshVoices(): Promise<void> {
		voices = await listVoices();
		options.voice_problem = voices.length === 0 ? describeVoiceProblem("voice_missing") : NO_NOTICE;
		showSettings(context.app.database.store.getValues());
	}

	function startPreview(): void {
		readAloud.startReading(PREVIEW_ID, VOICE_PREVIEW_TEXT, reportFailure);
	}

	context.bindCallbacks(options, {
		select_language: (voiceLanguage) => context.saveSettings({ voiceLanguage, voiceId: "" }),
		select_voice: (voiceId) => context.saveSettings({ voiceId }).then(startPreview),
		set_speech_rate: (rate) => context.saveSettings({ speechRate: snapToRange(rate, SPEECH_RATE_RANGE) }),
		set_silence_timeout: (timeoutMs) =>
			context.saveSettings({ silenceTimeoutMs: snapToRange(timeoutMs, SILENCE_TIMEOUT_RANGE_MS) }),
		set_avatar_enabled: (avatarEnabled) => context.saveSettings({ avatarEnabled }),
		set_voice_interrupt_enabled: (isVoiceInterruptEnabled) =>
			context.saveSettings({ isVoiceInterruptEnabled }),
		toggle_preview: () => (options.is_previewing ? readAloud.stopReading() : startPreview()),
	});
	context.observeSettings(showSettings);
	context.observeValue(readAloud.activeId, (activeId) => {
		options.is_previewing = activeId === PREVIEW_ID;
	});
	context.observeValue(context.screen, (screen) => {
		if (screen === "voice") void refreshVoices();
	});
}
