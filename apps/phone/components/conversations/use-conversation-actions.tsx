import { deleteConversation, renameConversation, validateTitle } from "@amble/core/conversations/actions";
import { findRow } from "@amble/core/store/schema";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useCallback, useState } from "react";
import { useClient } from "../../hooks/use-client";
import { Dialog } from "../ui/dialog";
import { Menu, type MenuAnchor, type MenuItem } from "../ui/menu";
import { PromptDialog } from "../ui/prompt-dialog";
import { showStorageError } from "../ui/toast";
import { useShareConversation } from "./use-share-conversation";

type OverlayName = "menu" | "rename" | "delete";

export type OpenConversationOverlay = (
	name: OverlayName,
	conversationId: string,
	anchor?: MenuAnchor,
) => void;

interface ConversationActions {
	/** Has a stable identity. */
	openOverlay: OpenConversationOverlay;
	overlays: ReactElement;
}

/** The menu and dialogs that rename, share and delete a conversation. */
export function useConversationActions(onDeleted?: () => void): ConversationActions {
	const { database } = useClient();
	const shareConversation = useShareConversation();
	const [overlayName, setOverlayName] = useState<OverlayName>();
	const [{ conversationId, title, anchor }, setTarget] = useState({
		conversationId: "",
		title: "",
		anchor: {},
	});
	const closeOverlay = (): void => setOverlayName(undefined);

	const openOverlay = useCallback<OpenConversationOverlay>(
		(name, targetId, targetAnchor = {}) => {
			const summary = findRow(database.store, "conversations", targetId);
			setTarget({ conversationId: targetId, title: summary?.title ?? "", anchor: targetAnchor });
			setOverlayName(name);
		},
		[database],
	);

	async function saveTitle(input: string): Promise<void> {
		// Saving an unchanged automatic title would stop it from following the first message.
		if (input !== title) await renameConversation(database, conversationId, input);
	}

	function confirmDeletion(): void {
		closeOverlay();
		deleteConversation(database, conversationId).then(onDeleted, showStorageError);
	}

	const renameItem: MenuItem = { label: "Rename", icon: Pencil, onSelect: () => setOverlayName("rename") };
	const storedConversationItems: MenuItem[] = [
		renameItem,
		{ label: "Share as Markdown", icon: Share, onSelect: () => shareConversation(conversationId) },
		{ label: "Delete", icon: Trash, isDestructive: true, onSelect: () => setOverlayName("delete") },
	];
	const isStored = title !== "";

	const overlays = (
		<>
			<Menu
				isOpen={overlayName === "menu"}
				anchor={anchor}
				title={title}
				items={isStored ? storedConversationItems : [renameItem]}
				onClose={closeOverlay}
			/>
			<PromptDialog
				isOpen={overlayName === "rename"}
				title="Rename conversation"
				label="Title"
				initialValue={title}
				confirmLabel="Save"
				validate={validateTitle}
				onSave={saveTitle}
				onClose={closeOverlay}
			/>
			<Dialog
				isOpen={overlayName === "delete"}
				title="Delete conversation?"
				message={`“${title}” will be deleted here and on any device you sync with. This can’t be undone.`}
				confirmLabel="Delete"
				isDestructive
				onConfirm={confirmDeletion}
				onCancel={closeOverlay}
			/>
		</>
	);

	return { openOverlay, overlays };
}
