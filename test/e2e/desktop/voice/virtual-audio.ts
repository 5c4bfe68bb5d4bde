import { existsSync } from "node:fs";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { waitUntil } from "../../../support/wait-until";
import { runProgram, startProcess, stopProcess } from "../support/processes";

const SPEAKER_SAMPLE_RATE_HZ = 8_000;
/** The value of silence in unsigned 8-bit audio. */
const SILENT_SAMPLE = 128;

export type VirtualAudio = Awaited<ReturnType<typeof startVirtualAudio>>;

/** Starts a private PulseAudio server with a virtual microphone and a virtual speaker that cannot hear each other. */
export async function startVirtualAudio() {
	const runtimeDirectory = await mkdtemp(path.join(tmpdir(), "amble-audio-"));
	const socketPath = path.join(runtimeDirectory, "socket");
	const scriptPath = path.join(runtimeDirectory, "startup.pa");
	/** Confines each audio library to this server, so that no test reaches a real device. */
	const environment = {
		PULSE_SERVER: `unix:${socketPath}`,
		ALSA_CONFIG_PATH: path.join(runtimeDirectory, "alsa.conf"),
		JACK_DEFAULT_SERVER: path.basename(runtimeDirectory),
		JACK_NO_START_SERVER: "1",
	};
	const toolEnvironment = {
		...environment,
		PATH: process.env.PATH,
		HOME: runtimeDirectory,
		XDG_RUNTIME_DIR: runtimeDirectory,
	};
	await writeFile(environment.ALSA_CONFIG_PATH, "pcm.default { type pulse }\nctl.default { type pulse }\n");
	await writeFile(
		scriptPath,
		[
			// Without `norewinds`, an idle sink takes up to 2 s to start a new stream.
			"load-module module-null-sink sink_name=speaker norewinds=1",
			"load-module module-null-sink sink_name=microphone norewinds=1",
			"set-default-sink speaker",
			"set-default-source microphone.monitor",
			`load-module module-native-protocol-unix socket=${socketPath} auth-anonymous=1`,
		].join("\n"),
	);
	const server = startProcess(
		"pulseaudio",
		[
			"-n",
			`--file=${scriptPath}`,
			"--exit-idle-time=-1",
			"--realtime=no",
			"--high-priority=no",
			"--log-level=0",
		],
		toolEnvironment,
	);
	await waitUntil(() => existsSync(socketPath));

	const speakerRecorder = startProcess(
		"parec",
		[
			"--device=speaker.monitor",
			"--format=u8",
			"--channels=1",
			`--rate=${SPEAKER_SAMPLE_RATE_HZ}`,
			"--latency-msec=50",
		],
		toolEnvironment,
	);
	let audibleSampleCount = 0;
	let trailingSilentSampleCount = 0;
	speakerRecorder.stdout.on("data", (samples: Buffer) => {
		const isAudible = samples.some((sample) => Math.abs(sample - SILENT_SAMPLE) > 2);
		audibleSampleCount += isAudible ? samples.length : 0;
		trailingSilentSampleCount = isAudible ? 0 : trailingSilentSampleCount + samples.length;
	});

	async function stopServer() {
		await stopProcess(speakerRecorder);
		await stopProcess(server);
	}

	return {
		environment,
		stopServer,
		getAudibleSeconds: () => audibleSampleCount / SPEAKER_SAMPLE_RATE_HZ,
		getTrailingSilenceSeconds: () => trailingSilentSampleCount / SPEAKER_SAMPLE_RATE_HZ,
		async isMicrophoneOpen() {
			const recordingStreams = await runProgram(
				"pactl",
				["list", "short", "source-outputs"],
				toolEnvironment,
			);
			// The first stream is `speakerRecorder`.
			return recordingStreams.split("\n").length > 1;
		},
		/** Resolves when the synthesized `text` has been played into the microphone. */
		async playSpeech(text: string) {
			const wavPath = path.join(runtimeDirectory, "speech.wav");
			await runProgram("espeak-ng", ["-z", "-w", wavPath, text], toolEnvironment);
			await runProgram("paplay", ["--device=microphone", wavPath], toolEnvironment);
		},
		async close() {
			await stopServer();
			await rm(runtimeDirectory, { recursive: true, force: true });
		},
	};
}
