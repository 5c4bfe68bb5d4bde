import { createMarkdownFile } from "@amble/core/conversations/markdown-file";
import { useCallback } from "react";
import { useClient } from "../../hooks/use-client";
import { useServices } from "../../hooks/use-services";
import { showToast } from "../ui/toast";

/** Returns a function that shares a conversation as a Markdown file. It reports a failure with a toast. */
export function useShareConversation(): (conversationId: string) => void {
	const { database } = useClient();
	const { privacy } = useServices();
	return useCallback(
		(conversationId) => {
			createMarkdownFile(database, conversationId)
				.then(privacy.shareFile)
				.catch(() =>
					showToast("Couldn’t share this conversation. Free up some space and try again.", "error"),
				);
		},
		[database, privacy],
	);
}
