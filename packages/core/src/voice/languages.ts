import ISO6391 from "iso-639-1";
import type { Voice } from "./speech-synthesizer";

/** Recognizers name these spoken languages by codes that ISO 639-1 lacks. */
const CHINESE_LANGUAGE_NAMES: Record<string, string> = {
	cmn: "Mandarin",
	yue: "Cantonese",
	wuu: "Shanghainese",
};

function splitLanguageTag(tag: string): { code: string; region: string | undefined } {
	const [code = "", ...subtags] = tag.split(/[-_]/);
	const region = subtags.find((subtag) => /^(?:[a-z]{2}|\d{3})$/i.test(subtag));
	return { code: code.toLowerCase(), region: region?.toUpperCase() };
}

/** Returns 2 for the same language and region, 1 for the same language, and otherwise 0. */
function getMatchScore(firstTag: string, secondTag: string): number {
	const [first, second] = [splitLanguageTag(firstTag), splitLanguageTag(secondTag)];
	const [firstCode, secondCode] = [first, second].map(({ code }) =>
		code in CHINESE_LANGUAGE_NAMES ? "zh" : code,
	);
	if (firstCode !== secondCode) return 0;
	return first.region === second.region ? 2 : 1;
}

/** Returns the items in the language of `tag`, with those of its region first. */
export function filterByLanguage<Item>(
	items: readonly Item[],
	tag: string,
	getTag: (item: Item) => string,
): Item[] {
	return [2, 1].flatMap((score) => items.filter((item) => getMatchScore(getTag(item), tag) === score));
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
