import type { ChatService } from "../chat/chat-service";
import type { SpeechQueue } from "./speech-queue";
import { type RequestTurn, type SpokenReply, startSpokenReply } from "./spoken-reply";

/** Makes each spoken turn an ordinary message of the conversation, and speaks its reply. */
export interface WalkTurns {
	sendQuestion(question: string): void;
	/** Replaces the last question and its reply. */
	replaceQuestion(question: string): void;
	retryQuestion(): void;
	/** Stops the speech, and lets the reply finish in the conversation. */
	muteReply(): void;
	/** Stops the speech and the stream. */
	stopReply(): void;
}

export function createWalkTurns(
	chat: ChatService,
	conversationId: string,
	speechQueue: SpeechQueue,
	onReplyEnd: (errorCode: string | undefined) => void,
): WalkTurns {
	let lastTurn: (SpokenReply & { requestTurn: RequestTurn }) | undefined;

	function startTurn(requestTurn: RequestTurn): void {
		chat.stopReplies(conversationId);
		const expectsUntaggedReasoning = lastTurn?.hadUntaggedReasoning() ?? false;
		const reply = startSpokenReply(requestTurn, speechQueue, expectsUntaggedReasoning, onReplyEnd);
		lastTurn = { ...reply, requestTurn };
	}

	return {
		sendQuestion(question) {
			startTurn((options) => chat.sendMessage(conversationId, question, options));
		},
		replaceQuestion(question) {
			const storedTurn = lastTurn?.storedTurn;
			startTurn(async (options) => {
				const turn = await storedTurn;
				if (!turn) return chat.sendMessage(conversationId, question, options);
				return chat.editMessage(conversationId, turn.questionId, question, options);
			});
		},
		retryQuestion() {
			if (!lastTurn) return;
			const { storedTurn, requestTurn } = lastTurn;
			startTurn(async (options) => {
				const turn = await storedTurn;
				return turn ? chat.retryMessage(conversationId, turn.questionId, options) : requestTurn(options);
			});
		},
		muteReply: () => lastTurn?.muteReply(),
		stopReply() {
			lastTurn?.muteReply();
			// The stream starts only once the question is stored.
			void lastTurn?.storedTurn.then(() => chat.stopReplies(conversationId));
		},
	};
}
