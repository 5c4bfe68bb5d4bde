import { highlightMatches } from "./highlight";

it("colours and emboldens a match, and keeps the rest literal", () => {
	const segments = [
		{ text: "*", isMatch: false },
		{ text: "map", isMatch: true },
	];

	expect(highlightMatches(segments, "#c2410c")).toEqual({
		markup: '&#42;<font color="#c2410c">**&#109;a&#112;**</font>',
		plainText: "*map",
	});
});
