import { deleteMessage } from "@amble/core/conversations/actions";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { useClient } from "../../hooks/use-client";
import { useCopyText } from "../../hooks/use-copy-text";
import { Dialog } from "../ui/dialog";
import { Menu, type MenuAnchor, type MenuItem } from "../ui/menu";
import { showStorageError, showToast } from "../ui/toast";
import type { MessageEdit } from "./use-composer-state";

interface OpenMenuAction extends MessageEdit {
	type: "openMenu";
	isEditable: boolean;
	anchor: MenuAnchor;
}

type MessageAction =
	| OpenMenuAction
	| ({ type: "edit" } & MessageEdit)
	| { type: "retry" | "delete"; messageId: string }
	| { type: "switchProvider" };

export type DispatchMessageAction = (action: MessageAction) => void;

interface MessageActionHandlers {
	onEdit(edit: MessageEdit): void;
	onRetry(messageId: string): void;
	onSwitchProvider(): void;
}

/** `dispatchAction` has a stable identity, so that a render of the screen renders no message row. */
export function useMessageActions(
	conversationId: string,
	{ onEdit, onRetry, onSwitchProvider }: MessageActionHandlers,
): { dispatchAction: DispatchMessageAction; overlays: ReactElement } {
	const { database } = useClient();
	const copyText = useCopyText();
	const [menu, setMenu] = useState({ isOpen: false, anchor: {}, items: [] as MenuItem[] });
	const [messageIdToDelete, setMessageIdToDelete] = useState<string>();

	function openMenu({ messageId, text, isEditable, anchor }: OpenMenuAction): void {
		const items: MenuItem[] = [
			{ label: "Copy", icon: Copy, onSelect: () => copyText(text, () => showToast("Copied")) },
			...(isEditable ? [{ label: "Edit", icon: Pencil, onSelect: () => onEdit({ messageId, text }) }] : []),
			{ label: "Retry", icon: RotateCw, onSelect: () => onRetry(messageId) },
			{ label: "Delete", icon: Trash, isDestructive: true, onSelect: () => setMessageIdToDelete(messageId) },
		];
		setMenu({ isOpen: true, anchor, items });
	}

	function confirmDeletion(): void {
		if (messageIdToDelete) deleteMessage(database, conversationId, messageIdToDelete).catch(showStorageError);
		setMessageIdToDelete(undefined);
	}

	const dispatchAction = useLatestCallback<DispatchMessageAction>((action) => {
		switch (action.type) {
			case "openMenu":
				return openMenu(action);
			case "edit":
				return onEdit(action);
			case "retry":
				return onRetry(action.messageId);
			case "delete":
				return setMessageIdToDelete(action.messageId);
			case "switchProvider":
				return onSwitchProvider();
		}
	});

	const overlays = (
		<>
			<Menu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />
			<Dialog
				isOpen={messageIdToDelete !== undefined}
				title="Delete message?"
				message="It will be deleted here and on any device you sync with. This can’t be undone."
				confirmLabel="Delete"
				isDestructive
				onConfirm={confirmDeletion}
				onCancel={() => setMessageIdToDelete(undefined)}
			/>
		</>
	);

	return { dispatchAction, overlays };
}
