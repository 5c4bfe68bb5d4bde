import { highlightMatches } from "./highlight";

it("styles only the matching segment", () => {
	const segments = [
		{ text: "*", isMatch: false },
		{ text: "map", isMatch: true },
	];

	expect(highlightMatches(segments, "#c2410c")).toEqual({
		markup: '&#42;<font color="#c2410c">**&#109;a&#112;**</font>',
		plainText: "*map",
	});
});
