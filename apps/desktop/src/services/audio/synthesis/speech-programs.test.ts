import { getSpeechProgram, parseVoices } from "./speech-programs";

it.each([
	[
		"linux",
		[
			"Pty Language       Age/Gender VoiceName          File                 Other Languages",
			" 2  en-us           --/M      English_(America)  gmw/en-US            (en 3)",
			" 5  cmn-latn-pinyin --/M      Chinese_(Mandarin) sit/cmn-Latn-pinyin  (zh-cmn 5)(zh 5)",
		].join("\n"),
		[
			{ id: "gmw/en-US", name: "English (America)", language: "en-US" },
			{ id: "sit/cmn-Latn-pinyin", name: "Chinese (Mandarin)", language: "zh" },
		],
	],
	[
		"darwin",
		"Eddy (English (UK)) en_GB    # Hello! My name is Eddy.\nMajed               ar_001   # مرحبًا\n",
		[
			{ id: "Eddy (English (UK))", name: "Eddy (English (UK))", language: "en-GB" },
			{ id: "Majed", name: "Majed", language: "ar" },
		],
	],
	[
		"win32",
		"en-US Microsoft Zira Desktop\r\n",
		[{ id: "Microsoft Zira Desktop", name: "Microsoft Zira Desktop", language: "en-US" }],
	],
])("parses the voice list on %s", (platform, listOutput, expectedVoices) => {
	expect(parseVoices(getSpeechProgram(platform), listOutput)).toEqual(expectedVoices);
});

it.each([
	["linux", "--stdin -b 1 -s 350 -w out.wav -v Anna"],
	["darwin", "-f - --data-format=LEI16@22050 -r 350 -o out.wav -v Anna"],
])("passes the voice, rate and output path as parameters on %s", (platform, expectedParameters) => {
	const command = getSpeechProgram(platform).createRenderCommand({
		voiceId: "Anna",
		rate: 2,
		outputPath: "out.wav",
	});

	expect(command.parameters.join(" ")).toBe(expectedParameters);
});

it("passes the voice, rate and output path to PowerShell in the environment", () => {
	const command = getSpeechProgram("win32").createRenderCommand({
		voiceId: "O'Neil",
		rate: 0.5,
		outputPath: "out.wav",
	});

	expect(command.environment).toEqual({
		AMBLE_VOICE: "O'Neil",
		AMBLE_RATE: "-6",
		AMBLE_OUTPUT_PATH: "out.wav",
	});
});
