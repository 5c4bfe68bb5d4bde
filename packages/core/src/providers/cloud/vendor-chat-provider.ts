import { mapStorageError } from "../../chat/chat-error";
import type { Database } from "../../store/database";
import type { ChatProvider } from "../chat-provider";
import type { CloudVendor } from "../provider-ids";
import { readApiKey } from "./api-keys";
import type { CloudProvider } from "./cloud-provider";
import { recordVendorPrompt } from "./vendor-disclosure";

/** Reads the key from secure storage for each request, and records the prompt before it is sent. */
export function createVendorChatProvider(
	database: Database,
	vendor: CloudVendor,
	cloudProvider: CloudProvider,
): ChatProvider {
	return {
		async *streamReply(request) {
			const apiKey = await readApiKey(database, vendor);
			if (request.signal.aborted) return;
			await mapStorageError(recordVendorPrompt(database, vendor));
			yield* cloudProvider.streamReply(apiKey, request);
		},
	};
}
