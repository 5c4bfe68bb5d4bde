import { deleteMessage } from "@amble/core/conversations/actions";
import { selectProvider, setProviderModel } from "@amble/core/providers/provider-settings";
import { readMessageTexts } from "../support/test-rows";
import { waitUntil } from "../support/wait-until";
import {
	CONVERSATION_ID,
	completeTurn,
	getDraft,
	startDesktop,
	startPairedPhone,
	waitForAssertion,
	waitForFinalReply,
} from "./support/fixtures";
import { startRelay } from "./support/relay";

const TOKENS = Array.from({ length: 200 }, (_, index) => `${index};`);
const FIRST_20_TOKENS = "0;1;2;3;4;5;6;7;8;9;10;11;12;13;14;15;16;17;18;19;";

/** Resolves when the phone shows token 20 of 200, where the runner waits. */
async function startPausedReply() {
	const desktop = await startDesktop({ reply: TOKENS, pauseAfterTokenCount: 20 });
	const relay = await startRelay(desktop.port);
	const phone = await startPairedPhone(desktop, relay.port);
	const { replyId } = await phone.chat.sendMessage(CONVERSATION_ID, "Count");
	await waitUntil(() => getDraft(phone, replyId).text === FIRST_20_TOKENS);
	return { desktop, relay, phone, replyId };
}

describe("a phone's message", () => {
	it("is stored with its reply on both devices", async () => {
		const desktop = await startDesktop();
		const phone = await startPairedPhone(desktop);

		await completeTurn(phone, "Olá 👋");

		expect(await readMessageTexts(phone.database, CONVERSATION_ID)).toEqual([
			"Olá 👋",
			"Hello from the runner.",
		]);
		expect(await readMessageTexts(desktop.app.database, CONVERSATION_ID)).toEqual([
			"Olá 👋",
			"Hello from the runner.",
		]);
	});

	it("goes to the model that the phone chose", async () => {
		const desktop = await startDesktop({
			models: ["small", "large"].map((name) => ({ name, kind: "chat" })),
		});
		const phone = await startPairedPhone(desktop);

		await setProviderModel(phone.database, "desktopHost", "large");

		expect(await completeTurn(phone)).toMatchObject({ status: "done", model: "large" });
		expect(desktop.fakeRunner.chatRequests).toMatchObject([{ model: "large" }]);
	});

	it("fails with runner_unavailable while the runner is stopped", async () => {
		const desktop = await startDesktop();
		const phone = await startPairedPhone(desktop);

		await desktop.fakeRunner.stop();

		expect(await completeTurn(phone)).toMatchObject({ status: "error", errorCode: "runner_unavailable" });
	});

	it("fails with host_storage_failed while the desktop's disk is full", async () => {
		const desktop = await startDesktop();
		const phone = await startPairedPhone(desktop);

		desktop.storage.keyValueStorage.failWritesAfter(0);

		expect(await completeTurn(phone)).toMatchObject({ status: "error", errorCode: "host_storage_failed" });
	});

	it("is stopped by a change of provider while it is being stored", async () => {
		const phone = await startPairedPhone(await startDesktop());
		phone.database.history.subscribe(() => selectProvider(phone.database.store, "onDevice"));

		expect(await completeTurn(phone)).toMatchObject({ status: "stopped" });
	});

	it("receives a reply of 100,000 three-byte characters", async () => {
		const desktop = await startDesktop({ reply: Array(100).fill("語".repeat(1_000)) });

		const reply = await completeTurn(await startPairedPhone(desktop));

		expect([reply.status, reply.text.length]).toEqual(["done", 100_000]);
	});
});

describe("a running reply", () => {
	it("streams on the desktop", async () => {
		const { desktop, replyId } = await startPausedReply();

		expect(getDraft(desktop.app, replyId)).toMatchObject({ status: "streaming", text: FIRST_20_TOKENS });
	});

	it("reaches a phone that connects later from its start", async () => {
		const { desktop, replyId } = await startPausedReply();

		const otherPhone = await startPairedPhone(desktop);

		await waitForAssertion(() => expect(getDraft(otherPhone, replyId).text).toBe(FIRST_20_TOKENS));
	});

	it("streams on every phone when the desktop asked", async () => {
		const desktop = await startDesktop({ pauseAfterTokenCount: 2 });
		const phones = [await startPairedPhone(desktop), await startPairedPhone(desktop)];

		const { replyId } = await desktop.app.chat.sendMessage(CONVERSATION_ID, "Hello");

		await waitForAssertion(() =>
			expect(phones.map((phone) => getDraft(phone, replyId).text)).toEqual(["Hello from", "Hello from"]),
		);
	});

	it("keeps its partial text on the desktop after the phone's Stop", async () => {
		const { desktop, phone, replyId } = await startPausedReply();

		phone.chat.stopReplies(CONVERSATION_ID);

		expect(await waitForFinalReply(desktop.app, replyId)).toMatchObject({
			status: "stopped",
			text: FIRST_20_TOKENS,
		});
	});

	it("is stopped on the desktop when the phone changes its provider", async () => {
		const { desktop, phone, replyId } = await startPausedReply();

		selectProvider(phone.database.store, "onDevice");

		expect(await waitForFinalReply(desktop.app, replyId)).toMatchObject({ status: "stopped" });
	});

	it("ends on the phone after the desktop's Stop", async () => {
		const { desktop, phone, replyId } = await startPausedReply();

		desktop.app.chat.stopReplies(CONVERSATION_ID);

		expect(await waitForFinalReply(phone, replyId)).toMatchObject({
			status: "stopped",
			text: FIRST_20_TOKENS,
		});
	});

	it("aborts the runner's request when it is deleted", async () => {
		const { desktop, phone, replyId } = await startPausedReply();

		await deleteMessage(phone.database, CONVERSATION_ID, replyId);

		await waitForAssertion(() =>
			expect(desktop.fakeRunner.chatRequests).toMatchObject([{ isAborted: true }]),
		);
	});

	it("keeps its partial text when the desktop restarts", async () => {
		const { desktop, phone, replyId } = await startPausedReply();

		await desktop.restart();

		expect(await waitForFinalReply(phone, replyId)).toMatchObject({
			status: "stopped",
			text: FIRST_20_TOKENS,
		});
	});
});

describe("a connection that drops at token 20 of 200", () => {
	it("leaves the host to finish the reply, which the phone then receives once", async () => {
		const { desktop, relay, phone, replyId } = await startPausedReply();

		relay.blockTraffic();
		desktop.fakeRunner.configure({ pauseAfterTokenCount: undefined });
		await waitForFinalReply(desktop.app, replyId);
		relay.allowTraffic();
		await waitForFinalReply(phone, replyId);

		expect(await readMessageTexts(phone.database, CONVERSATION_ID)).toEqual(["Count", TOKENS.join("")]);
		expect(desktop.fakeRunner.chatRequests).toHaveLength(1);
	});

	it("resumes the stream with no gap or duplicate", async () => {
		const { desktop, relay, phone, replyId } = await startPausedReply();

		relay.blockTraffic();
		desktop.fakeRunner.configure({ pauseAfterTokenCount: 22 });
		await waitUntil(() => getDraft(desktop.app, replyId).text.endsWith("21;"));
		relay.allowTraffic();
		await waitUntil(() => getDraft(phone, replyId).text.endsWith("21;"));
		desktop.fakeRunner.configure({ pauseAfterTokenCount: 23 });

		await waitForAssertion(() =>
			expect(getDraft(phone, replyId)).toMatchObject({
				status: "streaming",
				text: `${FIRST_20_TOKENS}20;21;22;`,
			}),
		);
	});

	it("delivers a Stop that was pressed while disconnected", async () => {
		const { desktop, relay, phone } = await startPausedReply();

		relay.blockTraffic();
		phone.chat.stopReplies(CONVERSATION_ID);
		relay.allowTraffic();

		await waitForAssertion(() =>
			expect(desktop.fakeRunner.chatRequests).toMatchObject([{ isAborted: true }]),
		);
	});
});
