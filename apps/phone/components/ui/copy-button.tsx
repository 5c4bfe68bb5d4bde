import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { type ReactElement, useEffect, useState } from "react";
import { useCopyText } from "../../hooks/use-copy-text";
import { IconButton } from "./icon-button";

const CONFIRMATION_DURATION_MS = 2_000;

/** Shows a check mark for a moment after it has copied `text`. */
export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
	const copyText = useCopyText();
	const [isCopied, setIsCopied] = useState(false);

	useEffect(() => {
		if (!isCopied) return;
		const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
		return () => clearTimeout(timer);
	}, [isCopied]);

	return (
		<IconButton
			icon={isCopied ? Check : Copy}
			label={isCopied ? "Copied" : label}
			variant="ghost"
			iconSize={16}
			color={isCopied ? "success" : "mutedText"}
			onPress={() => copyText(text, () => setIsCopied(true))}
		/>
	);
}
