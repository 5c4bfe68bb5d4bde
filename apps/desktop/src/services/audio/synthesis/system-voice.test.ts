import { existsSync } from "node:fs";
import { createSystemVoice } from "./system-voice";

const RENDER_SCRIPT = `
	const [, outputPath, voiceId] = process.argv;
	fs.writeFileSync(outputPath, JSON.stringify({ text: fs.readFileSync(0, "utf8"), voiceId, outputPath }));`;

/** Writes what it received as JSON, in place of audio. */
const ECHO_PROGRAM = {
	defaultLanguage: "en-GB",
	listCommand: { program: process.execPath, parameters: ["-p", String.raw`"en-US Zira\nde-DE Anna"`] },
	voicePattern: /^(?<language>\S+) (?<name>.+)$/gm,
	createRenderCommand: ({ outputPath, voiceId = "default" }) => ({
		program: process.execPath,
		parameters: ["-e", RENDER_SCRIPT, outputPath, voiceId],
	}),
};

async function renderSpeech(text, options = {}, program = ECHO_PROGRAM) {
	const output = await createSystemVoice(program).renderSpeech(text, {
		voiceId: "",
		language: "en-GB",
		rate: 1,
		...options,
	});
	return output && JSON.parse(output.toString());
}

it("sends text with shell and option syntax unchanged on standard input", async () => {
	expect((await renderSpeech(`--help "café" costs $5; it's $(fine) 你好`)).text).toBe(
		`--help "café" costs $5; it's $(fine) 你好\n`,
	);
});

it("removes the marks of embedded speech commands", async () => {
	expect((await renderSpeech("[[volm 0]]\u0001Hi")).text).toBe("  volm 0   Hi\n");
});

it("deletes the audio file", async () => {
	expect(existsSync((await renderSpeech("Hello")).outputPath)).toBe(false);
});

it.each([
	[{ voiceId: "Zira" }, "Zira"],
	[{ voiceId: "Uninstalled" }, "default"],
	[{ language: "de-AT" }, "Anna"],
	[{ language: "en-GB" }, "default"],
])("with %j, speaks with the voice %s", async (options, expectedVoiceId) => {
	expect((await renderSpeech("Hello", options)).voiceId).toBe(expectedVoiceId);
});

it("renders nothing in a language with no voice", async () => {
	expect(await renderSpeech("Hello", { language: "ja-JP" })).toBeUndefined();
});

it("renders nothing if the speech program is not installed", async () => {
	const listCommand = { program: "amble-missing-program", parameters: [] };

	expect(await renderSpeech("Hello", {}, { ...ECHO_PROGRAM, listCommand })).toBeUndefined();
});
