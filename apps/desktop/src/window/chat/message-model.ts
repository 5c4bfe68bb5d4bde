import { type DisplayedMessage, getDisplayedMessage } from "@amble/core/chat/drafts";
import type { ErrorDescription } from "@amble/core/chat/error-descriptions";
import type { MessageListItem } from "@amble/core/conversations/conversation-view";
import { getProviderName, RUNNER_NAMES } from "@amble/core/providers/provider-ids";
import { type AppStore, findRow } from "@amble/core/store/schema";
import { isEqual } from "es-toolkit/predicate";
import type { Model } from "slint-ui";
import { ListModel } from "../list-model";
import { type BlockModel, createBlockModel } from "../markdown/block-model";
import { describeDesktopError, getMessageCaption, getMessageErrorCode } from "./message-description";

/** Far more than a window can show, so that a visible row is never evicted. */
const MAX_CACHED_ROW_COUNT = 200;

/** The `MessageItem` struct of ui/screens/chat/state.slint, without its blocks. */
interface MessageFields {
	id: string;
	is_user: boolean;
	is_streaming: boolean;
	text: string;
	divider: string;
	caption: string;
	error: ErrorDescription;
	error_code: string;
}

interface CachedRow {
	fields: MessageFields;
	blocks: BlockModel;
}

export interface MessageModel {
	rows: Model<MessageFields & { blocks: BlockModel["rows"] }>;
	setItems(items: readonly MessageListItem[]): void;
	/** Shows a change to the message's row in the `messages` or `drafts` table. */
	refreshMessage(messageId: string): void;
}

export function createMessageModel(store: AppStore): MessageModel {
	/** In order of last use. */
	const cachedRows = new Map<string, CachedRow>();
	let switchedProviderIds = new Map<string, string | undefined>();

	function createFields(messageId: string, message: DisplayedMessage): MessageFields {
		const switchedProviderId = switchedProviderIds.get(messageId);
		const errorCode = getMessageErrorCode(message);
		return {
			id: messageId,
			is_user: message.role === "user",
			is_streaming: message.status === "streaming",
			// No field changes during a stream, so a token redraws only the last block.
			text: message.status === "streaming" ? "" : message.text,
			divider: switchedProviderId ? `Switched to ${getProviderName(switchedProviderId)}` : "",
			caption: getMessageCaption(message),
			error: describeDesktopError(errorCode, RUNNER_NAMES[store.getValue("runner")], message.providerId),
			error_code: errorCode,
		};
	}

	function updateCachedRow(messageId: string): CachedRow | undefined {
		const storedMessage = findRow(store, "messages", messageId);
		if (!storedMessage) return cachedRows.get(messageId);
		const message = getDisplayedMessage(storedMessage, findRow(store, "drafts", messageId));
		const blocks = cachedRows.get(messageId)?.blocks ?? createBlockModel();
		if (message.role !== "user") blocks.setText(message.text, message.status === "streaming");
		const cachedRow = { fields: createFields(messageId, message), blocks };
		cachedRows.delete(messageId);
		cachedRows.set(messageId, cachedRow);
		const [oldestMessageId = ""] = cachedRows.keys();
		if (cachedRows.size > MAX_CACHED_ROW_COUNT) cachedRows.delete(oldestMessageId);
		return cachedRow;
	}

	const rows = new ListModel((messageId: string) => {
		const cachedRow = updateCachedRow(messageId);
		return cachedRow && { ...cachedRow.fields, blocks: cachedRow.blocks.rows };
	});

	function refreshMessage(messageId: string): void {
		const previousFields = cachedRows.get(messageId)?.fields;
		if (previousFields && !isEqual(previousFields, updateCachedRow(messageId)?.fields))
			rows.refreshItem(messageId);
	}

	return {
		rows,
		refreshMessage,
		setItems(items) {
			const previousProviderIds = switchedProviderIds;
			switchedProviderIds = new Map(items.map((item) => [item.messageId, item.switchedToProviderId]));
			if (items.length === 0) cachedRows.clear();
			rows.setItems(items.map(({ messageId }) => messageId));
			for (const [messageId, providerId] of switchedProviderIds) {
				if (providerId !== previousProviderIds.get(messageId)) refreshMessage(messageId);
			}
		},
	};
}
