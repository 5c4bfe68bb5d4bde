import { filterByLanguage, getLanguageName } from "./languages";

it.each([
	["en-US", "English (US)"],
	["de", "German"],
	["cmn-Hans-CN", "Mandarin (CN)"],
	["pt_br", "Portuguese (BR)"],
	["qaa-XX", "qaa-XX"],
])("names %s %j", (tag, expectedName) => {
	expect(getLanguageName(tag)).toBe(expectedName);
});

it.each([
	["en-GB", ["en-GB", "en-US", "en-AU"]],
	["en-DE", ["en-US", "en-AU", "en-GB"]],
	["zh-Hans-CN", ["cmn-Hans-CN"]],
	["fi-FI", []],
])("orders the matches of %s by region", (tag, expectedTags) => {
	expect(filterByLanguage(["cmn-Hans-CN", "de-DE", "en-AU", "en-GB", "en-US"], tag, String)).toEqual(
		expectedTags,
	);
});
