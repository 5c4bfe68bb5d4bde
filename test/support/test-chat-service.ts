import { createChatService } from "@amble/core/chat/chat-service";
import { createTestStorageServices, openTestDatabase } from "./test-database";
import { readMessages, readMessageTexts, storeTestConversation } from "./test-rows";

/** Returns a ChatService with a mock backend, and a stored conversation of `texts`. */
export async function createChat(texts = ["Q1", "A1", "Q2", "A2"], messageFields = {}) {
	const services = createTestStorageServices();
	const database = await openTestDatabase(services);
	const conversationId = await storeTestConversation(database, texts, messageFields);
	const startReply = jest.fn();
	const backend = {
		selectTarget: () => ({
			providerId: "desktopHost",
			model: "demo",
			maxContextTokenCount: 12_000,
			startReply,
		}),
		getPreparationModel: jest.fn(() => "demo"),
		prepareReply: jest.fn(),
		stopReply: jest.fn(),
	};
	return {
		services,
		database,
		backend,
		startReply,
		conversationId,
		chat: createChatService(database, backend),
		messageIds: (await readMessages(database, conversationId)).map(({ id }) => id),
		readTexts: () => readMessageTexts(database, conversationId),
		getContext: () => startReply.mock.lastCall[0].context,
	};
}
