import { describeChatError } from "@amble/core/chat/error-descriptions";
import { showToast } from "../ui/toast";

export function showStorageError(): void {
	const { title, detail } = describeChatError("storage_failed");
	showToast(`${title}. ${detail}`, "error");
}
