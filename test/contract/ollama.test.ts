import { createOllamaClient } from "../../apps/desktop/src/runners/ollama-client";
import {
	CONVERSATION_ID,
	completeTurn,
	getDraft,
	startDesktopWithRunner,
	startPairedPhone,
} from "../integration/support/fixtures";
import { collectReply } from "../support/collect-reply";
import { waitUntil } from "../support/wait-until";
import { type OllamaServer, startOllamaServer } from "./ollama-server";

const EXPECTED_REPLY = "Hello from the test model. This reply is always identical. Have a nice walk!";

let ollama: OllamaServer;

async function startDesktopWithModel(model, runner = "primary") {
	const desktop = await startDesktopWithRunner(runner);
	await desktop.app.runner.setBaseUrl(ollama.url);
	await desktop.app.runner.setDefaultModel(model);
	await desktop.app.runner.refreshStatus();
	return desktop;
}

/** Returns the adapter's result with the last line that Ollama sent. */
async function requestReply(model, texts) {
	let responseText: Promise<string>;
	async function fetchAndRecord(url, init) {
		const response = await fetch(url, init);
		responseText = response.clone().text();
		return response;
	}
	const client = createOllamaClient({ baseUrl: ollama.url, token: undefined, fetch: fetchAndRecord });
	const messages = texts.map((text, index) => ({ role: ["user", "assistant"][index % 2], text }));
	const request = { model, context: { system: "", messages }, signal: new AbortController().signal };
	const result = await collectReply(client.streamReply(request));
	return { ...result, lastLine: JSON.parse((await responseText).trim().split("\n").at(-1)) };
}

async function findLoadedModel(name) {
	const { models } = await (await fetch(`${ollama.url}/api/ps`)).json();
	return models.find((model) => model.name === name);
}

beforeAll(async () => {
	ollama = await startOllamaServer();
	await ollama.createModel("chat");
	await ollama.createModel("prepared", { reply: "Prepared ahead." });
	await ollama.createModel("repeating", { isRepeating: true });
	await ollama.createModel("thinking", { reply: "<think> Hmm. Maybe. </think> Four." });
	await ollama.createModel("vectors", { isEmbedding: true });
});

afterAll(() => ollama?.stop());

describe("the Ollama adapter against a real server", () => {
	it("lists the chat models and leaves out the embedding model", async () => {
		const { app } = await startDesktopWithModel("");

		expect([...app.runner.state.getValue().models].sort()).toEqual([
			"chat:latest",
			"prepared:latest",
			"repeating:latest",
			"thinking:latest",
		]);
	});

	it("answers a paired phone through the host", async () => {
		const phone = await startPairedPhone(await startDesktopWithModel("chat"));

		expect(await completeTurn(phone)).toMatchObject({
			status: "done",
			model: "chat:latest",
			text: EXPECTED_REPLY,
		});
	});

	it("streams one chunk for each token", async () => {
		expect((await requestReply("chat:latest", ["Hello"])).texts).toHaveLength(14);
	});

	it("hides inline reasoning", async () => {
		const { app } = await startDesktopWithModel("thinking");

		expect(await completeTurn(app)).toMatchObject({ status: "done", text: "Four." });
	});

	it("has all of a context evaluated that exceeds Ollama's default of 4,096 tokens", async () => {
		const { lastLine } = await requestReply("chat:latest", Array(5).fill("x".repeat(1_600)));

		expect(lastLine.prompt_eval_count).toBeGreaterThan(8_000);
	});

	it("answers a context that has more tokens than the initial window", async () => {
		const { lastLine } = await requestReply("chat:latest", ["語".repeat(5_600)]);

		expect(lastLine.prompt_eval_count).toBeGreaterThan(16_384);
	});

	it.each([
		["an overlong context", "chat:latest", Array(5).fill("語".repeat(8_000)), "context_too_long"],
		["an unknown model", "missing:latest", ["Hello"], "model_not_found"],
		["an embedding model", "vectors:latest", ["Hello"], "model_not_found"],
	])("reports %s", async (_description, model, texts, expectedCode) => {
		expect((await requestReply(model, texts)).error.code).toBe(expectedCode);
	});

	it("frees the model for the next request after Stop", async () => {
		const { app } = await startDesktopWithModel("repeating");
		const firstTurn = await app.chat.sendMessage(CONVERSATION_ID, "First");
		await waitUntil(() => getDraft(app, firstTurn.replyId).text);

		app.chat.stopReplies(CONVERSATION_ID);
		const secondTurn = await app.chat.sendMessage(CONVERSATION_ID, "Second");
		await waitUntil(() => getDraft(app, secondTurn.replyId).text);

		expect(getDraft(app, secondTurn.replyId).text).toMatch(/^Hello/);
	});

	it("loads the model with the constant context length when a chat opens", async () => {
		const { app } = await startDesktopWithModel("prepared");

		app.chat.prepareReply(CONVERSATION_ID);
		await waitUntil(() => findLoadedModel("prepared:latest"));

		expect(await findLoadedModel("prepared:latest")).toMatchObject({ context_length: 16_384 });
	});
});

describe("the LM Studio adapter against Ollama's OpenAI-compatible API", () => {
	it("lists a model and streams its reply", async () => {
		const { app } = await startDesktopWithModel("chat", "alternative");

		expect(await completeTurn(app)).toMatchObject({ status: "done", text: EXPECTED_REPLY });
	});
});
