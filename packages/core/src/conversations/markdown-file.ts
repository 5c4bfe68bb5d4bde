import { getProviderName } from "../providers/provider-ids";
import { UNTITLED_CONVERSATION_TITLE } from "../store/conversation-summary";
import type { Database } from "../store/database";
import type { Message } from "../store/entities";
import { findRow } from "../store/schema";
import { collapseWhitespace } from "../utilities/text";
import type { OutputFile } from "./files";

const DAMAGED_PAGE_NOTE = "_Some messages of this conversation could not be read and are missing here._";
const CODE_FENCE_PATTERN = /^ {0,3}(`{3,}(?!.*`)|~{3,})(.*)$/gm;

function escapeMarkdown(text: string): string {
	return collapseWhitespace(text).replace(/[\\`*_[\]<>#&~]/g, "\\$&");
}

function getSpeakerLabel({ role, providerId, model }: Message): string {
	if (role !== "assistant") return role === "user" ? "You" : "System";
	return ["Amble", getProviderName(providerId), model].filter(Boolean).join(" · ");
}

/** A stopped reply can end inside a code fence, which would otherwise include every later message. */
function closeCodeFence(text: string): string {
	let openFence: string | undefined;
	for (const [, fence = "", infoString = ""] of text.matchAll(CODE_FENCE_PATTERN)) {
		if (openFence === undefined) openFence = fence;
		else if (fence.startsWith(openFence) && infoString.trim() === "") openFence = undefined;
	}
	return openFence === undefined ? text : `${text}\n${openFence}`;
}

/** The prefix avoids an empty name and the device names that Windows reserves. */
function getFileName(title: string): string {
	const words = title.toLowerCase().match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
	return `${["amble", ...words].join("-")}.md`;
}

export async function createMarkdownFile(database: Database, conversationId: string): Promise<OutputFile> {
	const { messages, hasDamagedPage } = await database.history.scanConversation(conversationId);
	const title =
		findRow(database.store, "conversations", conversationId)?.title ?? UNTITLED_CONVERSATION_TITLE;
	const sections = [
		`# ${escapeMarkdown(title)}`,
		...(hasDamagedPage ? [DAMAGED_PAGE_NOTE] : []),
		...messages
			.filter((message) => message.text.trim() !== "")
			.map(
				(message) =>
					`## ${escapeMarkdown(getSpeakerLabel(message))}\n\n${closeCodeFence(message.text.trimEnd())}`,
			),
	];
	return {
		name: getFileName(title),
		mimeType: "text/markdown",
		chunks: [new TextEncoder().encode(`${sections.join("\n\n")}\n`)],
	};
}
