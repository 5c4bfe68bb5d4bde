import { getLanguageName, listVoicesForLanguage } from "@amble/core/voice/languages";
import type { Voice } from "@amble/core/voice/speech-synthesizer";
import type { Option } from "../structs";

export interface SelectSetting {
	options: Option[];
	value: string;
	value_label: string;
}

/** The first option is the default, whose value is empty. It is selected if no other option has `value`. */
function createSelectSetting(defaultLabel: string, options: Option[], value: string): SelectSetting {
	const defaultOption = { value: "", label: defaultLabel };
	const selectedOption = options.find((option) => option.value === value) ?? defaultOption;
	return {
		options: [defaultOption, ...options],
		value: selectedOption.value,
		value_label: selectedOption.label,
	};
}

export function getLanguageChoices(voices: Voice[], voiceLanguage: string): SelectSetting {
	const labelsByLanguage = new Map<string, string>();
	for (const { language, name } of voices) {
		const languageName = getLanguageName(language);
		// espeak-ng has languages outside ISO 639-1, and names each voice after its language.
		labelsByLanguage.set(language, languageName === language ? name : languageName);
	}
	const options = [...labelsByLanguage]
		.map(([value, label]) => ({ value, label }))
		.sort((first, second) => first.label.localeCompare(second.label));
	return createSelectSetting("Same as computer", options, voiceLanguage);
}

export function getVoiceChoices(voices: Voice[], language: string, voiceId: string): SelectSetting {
	const options = listVoicesForLanguage(voices, language).map(({ id, name }) => ({ value: id, label: name }));
	return createSelectSetting("Default voice", options, voiceId);
}
