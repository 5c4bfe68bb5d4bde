import { type Conversation, isMessage, type Message, type Row } from "../store/entities";

const STATUS_RANKS: Record<Message["status"], number> = { pending: 0, error: 1, stopped: 2, done: 3 };
const TOMBSTONE_RANK = 4;

function getMessageRank(message: Message): number {
	return message.deleted ? TOMBSTONE_RANK : STATUS_RANKS[message.status];
}

/** A message only moves up in rank. Of two stopped or failed copies, the one with more text wins. */
function compareMessageCopies(left: Message, right: Message): number {
	return getMessageRank(left) - getMessageRank(right) || left.text.length - right.text.length;
}

function compareConversationCopies(left: Conversation, right: Conversation): number {
	return left.version - right.version || Date.parse(left.updatedAt) - Date.parse(right.updatedAt);
}

function compareRowCopies(left: Row, right: Row): number {
	if (isMessage(left) && isMessage(right)) return compareMessageCopies(left, right);
	if (!isMessage(left) && !isMessage(right)) return compareConversationCopies(left, right);
	throw new TypeError(`Row id ${left.id} identifies both a message and a conversation`);
}

function serializeCanonically(row: Row): string {
	return JSON.stringify(row, Object.keys(row).sort());
}

/**
 * Decides between two copies of one row, for local and received changes alike. The order is total, so every
 * device keeps the same copy in whichever order the copies arrive.
 */
export function shouldReplaceRow(storedRow: Row, incomingRow: Row): boolean {
	const order = compareRowCopies(incomingRow, storedRow);
	return order === 0 ? serializeCanonically(incomingRow) > serializeCanonically(storedRow) : order > 0;
}
