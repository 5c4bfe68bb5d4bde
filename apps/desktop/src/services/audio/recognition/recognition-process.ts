import { fork } from "node:child_process";
import { createEmitter, type Unsubscribe } from "@amble/core/utilities/emitter";
import type { RecognitionFailure } from "@amble/core/voice/speech-recognizer";
import type { RecognitionMessage, RecognitionRequest } from "./recognition-protocol";

type ProcessEvent = RecognitionMessage | { type: "exited"; reason: RecognitionFailure };

export interface RecognitionProcess {
	modelDirectory: string;
	isRunning(): boolean;
	sendRequest(request: RecognitionRequest): void;
	/** The process is terminated after `IDLE_TIMEOUT_MS` without a subscriber. */
	subscribe(listener: (event: ProcessEvent) => void): Unsubscribe;
	terminate(): void;
}

/** Keeps the model loaded between turns, and returns its memory after a conversation. */
const IDLE_TIMEOUT_MS = 5 * 60_000;

/**
 * Capture and decoding both block their thread. They run in a process and not in a worker thread, because
 * sherpa-onnx calls `exit` on a model of another kind, which would also end the host.
 */
export function startRecognitionProcess(entryPath: string, modelDirectory: string): RecognitionProcess {
	const child = fork(entryPath, [modelDirectory], { stdio: ["ignore", "ignore", "inherit", "ipc"] });
	const events = createEmitter<ProcessEvent>();
	const subscriptions = new Set<Unsubscribe>();
	/** The meaning of an exit, which depends on the last start-up step that the process completed. */
	let exitReason: RecognitionFailure = "recognition_unsupported";
	let idleTimer: ReturnType<typeof setTimeout> | undefined;

	function terminate(): void {
		clearTimeout(idleTimer);
		child.kill("SIGKILL");
	}

	child.on("message", (message: RecognitionMessage) => {
		if (message.type === "librariesLoaded") exitReason = "language_missing";
		if (message.type === "modelLoaded") exitReason = "recognition_failed";
		events.emit(message);
	});
	// A failure to start the process or to send it a request is followed by `close`.
	child.on("error", () => undefined);
	child.on("close", () => events.emit({ type: "exited", reason: exitReason }));

	return {
		modelDirectory,
		terminate,
		isRunning: () => child.connected && !child.killed,
		sendRequest: (request) => void child.send(request),
		subscribe(listener) {
			const unsubscribe = events.subscribe(listener);
			subscriptions.add(unsubscribe);
			clearTimeout(idleTimer);
			return () => {
				unsubscribe();
				const wasLast = subscriptions.delete(unsubscribe) && subscriptions.size === 0;
				if (wasLast && !child.killed) idleTimer = setTimeout(terminate, IDLE_TIMEOUT_MS);
			};
		},
	};
}
