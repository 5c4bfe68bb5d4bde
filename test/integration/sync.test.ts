import { deleteConversation, renameConversation } from "@amble/core/conversations/actions";
import { selectProvider } from "@amble/core/providers/provider-settings";
import { readMessageTexts, storeTestConversation } from "../support/test-rows";
import { waitUntil } from "../support/wait-until";
import {
	CONVERSATION_ID,
	completeTurn,
	startDesktop,
	startPairedPhone,
	startPhone,
	waitForAssertion,
	waitForConnectionStatus,
	waitForFinalReply,
} from "./support/fixtures";

function waitForTexts({ database }, expectedTexts, conversationId = CONVERSATION_ID) {
	return waitForAssertion(async () =>
		expect(await readMessageTexts(database, conversationId)).toEqual(expectedTexts),
	);
}

describe("two phones", () => {
	async function startPhonesWithConversation() {
		const desktop = await startDesktop();
		const firstPhone = await startPairedPhone(desktop);
		const secondPhone = await startPairedPhone(desktop);
		const reply = await completeTurn(firstPhone);
		await waitForFinalReply(secondPhone, reply.id);
		return { desktop, firstPhone, secondPhone, reply };
	}

	it("share a rename", async () => {
		const { firstPhone, secondPhone } = await startPhonesWithConversation();

		await renameConversation(firstPhone.database, CONVERSATION_ID, "Lisbon");

		await waitForAssertion(() =>
			expect(secondPhone.database.store.getCell("conversations", CONVERSATION_ID, "title")).toBe("Lisbon"),
		);
	});

	it("share a deletion", async () => {
		const { firstPhone, secondPhone } = await startPhonesWithConversation();

		await deleteConversation(firstPhone.database, CONVERSATION_ID);

		await waitForAssertion(() => expect(secondPhone.database.store.getRowIds("conversations")).toEqual([]));
	});

	it("share a retry", async () => {
		const { desktop, firstPhone, secondPhone, reply } = await startPhonesWithConversation();
		desktop.fakeRunner.configure({ reply: "Another answer." });

		await firstPhone.chat.retryMessage(CONVERSATION_ID, reply.id);

		await waitForTexts(secondPhone, ["Hello", "Another answer."]);
	});
});

describe("a phone that uses another provider", () => {
	async function startPhoneWithQueuedMessages() {
		const desktop = await startDesktop();
		const phone = await startPairedPhone(desktop);
		selectProvider(phone.database.store, "onDevice");
		await waitForConnectionStatus(phone, "connected");
		phone.device.onDeviceModel.queueReply({ text: "Answer 1" });
		phone.device.onDeviceModel.queueReply({ text: "Answer 2" });
		await completeTurn(phone, "Question 1");
		await completeTurn(phone, "Question 2");
		return { desktop, phone };
	}

	it("sends nothing to the host", async () => {
		const { desktop, phone } = await startPhoneWithQueuedMessages();

		await phone.hostConnection.checkConnection();

		expect(await readMessageTexts(desktop.app.database, CONVERSATION_ID)).toEqual([]);
	});

	it("sends no preparation to the host", async () => {
		const { phone } = await startPhoneWithQueuedMessages();
		const sendEvent = jest.spyOn(phone.hostConnection.state.getValue().channel, "sendEvent");

		phone.chat.prepareReply(CONVERSATION_ID, { expectedText: "Question 3" });
		phone.chat.cancelPreparation();
		await completeTurn(phone, "Question 3");

		expect(sendEvent).not.toHaveBeenCalledWith("chat:prepare", expect.anything());
	});

	it("receives neither tokens nor rows from the host", async () => {
		const { desktop, phone } = await startPhoneWithQueuedMessages();
		const listener = jest.fn();
		const { channel } = phone.hostConnection.state.getValue();
		for (const eventName of ["chat:token", "chat:done", "sync:pull", "sync:event"])
			channel.onEvent(eventName, listener);

		await completeTurn(desktop.app);
		await phone.hostConnection.checkConnection();

		expect(listener).not.toHaveBeenCalled();
	});

	it("delivers its messages in order once the host is selected", async () => {
		const { desktop, phone } = await startPhoneWithQueuedMessages();

		selectProvider(phone.database.store, "desktopHost");

		await waitForTexts(desktop.app, ["Question 1", "Answer 1", "Question 2", "Answer 2"]);
	});
});

describe("history", () => {
	it("reaches a new phone although it exceeds the 1 MB payload limit", async () => {
		const desktop = await startDesktop();
		const texts = Array.from({ length: 200 }, (_, index) => `${index} ${"x".repeat(6_000)}`);
		const conversationId = await storeTestConversation(desktop.app.database, texts);

		const phone = await startPairedPhone(desktop);
		await waitUntil(() => phone.syncStatus.getValue().status === "inSync");

		expect(await readMessageTexts(phone.database, conversationId)).toEqual(texts);
	});

	it("continues after both apps restart", async () => {
		const desktop = await startDesktop({ reply: "Noted." });
		const phone = await startPairedPhone(desktop);
		await completeTurn(phone, "Before");
		await phone.close();
		await desktop.restart();

		const restartedPhone = await startPhone(phone.storage);
		await completeTurn(restartedPhone, "After");

		await waitForTexts(restartedPhone, ["Before", "Noted.", "After", "Noted."]);
		await waitForTexts(desktop.app, ["Before", "Noted.", "After", "Noted."]);
	});

	it("loses its tombstones when the desktop starts 30 days later", async () => {
		const desktop = await startDesktop();
		const reply = await completeTurn(desktop.app);
		await deleteConversation(desktop.app.database, CONVERSATION_ID);

		desktop.storage.getNowMs = () => Date.now() + 30 * 86_400_000;
		await desktop.restart();

		expect((await desktop.app.database.history.loadConversation(CONVERSATION_ID)).hasRow(reply.id)).toBe(
			false,
		);
	});
});
