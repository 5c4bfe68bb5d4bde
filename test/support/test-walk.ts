import { ChatError, type ChatErrorCode } from "@amble/core/chat/chat-error";
import { createChatService } from "@amble/core/chat/chat-service";
import { describeChatError } from "@amble/core/chat/error-descriptions";
import { createReplyGenerator } from "@amble/core/chat/reply-generator";
import type { Preparation } from "@amble/core/connection/events";
import type { ChatRequest, ReplyChunk } from "@amble/core/providers/chat-provider";
import type { Settings } from "@amble/core/store/schema";
import { waitForTimeout } from "@amble/core/utilities/promises";
import { startWalkSession } from "@amble/core/voice/walk-session";
import { createFakeVoiceServices } from "../../dev/voice/fake-voice-services";
import { openTestDatabase } from "./test-database";

/** A string is a text chunk, a number is a delay in milliseconds, and an error ends the stream. */
type ReplyStep = string | number | ReplyChunk | ChatError;

/** Starts a walk over the real chat service and a scripted model. Requires Jest's fake timers. */
export async function startTestWalk(settings: Partial<Settings> = {}) {
	const database = await openTestDatabase();
	await database.saveSettings(settings);
	const conversationId = database.createId();
	const voice = createFakeVoiceServices();
	const replyGenerator = createReplyGenerator(database);
	const requests: ChatRequest[] = [];
	const preparations: Preparation[] = [];
	const replies: ReplyStep[][] = [];
	const refusals: ChatErrorCode[] = [];

	async function* streamReply(request: ChatRequest): AsyncIterable<ReplyChunk> {
		requests.push(request);
		for (const step of replies.shift() ?? ["Sure."]) {
			if (step instanceof ChatError) throw step;
			if (typeof step === "number") await waitForTimeout(step);
			else yield typeof step === "string" ? { type: "text", text: step } : step;
		}
	}

	const chat = createChatService(database, {
		selectTarget() {
			const refusal = refusals.shift();
			if (refusal) throw new ChatError(refusal);
			return {
				providerId: "desktopHost",
				model: "test-model",
				maxContextTokenCount: 12_000,
				startReply: ({ reply, context }) => replyGenerator.startReply(reply, context, { streamReply }),
			};
		},
		stopReply: replyGenerator.stopReply,
		getPreparationModel: () => "test-model",
		prepareReply: (preparation) => preparations.push(preparation),
	});
	const session = startWalkSession({
		conversationId,
		store: database.store,
		chat,
		recognizer: voice.speechRecognizer,
		synthesizer: voice.speechSynthesizer,
		audio: voice.walkAudio,
		describeError: describeChatError,
	});
	await jest.advanceTimersByTimeAsync(0);

	return {
		...voice,
		session,
		requests,
		preparations,
		refuseNextRequest: (code: ChatErrorCode) => refusals.push(code),
		getState: session.state.getValue,
		/** Says `question` and waits until just after the default silence window. */
		async askQuestion(question: string, reply: ReplyStep[] = ["Sure."]) {
			replies.push(reply);
			voice.controls.sayPhrase(question);
			await jest.advanceTimersByTimeAsync(1_210);
		},
		async listMessages() {
			const { messages } = await database.history.loadConversation(conversationId);
			return messages.map(({ role, text, status }) => `${role} (${status}): ${text}`);
		},
	};
}
