import { collectReply } from "../../../../../test/support/collect-reply";
import { flushPromises } from "../../../../../test/support/flush-promises";
import { openTestDatabase } from "../../../../../test/support/test-database";
import { storeTestConversation } from "../../../../../test/support/test-rows";
import { waitUntil } from "../../../../../test/support/wait-until";
import { startPhoneClient } from "../../phone-client";
import { createCloudProviders } from "../cloud/create-cloud-providers";
import { enableProvider } from "../provider-settings";
import { adaptSystemModel } from "./adapt-system-model";

function createNativeError(code) {
	return Object.assign(new Error("Generation failed"), { code });
}

function createMessages(texts) {
	return texts.map((text, index) => ({ role: index % 2 === 0 ? "user" : "assistant", text }));
}

/** `generateText` stands for the native side of one request. */
function createHarness(generateText, availability = "available") {
	const listeners = new Set();
	const systemModel = {
		getAvailability: async () => availability,
		cancelReply: jest.fn(async () => undefined),
		addListener(_eventName, listener) {
			listeners.add(listener);
			return { remove: () => listeners.delete(listener) };
		},
		generateReply: jest.fn(async (requestId, _system, messages) => {
			async function emitSnapshot(text, snapshotRequestId = requestId) {
				for (const listener of listeners) listener({ requestId: snapshotRequestId, text });
				await flushPromises();
			}
			return generateText({ emitSnapshot, messages });
		}),
	};
	const onDeviceModel = adaptSystemModel(systemModel);
	const abortController = new AbortController();

	function readReply(texts = ["Hello"]) {
		const context = { system: "Be brief.", messages: createMessages(texts) };
		return collectReply(onDeviceModel.streamReply({ model: "", context, signal: abortController.signal }));
	}

	return { systemModel, onDeviceModel, listeners, abortController, readReply };
}

/** Overflows for more than `maxLength` characters, as a system model does beyond its window. */
function createLimitedHarness(maxLength) {
	return createHarness(({ messages }) =>
		messages.map(({ text }) => text).join("").length > maxLength
			? Promise.reject(createNativeError("ERR_CONTEXT_OVERFLOW"))
			: "It fits.",
	);
}

describe("snapshots", () => {
	it.each([
		["become deltas", ["Go", "Go west"], "Go west", ["Go", " west"]],
		["that repeat add nothing", ["Go", "Go", "Go west"], "Go west", ["Go", " west"]],
		["are completed by a result that overtakes them", ["Go"], "Go west", ["Go", " west"]],
		["do not show an incomplete character", ["Go \uFFFD", "Go 🚶"], "Go 🚶", ["Go ", "🚶"]],
	])("%s", async (_title, snapshots, finalText, texts) => {
		const { readReply } = createHarness(async ({ emitSnapshot }) => {
			for (const snapshot of snapshots) await emitSnapshot(snapshot);
			return finalText;
		});

		expect(await readReply()).toEqual({ texts });
	});

	it("of another request are ignored", async () => {
		const { readReply } = createHarness(({ emitSnapshot }) => emitSnapshot("Other", -1).then(() => "Mine"));

		expect(await readReply()).toEqual({ texts: ["Mine"] });
	});

	it("have no listener once the reply has ended", async () => {
		const { readReply, listeners } = createHarness(() => "Done");

		await readReply();

		expect(listeners.size).toBe(0);
	});
});

describe("an abort", () => {
	it("cancels a native request that has produced nothing", async () => {
		const { readReply, systemModel, abortController } = createHarness(() => new Promise(() => undefined));
		const reply = readReply();
		await flushPromises();

		abortController.abort();
		await reply;

		expect(systemModel.cancelReply).toHaveBeenCalledWith(systemModel.generateReply.mock.calls[0][0]);
	});

	it("before the start prevents the native request", async () => {
		const { readReply, systemModel, abortController } = createHarness(() => "Unused");
		abortController.abort();

		await readReply();

		expect(systemModel.generateReply).not.toHaveBeenCalled();
	});
});

describe("a failure", () => {
	it.each([
		["disabled", "on_device_disabled"],
		["unsupported", "on_device_unsupported"],
		["downloadable", "on_device_not_ready"],
		["downloading", "on_device_not_ready"],
	])("while the model is %s has the code %s", async (availability, expectedCode) => {
		const { readReply } = createHarness(() => "Unused", availability);

		expect((await readReply()).error.code).toBe(expectedCode);
	});

	it.each([
		["ERR_MODEL_NOT_READY", "on_device_not_ready"],
		["ERR_UNSUPPORTED_DEVICE", "on_device_unsupported"],
		["ERR_UNSUPPORTED_LANGUAGE", "on_device_language"],
		["ERR_BACKGROUND_USE", "on_device_background"],
		["ERR_MODEL_BUSY", "on_device_busy"],
		["ERR_CONTENT_REFUSED", "content_refused"],
		["ERR_CANCELLED", "stream_interrupted"],
		["ERR_GENERATION_FAILED", "unknown_error"],
	])("with the native code %s has the code %s", async (nativeCode, expectedCode) => {
		const { readReply } = createHarness(() => Promise.reject(createNativeError(nativeCode)));

		expect((await readReply()).error.code).toBe(expectedCode);
	});
});

describe("a context overflow", () => {
	it("halves the history until it fits", async () => {
		const { readReply, systemModel } = createLimitedHarness(1);

		await readReply(["1", "2", "3", "4", "5", "6", "7"]);

		const sentTexts = systemModel.generateReply.mock.calls.map(([, , messages]) =>
			messages.map(({ text }) => text),
		);
		expect(sentTexts).toEqual([["1", "2", "3", "4", "5", "6", "7"], ["5", "6", "7"], ["7"]]);
	});

	it("is reported if the last message alone is too long", async () => {
		const { readReply } = createLimitedHarness(3);

		expect((await readReply(["1", "2", "four"])).error.code).toBe("context_too_long");
	});

	it("is not retried after the first text", async () => {
		const { readReply } = createHarness(async ({ emitSnapshot }) => {
			await emitSnapshot("Half");
			throw createNativeError("ERR_CONTEXT_OVERFLOW");
		});

		expect(await readReply(["1", "2", "3"])).toMatchObject({
			texts: ["Half"],
			error: { code: "context_too_long" },
		});
	});

	it.each([
		["English", "walk ".repeat(400), 13_000],
		["Chinese", "散步".repeat(1_000), 3_200],
	])(
		"does not stop an answer after 10,000 tokens of %s on the desktop",
		async (_language, text, maxLength) => {
			const database = await openTestDatabase();
			const conversationId = await storeTestConversation(database, Array(20).fill(text));
			await enableProvider(database, "onDevice");
			const idleMonitor = { subscribe: () => () => undefined };
			const client = startPhoneClient(database, {
				networkMonitor: idleMonitor,
				foregroundMonitor: idleMonitor,
				cloudProviders: createCloudProviders(jest.fn()),
				onDeviceModel: createLimitedHarness(maxLength).onDeviceModel,
			});
			const onProgress = jest.fn();

			await client.chat.sendMessage(conversationId, "Go on", { onProgress });
			await waitUntil(() => onProgress.mock.calls.some(([{ status }]) => status !== "streaming"));
			await client.close();

			expect(onProgress).toHaveBeenLastCalledWith({ status: "done", text: "It fits." });
		},
	);
});
