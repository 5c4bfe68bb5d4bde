import type { Preparation, ReplyRequest } from "../connection/events";
import type { ProviderId } from "../providers/provider-ids";
import type { Message } from "../store/entities";

export interface ReplyTarget {
	providerId: ProviderId;
	model: string;
	maxContextTokenCount: number;
	/** Called once the rows of `request` are stored. A failure becomes the reply's status. */
	startReply(request: ReplyRequest): void;
}

/** The part of chat that differs between the phone and the desktop: who writes the reply. */
export interface ChatBackend {
	/** Throws a ChatError if no request may be sent now. */
	selectTarget(conversationId: string, earlierMessages: readonly Message[]): ReplyTarget;
	stopReply(replyId: string): void;
	/** Returns the model of the desktop's runner, or undefined while any other provider would answer. */
	getPreparationModel(): string | undefined;
	prepareReply(preparation: Preparation): void;
}
