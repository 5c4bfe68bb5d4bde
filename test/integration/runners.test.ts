import { createTestMessages } from "../support/test-rows";
import { waitUntil } from "../support/wait-until";
import { enableFakeTimers } from "./support/fake-timers";
import {
	CONVERSATION_ID,
	completeTurn,
	getDraft,
	startDesktopWithRunner,
	waitForAssertion,
} from "./support/fixtures";

const EMBEDDING_MODELS = ["nomic-embed-text", "bge-m3"].map((name) => ({ name, kind: "embedding" }));
const TWO_CHAT_MODELS = ["small", "large"].map((name) => ({ name, kind: "chat" }));

describe.each(["primary", "alternative"])("the %s runner", (runner) => {
	it.each([false, true])("lists only chat models, with isOldVersion %s", async (isOldVersion) => {
		const models = [...EMBEDDING_MODELS, { name: "embedded-systems-coder", kind: "chat" }];
		const { app } = await startDesktopWithRunner(runner, { models, isOldVersion });

		expect(app.runner.state.getValue()).toMatchObject({
			models: ["embedded-systems-coder"],
			defaultModel: "embedded-systems-coder",
		});
	});

	it.each([
		["plain tokens", { reply: ["Fo", "ur."] }],
		["an old version", { reply: "Four.", isOldVersion: true }],
		["a separate reasoning field", { reasoning: "Hmm. Maybe.", reply: "Four." }],
		["reasoning tags split across tokens", { reply: ["<thi", "nk>Hmm. Maybe.</th", "ink>Four."] }],
	])("yields only the answer from %s", async (_description, settings) => {
		const { app } = await startDesktopWithRunner(runner, settings);

		expect(await completeTurn(app)).toMatchObject({ status: "done", text: "Four." });
	});

	it.each([
		["has only embedding models", { models: EMBEDDING_MODELS }, "runner_no_model"],
		["requires a token", { token: "secret-k3Fz" }, "runner_auth"],
		["sends no text", { reply: [] }, "empty_reply"],
		["answers 500", { chatFailure: { statusCode: 500, body: { error: "out of memory" } } }, "runner_failed"],
		["answers 503", { chatFailure: { statusCode: 503, body: { error: "server busy" } } }, "host_busy"],
		[
			"has lost the model",
			{ chatFailure: { statusCode: 404, body: { error: "model 'demo' not found" } } },
			"model_not_found",
		],
		[
			"refuses the context",
			{ chatFailure: { statusCode: 400, body: { error: "Trying to keep the first 9000 tokens" } } },
			"context_too_long",
		],
	])("that %s fails the reply with its own error code", async (_description, settings, errorCode) => {
		const { app } = await startDesktopWithRunner(runner, settings);

		expect(await completeTurn(app)).toMatchObject({ status: "error", errorCode });
	});

	it("never turns an error body with status 200 into a finished reply", async () => {
		const chatFailure = { statusCode: 200, body: { error: "Unexpected endpoint" } };
		const { app } = await startDesktopWithRunner(runner, { chatFailure });

		expect(await completeTurn(app)).toMatchObject({ status: "error", text: "" });
	});

	it.each([
		["errorEvent", "runner_failed"],
		["earlyEnd", "stream_interrupted"],
		["connectionReset", "stream_interrupted"],
	])("keeps the partial text after the fault %s", async (streamFault, errorCode) => {
		const { app, fakeRunner } = await startDesktopWithRunner(runner, {
			reply: "Partial",
			streamFault,
			pauseAfterTokenCount: 1,
		});
		const onProgress = ({ text }) => fakeRunner.configure({ pauseAfterTokenCount: 1 + text.length });

		expect(await completeTurn(app, "Hello", { onProgress })).toMatchObject({ errorCode, text: "Partial" });
	});

	it("has its request aborted by Stop", async () => {
		const { app, fakeRunner } = await startDesktopWithRunner(runner, { pauseAfterTokenCount: 1 });
		const { replyId } = await app.chat.sendMessage(CONVERSATION_ID, "Hello");
		await waitUntil(() => getDraft(app, replyId).text === "Hello");

		app.chat.stopReplies(CONVERSATION_ID);

		await waitForAssertion(() => expect(fakeRunner.chatRequests).toMatchObject([{ isAborted: true }]));
	});

	it("receives the stored token", async () => {
		const { app } = await startDesktopWithRunner(runner, { token: "secret-k3Fz" });

		await app.runner.setToken(" Bearer secret-k3Fz\n");

		expect(await completeTurn(app)).toMatchObject({ status: "done" });
	});

	it.each(["/", "/v1", "/v1/", "/api"])("answers at a URL that ends in %s", async (suffix) => {
		const { app, fakeRunner } = await startDesktopWithRunner(runner);

		await app.runner.setBaseUrl(fakeRunner.url + suffix);

		expect(await completeTurn(app)).toMatchObject({ status: "done" });
	});

	it("is found by polling once it has started", async () => {
		enableFakeTimers();
		const { app, fakeRunner } = await startDesktopWithRunner(runner);
		await fakeRunner.stop();
		await completeTurn(app);
		await waitUntil(() => app.runner.state.getValue().status === "unavailable");

		await fakeRunner.start();
		jest.advanceTimersByTime(2_000);

		await waitForAssertion(() => expect(app.runner.state.getValue().status).toBe("ready"));
	});
});

describe("Ollama", () => {
	it("receives the first message of an 8,000-token history", async () => {
		const { app } = await startDesktopWithRunner("primary", { reply: undefined });
		const texts = ["My locker is 4471", ...Array(5).fill("x".repeat(6_400))];
		await app.database.history.mergeRows(createTestMessages(CONVERSATION_ID, texts), "local");

		expect((await completeTurn(app, "What did I say first?")).text).toBe(
			"You first said: “My locker is 4471”",
		);
	});

	it.each(["proxied", "gpt-oss:120b-cloud"])(
		"never receives a request for the cloud model %s",
		async (model) => {
			const models = [{ name: "proxied", kind: "remote" }, ...TWO_CHAT_MODELS];
			const { app, fakeRunner } = await startDesktopWithRunner("primary", { models });

			await app.runner.setDefaultModel(model);

			expect(await completeTurn(app)).toMatchObject({ errorCode: "model_not_found" });
			expect([...fakeRunner.loadRequests, ...fakeRunner.chatRequests]).toEqual([]);
		},
	);

	it("runs a model that was typed without its tag", async () => {
		const { app } = await startDesktopWithRunner("primary", {
			models: [{ name: "llama3.2:latest", kind: "chat" }],
		});

		await app.runner.setDefaultModel(" Llama3.2 ");

		expect(await completeTurn(app)).toMatchObject({ status: "done", model: "llama3.2:latest" });
	});
});

describe("LM Studio", () => {
	async function listLoadedModelsAfterSwitch(initiallyLoadedModels) {
		const { app, fakeRunner } = await startDesktopWithRunner("alternative", { models: TWO_CHAT_MODELS });
		for (const model of initiallyLoadedModels) fakeRunner.loadedModels.add(model);
		await completeTurn(app);
		await app.runner.setDefaultModel("large");
		await completeTurn(app);
		return [...fakeRunner.loadedModels];
	}

	it("unloads a model that the app loaded when another is chosen", async () => {
		expect(await listLoadedModelsAfterSwitch([])).toEqual(["large"]);
	});

	it("unloads a model that the app loaded when the app closes", async () => {
		const { app, fakeRunner } = await startDesktopWithRunner("alternative");
		await completeTurn(app);

		await app.close();

		expect([...fakeRunner.loadedModels]).toEqual([]);
	});

	it("keeps a model that the user loaded", async () => {
		expect(await listLoadedModelsAfterSwitch(["small"])).toEqual(["small", "large"]);
	});
});

describe("a runner token", () => {
	it.each([
		["secret-k3Fz", "k3Fz"],
		["short", ""],
		[" ", undefined],
	])("of %j is shown as %j", async (token, tokenLast4) => {
		const { app } = await startDesktopWithRunner("alternative");
		await app.runner.setToken("earlier-token");

		await app.runner.setToken(token);

		expect(app.runner.state.getValue().tokenLast4).toBe(tokenLast4);
	});

	it("stays in use when its replacement cannot be stored", async () => {
		const { app, storage } = await startDesktopWithRunner("alternative");
		await app.runner.setToken("earlier-token");
		storage.keyValueStorage.failWritesAfter(0);

		await app.runner.setToken("later-token").catch(() => undefined);

		expect([...storage.secretStorage.secrets.values()]).toContain("earlier-token");
	});

	it.each(["two words", "line\nbreak", "••••k3Fz"])("of %j is refused", async (token) => {
		const { app } = await startDesktopWithRunner("alternative");

		expect(await app.runner.setToken(token)).toBe("invalid");
	});
});
