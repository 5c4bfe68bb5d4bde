import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { filterByLanguage } from "@amble/core/voice/languages";
import type { SpeechOptions, Voice } from "@amble/core/voice/speech-synthesizer";
import { type Command, parseVoices, type SpeechProgram } from "./speech-programs";

export interface SystemVoice {
	/** Resolves with no voices if the speech program is missing or fails. */
	listVoices(): Promise<Voice[]>;
	/** Resolves with a WAV file, or with undefined if no voice is installed for `options`. */
	renderSpeech(text: string, options: SpeechOptions): Promise<Uint8Array | undefined>;
}

const COMMAND_TIMEOUT_MS = 20_000;

async function runCommand({ program, parameters, environment }: Command, input: string): Promise<string> {
	const execution = promisify(execFile)(program, parameters, {
		env: { ...process.env, ...environment },
		timeout: COMMAND_TIMEOUT_MS,
		windowsHide: true,
	});
	// The pipe breaks if the program exits before it has read the input; `execution` reports that exit.
	execution.child.stdin?.on("error", () => undefined).end(input);
	return (await execution).stdout;
}

/** `say` and espeak-ng interpret `[[…]]`, and espeak-ng also interprets control characters. */
function removeEmbeddedCommands(text: string): string {
	return text.replace(/[[\]\p{Cc}]/gu, " ");
}

export function getSystemLanguage(): string {
	return Intl.DateTimeFormat().resolvedOptions().locale;
}

/** Returns undefined if no voice fits, and an undefined `id` for the program's default voice. */
function selectVoice(
	program: SpeechProgram,
	voices: Voice[],
	options: SpeechOptions,
): { id?: string } | undefined {
	if (voices.length === 0) return undefined;
	const chosenVoice = voices.find(({ id }) => id === options.voiceId);
	if (chosenVoice) return chosenVoice;
	const language = options.language || getSystemLanguage();
	const defaultVoice = { id: undefined, language: program.defaultLanguage ?? getSystemLanguage() };
	return filterByLanguage([defaultVoice, ...voices], language, (voice) => voice.language)[0];
}

export function createSystemVoice(program: SpeechProgram): SystemVoice {
	let knownVoices: Voice[] = [];

	async function listVoices(): Promise<Voice[]> {
		knownVoices = parseVoices(program, await runCommand(program.listCommand, "").catch(() => ""));
		return knownVoices;
	}

	async function renderSpeech(text: string, options: SpeechOptions): Promise<Uint8Array | undefined> {
		const voice =
			selectVoice(program, knownVoices, options) ?? selectVoice(program, await listVoices(), options);
		if (!voice) return undefined;
		const outputDirectory = await mkdtemp(path.join(tmpdir(), "amble-speech-"));
		try {
			const outputPath = path.join(outputDirectory, "speech.wav");
			const command = program.createRenderCommand({ voiceId: voice.id, rate: options.rate, outputPath });
			await runCommand(command, `${removeEmbeddedCommands(text)}\n`);
			return await readFile(outputPath);
		} finally {
			await rm(outputDirectory, { recursive: true, force: true });
		}
	}

	return { listVoices, renderSpeech };
}
