import { getLanguageChoices, getVoiceChoices } from "./voice-choices";

const VOICES = [
	{ id: "anna", name: "Anna", language: "de-DE" },
	{ id: "daniel", name: "Daniel", language: "en-GB" },
	{ id: "david", name: "David", language: "en-US" },
	{ id: "zira", name: "Zira", language: "en-US" },
	{ id: "haw", name: "Hawaiian", language: "haw" },
];

function listLabels({ options }) {
	return options.map(({ label }) => label);
}

it("lists each language once, by name", () => {
	expect(listLabels(getLanguageChoices(VOICES, ""))).toEqual([
		"Same as computer",
		"English (GB)",
		"English (US)",
		"German (DE)",
		"Hawaiian",
	]);
});

it("lists the voices of the language, with those of its region first", () => {
	expect(listLabels(getVoiceChoices(VOICES, "en-US", ""))).toEqual([
		"Default voice",
		"David",
		"Zira",
		"Daniel",
	]);
});

it("shows the default voice if the chosen one is no longer installed", () => {
	expect(getVoiceChoices(VOICES, "en-US", "removed").value_label).toBe("Default voice");
});
