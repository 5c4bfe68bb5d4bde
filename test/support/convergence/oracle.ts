import { isMessage, type Message, type Row } from "@amble/core/store/entities";

/** States what a later copy of a row must preserve. It does not call the merge rules. */
function isPreservedBy(writtenRow: Row, copy: Row): boolean {
	if (copy.id !== writtenRow.id) return false;
	if (!isMessage(writtenRow)) return !isMessage(copy) && copy.version >= writtenRow.version;
	if (!isMessage(copy) || writtenRow.deleted || copy.deleted) return copy.deleted;
	if (writtenRow.status === "done") return copy.status === "done" && copy.text === writtenRow.text;
	return writtenRow.status === "pending" || copy.status !== "pending";
}

function isPreservedIn(writtenRow: Row, rows: Row[]): boolean {
	return rows.some((row) => isPreservedBy(writtenRow, row));
}

/** Records what the users did, and lists how a final state contradicts it. */
export class Oracle {
	private writtenRows: Row[] = [];
	private readonly deletedMessageIds = new Set<string>();
	private readonly earlierIdsByQuestionId = new Map<string, string[]>();

	recordWrite(row: Row): void {
		this.writtenRows.push(row);
	}

	recordDeletionRequest(messages: readonly Message[]): void {
		for (const { id } of messages) this.deletedMessageIds.add(id);
	}

	recordQuestion(questionId: string, earlierMessages: readonly Message[]): void {
		this.earlierIdsByQuestionId.set(
			questionId,
			earlierMessages.map(({ id }) => id),
		);
	}

	/** Forgets each write whose only copy a restore has overwritten. */
	recordRestore(overwrittenRows: Row[], remainingRows: Row[]): void {
		this.writtenRows = this.writtenRows.filter(
			(row) => !isPreservedIn(row, overwrittenRows) || isPreservedIn(row, remainingRows),
		);
	}

	listLostWrites(rows: Row[]): Row[] {
		return this.writtenRows.filter((row) => !isPreservedIn(row, rows));
	}

	listUnrequestedDeletions(rows: Row[]): Row[] {
		return rows.filter((row) => isMessage(row) && row.deleted && !this.deletedMessageIds.has(row.id));
	}

	/** A question follows every message that its author saw, and a reply directly follows its question. */
	listMisorderedMessages(messages: readonly Message[]): Message[] {
		const ids = messages.map(({ id }) => id);
		return messages.filter(({ id, replyToId }, index) => {
			if (replyToId === undefined) {
				return this.earlierIdsByQuestionId.get(id)?.some((earlierId) => ids.indexOf(earlierId) > index);
			}
			const previousMessage = messages[index - 1];
			return ids.includes(replyToId) && (previousMessage?.replyToId ?? previousMessage?.id) !== replyToId;
		});
	}
}
