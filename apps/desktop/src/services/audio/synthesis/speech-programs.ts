import type { Voice } from "@amble/core/voice/speech-synthesizer";

export interface Command {
	program: string;
	parameters: string[];
	environment?: Record<string, string>;
}

interface RenderRequest {
	/** Undefined selects the program's default voice. */
	voiceId: string | undefined;
	rate: number;
	outputPath: string;
}

/** The operating system's text-to-speech program. */
export interface SpeechProgram {
	/** The language of the default voice, or undefined if that voice follows the system's language. */
	defaultLanguage?: string;
	listCommand: Command;
	/** Matches one voice in the output of `listCommand`, with the groups `name`, `language` and optionally `id`. */
	voicePattern: RegExp;
	/** The command reads UTF-8 text from standard input and writes a WAV file. */
	createRenderCommand(request: RenderRequest): Command;
}

const NORMAL_WORDS_PER_MINUTE = 175;

function formatWordsPerMinute(rate: number): string {
	return String(Math.round(NORMAL_WORDS_PER_MINUTE * rate));
}

function getVoiceParameters(voiceId: string | undefined): string[] {
	return voiceId === undefined ? [] : ["-v", voiceId];
}

const ESPEAK: SpeechProgram = {
	defaultLanguage: "en-GB",
	listCommand: { program: "espeak-ng", parameters: ["--voices"] },
	voicePattern: /^ *\d+ +(?<language>[a-z]{2,3}\b(?:-[a-z]{2}\b)?)\S* +\S+ +(?<name>\S+) +(?<id>\S+)/gm,
	createRenderCommand: ({ voiceId, rate, outputPath }) => ({
		program: "espeak-ng",
		parameters: ["--stdin", "-b", "1", "-s", formatWordsPerMinute(rate), "-w", outputPath].concat(
			getVoiceParameters(voiceId),
		),
	}),
};

const SAY: SpeechProgram = {
	listCommand: { program: "say", parameters: ["-v", "?"] },
	voicePattern: /^(?<name>.+?) +(?<language>[a-z]{2,3}(?:_[A-Z]{2})?)\S* +#/gm,
	createRenderCommand: ({ voiceId, rate, outputPath }) => ({
		program: "say",
		parameters: [
			"-f",
			"-",
			"--data-format=LEI16@22050",
			"-r",
			formatWordsPerMinute(rate),
			"-o",
			outputPath,
		].concat(getVoiceParameters(voiceId)),
	}),
};

function createSapiCommand(statements: string[], environment?: Command["environment"]): Command {
	const script = [
		"$ErrorActionPreference = 'Stop'",
		"[Console]::OutputEncoding = [Text.UTF8Encoding]::new($false)",
		"Add-Type -AssemblyName System.Speech",
		"$synthesizer = [Speech.Synthesis.SpeechSynthesizer]::new()",
		...statements,
		"$synthesizer.Dispose()",
	].join("; ");
	return {
		program: "powershell.exe",
		parameters: ["-NoProfile", "-NonInteractive", "-Command", script],
		environment,
	};
}

const SAPI: SpeechProgram = {
	listCommand: createSapiCommand([
		"$voices = $synthesizer.GetInstalledVoices() | Where-Object Enabled",
		"$voices | ForEach-Object { $_.VoiceInfo.Culture.Name + ' ' + $_.VoiceInfo.Name }",
	]),
	voicePattern: /^(?<language>[a-z]{2,3}(?:-[A-Z]{2})?)\S* (?<name>.+)$/gm,
	createRenderCommand: ({ voiceId, rate, outputPath }) =>
		createSapiCommand(
			[
				"if ($env:AMBLE_VOICE) { $synthesizer.SelectVoice($env:AMBLE_VOICE) }",
				"$synthesizer.Rate = [int]$env:AMBLE_RATE",
				"$synthesizer.SetOutputToWaveFile($env:AMBLE_OUTPUT_PATH)",
				"$synthesizer.Speak([IO.StreamReader]::new([Console]::OpenStandardInput()).ReadToEnd())",
			],
			{
				AMBLE_VOICE: voiceId ?? "",
				// SAPI's scale is logarithmic: 10 is three times the normal speed.
				AMBLE_RATE: String(Math.round((10 * Math.log(rate)) / Math.log(3))),
				AMBLE_OUTPUT_PATH: outputPath,
			},
		),
};

export function getSpeechProgram(platform: NodeJS.Platform): SpeechProgram {
	if (platform === "darwin") return SAY;
	return platform === "win32" ? SAPI : ESPEAK;
}

export function parseVoices(program: SpeechProgram, listOutput: string): Voice[] {
	return [...listOutput.matchAll(program.voicePattern)].map((match) => {
		const { name = "", language = "", id = name } = match.groups ?? {};
		return {
			id,
			name: name.replaceAll("_", " ").trim(),
			language: new Intl.Locale(language.replace("_", "-")).baseName,
		};
	});
}
