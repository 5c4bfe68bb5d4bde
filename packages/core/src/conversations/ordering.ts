import type { Message } from "../store/entities";

/** A later time has a six-digit year, which is invalid on the wire. */
const MAX_TIMESTAMP_MS = Date.parse("9999-12-31T23:59:59.999Z");

function compareStrings(left: string, right: string): number {
	if (left === right) return 0;
	return left < right ? -1 : 1;
}

/** A reply has its question's `createdAt`, so this order keeps it directly after that question. */
export function compareMessages(left: Message, right: Message): number {
	return (
		compareStrings(left.createdAt, right.createdAt) ||
		compareStrings(left.replyToId ?? left.id, right.replyToId ?? right.id) ||
		Number(left.replyToId !== undefined) - Number(right.replyToId !== undefined) ||
		compareStrings(left.id, right.id)
	);
}

/** Returns the index of `message` in `sortedMessages`, or the index at which to insert it. */
export function findSortedIndex(sortedMessages: readonly Message[], message: Message): number {
	let lowIndex = 0;
	let highIndex = sortedMessages.length;
	while (lowIndex < highIndex) {
		const middleIndex = Math.floor((lowIndex + highIndex) / 2);
		const middleMessage = sortedMessages[middleIndex];
		if (middleMessage && compareMessages(middleMessage, message) < 0) lowIndex = middleIndex + 1;
		else highIndex = middleIndex;
	}
	return lowIndex;
}

/** Returns a timestamp after the last message's, so that clock skew cannot reorder a conversation. */
export function getNextTimestamp(sortedMessages: readonly Message[], nowMs: number): string {
	const lastMessage = sortedMessages.at(-1);
	const earliestMs = lastMessage ? Date.parse(lastMessage.createdAt) + 1 : nowMs;
	return new Date(Math.min(Math.max(nowMs, earliestMs), MAX_TIMESTAMP_MS)).toISOString();
}
