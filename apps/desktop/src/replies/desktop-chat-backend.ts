import type { ChatBackend } from "@amble/core/chat/chat-backend";
import { MAX_CONTEXT_TOKEN_COUNT } from "@amble/core/chat/context";
import { setDraft } from "@amble/core/chat/drafts";
import type { Database } from "@amble/core/store/database";
import type { RunnerService } from "../runners/runner-service";
import type { ReplyService } from "./reply-service";

/** Routes the window's requests to the local runner's default model. */
export function createDesktopChatBackend(
	{ store, deviceId }: Database,
	runner: RunnerService,
	replies: ReplyService,
): ChatBackend {
	return {
		selectTarget: () => ({
			providerId: "desktopHost",
			model: runner.state.getValue().defaultModel,
			maxContextTokenCount: MAX_CONTEXT_TOKEN_COUNT,
			startReply(request) {
				replies.requestReply(request, "local").catch(() => setDraft(store, request.reply, "unsaved"));
			},
		}),
		stopReply: replies.stopReply,
		getPreparationModel: () => runner.state.getValue().defaultModel,
		prepareReply: (preparation) => replies.prepareReply(deviceId, preparation),
	};
}
