import type { ChatService } from "../chat/chat-service";
import type { SpeechQueue } from "./speech-queue";
import { type RequestTurn, type SpokenReply, startSpokenReply } from "./spoken-reply";
import type { UnsentSpeech } from "./unsent-speech";

interface WalkTurnsOptions {
	chat: ChatService;
	conversationId: string;
	speechQueue: SpeechQueue;
	/** Holds each refused question until a later request stores it. */
	unsentSpeech: UnsentSpeech;
	onReplyEnd(errorCode: string | undefined): void;
}

/** Makes each spoken turn an ordinary message of the conversation, and speaks its reply. */
export interface WalkTurns {
	/** Empty before the first turn. */
	getLastQuestion(): string;
	sendQuestion(question: string): void;
	/** Replaces the last question and its reply. */
	replaceQuestion(question: string): void;
	retryQuestion(): void;
	/** Stops the speech, and lets the reply finish in the conversation. */
	muteReply(): void;
	/** Stops the speech and the stream. */
	stopReply(): void;
}

export function createWalkTurns(options: WalkTurnsOptions): WalkTurns {
	const { chat, conversationId, speechQueue, unsentSpeech } = options;
	let lastQuestion = "";
	let lastTurn: (SpokenReply & { requestTurn: RequestTurn }) | undefined;

	function startTurn(question: string, requestTurn: RequestTurn): void {
		chat.stopReplies(conversationId);
		const expectsUntaggedReasoning = lastTurn?.hadUntaggedReasoning() ?? false;
		const reply = startSpokenReply(requestTurn, speechQueue, expectsUntaggedReasoning, options.onReplyEnd);
		lastQuestion = question;
		lastTurn = { ...reply, requestTurn };
		void reply.storedTurn.then((turn) => {
			if (turn) unsentSpeech.removeUtterance(question);
			else unsentSpeech.addUtterance(question);
		});
	}

	return {
		getLastQuestion: () => lastQuestion,
		sendQuestion(question) {
			startTurn(question, (turnOptions) => chat.sendMessage(conversationId, question, turnOptions));
		},
		replaceQuestion(question) {
			const storedTurn = lastTurn?.storedTurn;
			const replacedQuestion = lastQuestion;
			startTurn(question, async (turnOptions) => {
				const turn = await storedTurn;
				if (turn) return chat.editMessage(conversationId, turn.questionId, question, turnOptions);
				unsentSpeech.removeUtterance(replacedQuestion);
				return chat.sendMessage(conversationId, question, turnOptions);
			});
		},
		retryQuestion() {
			if (!lastTurn) return;
			const { storedTurn, requestTurn } = lastTurn;
			startTurn(lastQuestion, async (turnOptions) => {
				const turn = await storedTurn;
				return turn
					? chat.retryMessage(conversationId, turn.questionId, turnOptions)
					: requestTurn(turnOptions);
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
