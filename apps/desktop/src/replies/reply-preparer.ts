import { isDeepStrictEqual } from "node:util";
import type { ChatContext } from "@amble/core/chat/context";
import type { Preparation } from "@amble/core/connection/events";
import type { ChatProvider, ChatRequest, ReplyChunk } from "@amble/core/providers/chat-provider";
import type { RunnerRequest } from "../runners/runner-client";
import type { RunnerService } from "../runners/runner-service";
import { listPrefillSteps } from "./prefill-steps";

const UNCONFIRMED_REPLY_TTL_MS = 30_000;

type PreparationRequest = Exclude<Preparation, { type: "cancel" }>;

/** The runner as a ChatProvider, with at most one preparation. A real request adopts it or aborts it. */
export interface ReplyPreparer extends ChatProvider {
	/** Replaces any running preparation. */
	startPreparation(deviceId: string, preparation: PreparationRequest): void;
	/** Does nothing unless `deviceId` started the running preparation. */
	cancelPreparation(deviceId: string): void;
	abortPreparation(): void;
}

interface RunningPreparation {
	deviceId: string;
	request: PreparationRequest;
	abortController: AbortController;
	earlyReply?: { requestKey: string; chunks: AsyncIterable<ReplyChunk> };
	expiryTimer?: ReturnType<typeof setTimeout>;
}

async function* resumeStream(
	firstResult: Promise<IteratorResult<ReplyChunk>>,
	stream: AsyncGenerator<ReplyChunk>,
): AsyncGenerator<ReplyChunk> {
	const { done, value } = await firstResult;
	if (done) return;
	yield value;
	yield* stream;
}

export function createReplyPreparer(runner: RunnerService): ReplyPreparer {
	let running: RunningPreparation | undefined;
	let lastRequest: ChatRequest | undefined;

	function getRequestKey({ model, context }: ChatRequest): string {
		return JSON.stringify([runner.state.getValue().baseUrl, model, context]);
	}

	function sendRequest(request: RunnerRequest): AsyncGenerator<ReplyChunk> {
		lastRequest = request;
		return runner.streamReply(request);
	}

	function detachPreparation(): RunningPreparation | undefined {
		const preparation = running;
		clearTimeout(preparation?.expiryTimer);
		running = undefined;
		return preparation;
	}

	function abortPreparation(): void {
		detachPreparation()?.abortController.abort();
	}

	async function evaluateSteps(steps: ChatContext[], { model, signal }: ChatRequest): Promise<void> {
		for (const context of steps) {
			if (signal.aborted) return;
			const stream = sendRequest({ model, context, signal, maxTokenCount: 1 });
			let result = await stream.next();
			while (!result.done) result = await stream.next();
		}
	}

	/** Only the first chunk is read. The rest waits in the HTTP connection's buffers, which bound its size. */
	async function generateEarlyReply(preparation: RunningPreparation, request: ChatRequest): Promise<void> {
		if (request.signal.aborted) return;
		const stream = sendRequest(request);
		const firstResult = stream.next();
		preparation.earlyReply = {
			requestKey: getRequestKey(request),
			chunks: resumeStream(firstResult, stream),
		};
		preparation.expiryTimer = setTimeout(abortPreparation, UNCONFIRMED_REPLY_TTL_MS);
		await firstResult;
	}

	async function runPreparation(
		preparation: RunningPreparation,
		{ type, model: requestedModel, context }: PreparationRequest,
	): Promise<void> {
		const model = await runner.resolveModel(requestedModel);
		const request = { model, context, signal: preparation.abortController.signal };
		const steps = listPrefillSteps(context, lastRequest?.model === model ? lastRequest.context : undefined);
		if (type === "prefill") {
			await evaluateSteps(steps, request);
			if (running === preparation) detachPreparation();
			return;
		}
		// An unconfirmed context is evaluated in steps, so that a different request can follow without a long wait.
		if (type === "generate") await evaluateSteps(steps.slice(0, -1), request);
		await generateEarlyReply(preparation, request);
	}

	function isAlreadyRunning(deviceId: string, request: PreparationRequest): boolean {
		if (running?.deviceId !== deviceId || !isDeepStrictEqual(running.request.context, request.context))
			return false;
		const hasSameEffect =
			running.request.type === request.type || (request.type === "start" && running.earlyReply !== undefined);
		return hasSameEffect && running.request.model === request.model;
	}

	return {
		startPreparation(deviceId, request) {
			if (isAlreadyRunning(deviceId, request)) return;
			abortPreparation();
			const preparation = { deviceId, request, abortController: new AbortController() };
			running = preparation;
			// The real request reports any error that it meets.
			runPreparation(preparation, request).catch(() => {
				if (running === preparation) abortPreparation();
			});
		},
		cancelPreparation(deviceId) {
			if (running?.deviceId === deviceId) abortPreparation();
		},
		abortPreparation,
		streamReply(request) {
			const preparation = detachPreparation();
			if (preparation?.earlyReply?.requestKey !== getRequestKey(request)) {
				preparation?.abortController.abort();
				return sendRequest(request);
			}
			request.signal.addEventListener("abort", () => preparation.abortController.abort());
			return preparation.earlyReply.chunks;
		},
	};
}
