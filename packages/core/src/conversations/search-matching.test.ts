import { createTextMatcher } from "./search-matching";

function formatSnippet(query, text) {
	return createTextMatcher(query)
		.createSnippet(text)
		.map((segment) => (segment.isMatch ? `<${segment.text}>` : segment.text))
		.join("");
}

it.each([
	["LISBON", "Weekend in Lisbon"],
	["  lisbon\u00a0weekend\n", "Weekend in Lisbon"],
	["“lisbon”", "Weekend in Lisbon"],
	["cuentame", "Ahora cuéntame"],
	["CUÉNTAME", "Ahora cuentame"],
	["cuéntame", "Ahora cue\u0301ntame"],
	["don’t", "I don't know"],
	["don't", "I don’t know"],
	["strasse", "Hauptstraße"],
	["straße", "HAUPTSTRASSE"],
	["lodz", "Łódź"],
	["istanbul", "İSTANBUL"],
	["οδος", "ΟΔΌΣ"],
	["散歩", "今日は散歩します"],
	["산책", "오늘 산책해요"],
	["हिंदी", "मैं हिंदी सीखता हूँ"],
	["c++ (fast)", "Is C++ (fast)?"],
	["🥖", "Bread 🥖"],
])("finds %j in %j", (query, text) => {
	expect(createTextMatcher(query).isMatch(text)).toBe(true);
});

it.each([
	["lisbon porto", "Weekend in Lisbon"],
	["a.c", "abc"],
	["[a-z]*", "abc"],
	["\\", "abc"],
])("does not find %j in %j", (query, text) => {
	expect(createTextMatcher(query).isMatch(text)).toBe(false);
});

it("has no matcher for a blank query", () => {
	expect(createTextMatcher(" \n")).toBeUndefined();
});

it("highlights each match in its original spelling", () => {
	expect(formatSnippet("cafe sao", "Café in São Bento, café first")).toBe(
		"<Café> in <São> Bento, <café> first",
	);
});

it("starts a snippet at a word shortly before the match", () => {
	expect(formatSnippet("castle", `${"walking ".repeat(100)}to the castle`)).toBe(
		"…walking walking to the <castle>",
	);
});

it("ends a shortened snippet with an ellipsis and a whole character", () => {
	expect(formatSnippet("bread", `bread${"🥖".repeat(100)}`)).toBe(`<bread>${"🥖".repeat(67)}…`);
});

it("removes Markdown marks from a snippet", () => {
	expect(formatSnippet("alfama", "## Plan\n- Start in **Alfama**")).toBe("Plan Start in <Alfama>");
});

it("keeps the address of a link if the match is in it", () => {
	expect(formatSnippet("example", "[Map](https://example.com)")).toBe("[Map](https://<example>.com)");
});
