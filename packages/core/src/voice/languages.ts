import ISO6391 from "iso-639-1";
import type { Voice } from "./speech-synthesizer";

/** Recognizers name these spoken languages by codes that ISO 639-1 lacks. */
const CHINESE_LANGUAGE_NAMES: Record<string, string> = {
	cmn: "Mandarin",
	yue: "Cantonese",
	wuu: "Shanghainese",
};

const MAIN_REGIONS: Record<string, string> = { en: "US", pt: "BR", zh: "CN" };

function splitLanguageTag(tag: string): { code: string; region: string | undefined } {
	const [code = "", ...subtags] = tag.split(/[-_]/);
	const region = subtags.find((subtag) => /^(?:[a-z]{2}|\d{3})$/i.test(subtag));
	return { code: code.toLowerCase(), region: region?.toUpperCase() };
}

function getMacrolanguage(code: string): string {
	return code in CHINESE_LANGUAGE_NAMES ? "zh" : code;
}

/** Ranks the requested region above the language's main region above any other. Another language is 0. */
function getMatchScore(candidateTag: string, requestedTag: string): number {
	const candidate = splitLanguageTag(candidateTag);
	const requested = splitLanguageTag(requestedTag);
	const language = getMacrolanguage(requested.code);
	if (getMacrolanguage(candidate.code) !== language) return 0;
	if (candidate.region === requested.region) return candidate.code === requested.code ? 4 : 3;
	return candidate.region === (MAIN_REGIONS[language] ?? language.toUpperCase()) ? 2 : 1;
}

/** Returns the items in the language of `tag`, with those of its region first. */
export function filterByLanguage<Item>(
	items: readonly Item[],
	tag: string,
	getTag: (item: Item) => string,
): Item[] {
	const getScore = (item: Item): number => getMatchScore(getTag(item), tag);
	return items.filter((item) => getScore(item) > 0).sort((left, right) => getScore(right) - getScore(left));
}

export function listVoicesForLanguage(voices: readonly Voice[], tag: string): Voice[] {
	return filterByLanguage(voices, tag, (voice) => voice.language);
}

/** Returns "English (US)" for `en-US`. Hermes has no `Intl.DisplayNames`. */
export function getLanguageName(tag: string): string {
	const { code, region } = splitLanguageTag(tag);
	const name = CHINESE_LANGUAGE_NAMES[code] ?? ISO6391.getName(code);
	if (name === "") return tag;
	return region ? `${name} (${region})` : name;
}
