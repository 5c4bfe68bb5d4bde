import { flushPromises } from "../../../../test/support/flush-promises";
import { createChat } from "../../../../test/support/test-chat-service";

describe("prepareReply", () => {
	const longHistory = Array.from({ length: 40 }, (_, index) => `Message ${index}`);

	it("prefills the messages that precede the next question, after the window has moved", async () => {
		const { chat, backend, conversationId, getContext } = await createChat(longHistory);

		chat.prepareReply(conversationId);
		await chat.sendMessage(conversationId, "Next");

		expect(backend.prepareReply.mock.calls[0][0].context.messages.slice(0, -1)).toEqual(
			getContext().messages.slice(0, -1),
		);
	});

	it("generates from the same context as the request with the expected text", async () => {
		const { chat, backend, conversationId, getContext } = await createChat(longHistory);

		chat.prepareReply(conversationId, { isSpoken: true, expectedText: "Next" });
		await chat.sendMessage(conversationId, "Next", { isSpoken: true });

		expect(backend.prepareReply).toHaveBeenCalledWith({
			type: "generate",
			model: "demo",
			context: getContext(),
		});
	});

	it("prepares nothing for a provider other than the desktop", async () => {
		const { chat, backend, conversationId } = await createChat();
		backend.getPreparationModel.mockReturnValue(undefined);

		chat.prepareReply(conversationId, { expectedText: "Next" });
		await flushPromises();

		expect(backend.prepareReply).not.toHaveBeenCalled();
	});
});
