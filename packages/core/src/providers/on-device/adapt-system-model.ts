import { ChatError, getChatErrorCode } from "../../chat/chat-error";
import { alternateRoles, type ContextMessage } from "../../chat/context";
import type { ChatRequest, ReplyChunk } from "../chat-provider";
import { ON_DEVICE_ERROR_CODES, type OnDeviceModel } from "./on-device-model";
import { streamSystemReply } from "./stream-system-reply";
import type { SystemModel } from "./system-model";

function dropOlderHalf(messages: ContextMessage[]): ContextMessage[] {
	return messages.slice(Math.floor(messages.length / 2));
}

/** The token estimate undercounts some scripts, so an overflow before any text is retried with less history. */
async function* streamWithOverflowRetry(
	systemModel: SystemModel,
	{ context, signal }: ChatRequest,
): AsyncGenerator<ReplyChunk> {
	let { messages } = context;
	let hasText = false;
	while (true) {
		try {
			const attemptContext = { system: context.system, messages: alternateRoles(messages) };
			for await (const text of streamSystemReply(systemModel, attemptContext, signal)) {
				hasText = true;
				yield { type: "text", text };
			}
			return;
		} catch (error) {
			if (getChatErrorCode(error) !== "context_too_long" || hasText || messages.length === 1) throw error;
			messages = dropOlderHalf(messages);
		}
	}
}

export function adaptSystemModel(systemModel: SystemModel): OnDeviceModel {
	return {
		getAvailability: () => systemModel.getAvailability(),
		downloadModel: () => systemModel.downloadModel(),
		async *streamReply(request) {
			const availability = await systemModel.getAvailability();
			if (availability !== "available") throw new ChatError(ON_DEVICE_ERROR_CODES[availability]);
			yield* streamWithOverflowRetry(systemModel, request);
		},
	};
}
