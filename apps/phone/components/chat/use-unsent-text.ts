import { readUnsentText, saveUnsentText } from "@amble/core/conversations/unsent-text";
import { toCellText } from "@amble/core/store/schema";
import { useEffect, useState } from "react";
import { useDebouncedCallback } from "use-debounce";
import { useClient } from "../../hooks/use-client";
import { useServices } from "../../hooks/use-services";

const SAVE_DEBOUNCE_MS = 400;
const SAVE_MAX_WAIT_MS = 3_000;

/** State for the composer's text, stored while typing, on leaving, and on a move to the background. */
export function useUnsentText(conversationId: string): [text: string, setText: (text: string) => void] {
	const { database } = useClient();
	const { foregroundMonitor } = useServices();
	const [text, setText] = useState<string>();
	const saveText = useDebouncedCallback(
		// The text stays on screen after a failed write, and sending reports the failure.
		(nextText: string) => saveUnsentText(database, conversationId, nextText).catch(() => undefined),
		SAVE_DEBOUNCE_MS,
		{ maxWait: SAVE_MAX_WAIT_MS },
	);

	useEffect(() => {
		readUnsentText(database, conversationId).then(
			(storedText) => setText((typedText) => typedText ?? storedText),
			() => undefined,
		);
		const unsubscribe = foregroundMonitor.subscribe(() => saveText.flush());
		return () => {
			unsubscribe();
			saveText.flush();
		};
	}, [database, conversationId, foregroundMonitor, saveText]);

	// Walk & Talk, which opens above the chat, appends the words that it could not send.
	useEffect(() => {
		const { store } = database;
		const listenerId = store.addCellListener("unsentTexts", conversationId, "text", () => {
			const savedText = store.getCell("unsentTexts", conversationId, "text");
			setText((typedText = "") => (toCellText(typedText) === savedText ? typedText : savedText));
		});
		return () => void store.delListener(listenerId);
	}, [database, conversationId]);

	function changeText(nextText: string): void {
		setText(nextText);
		saveText(nextText);
		// Otherwise a sent message would return to the composer if the app ended now.
		if (nextText === "") saveText.flush();
	}

	return [text ?? "", changeText];
}
