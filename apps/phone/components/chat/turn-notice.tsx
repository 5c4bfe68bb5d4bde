import type { ChatErrorCode } from "@amble/core/chat/chat-error";
import { describeChatError } from "@amble/core/chat/error-descriptions";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSendBlocker } from "../../hooks/use-provider-status";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

/** These refusals describe a state, so the notice follows that state and not the last request. */
const BLOCKER_CODES: ChatErrorCode[] = ["no_provider", "offline_no_provider", "offline_switch_required"];

interface TurnNoticeProps {
	refusalCode: ChatErrorCode | undefined;
	onSwitchProvider: () => void;
	onDismiss: () => void;
}

/** Explains why sending is blocked while offline, or why the last request was refused. */
export function TurnNotice({
	refusalCode,
	onSwitchProvider,
	onDismiss,
}: TurnNoticeProps): ReactElement | null {
	const blocker = useSendBlocker();
	// Above the keyboard of a small phone, only the title fits beside the composer.
	const isCompact = useKeyboardState((keyboard) => keyboard.isVisible);

	if (refusalCode && !BLOCKER_CODES.includes(refusalCode)) {
		return (
			<Notice tone="error" {...describeChatError(refusalCode)}>
				<Button label="OK" variant="raised" size="small" onPress={() => onDismiss()} />
			</Notice>
		);
	}
	if (!blocker || blocker === "no_provider") return null;
	const { title, detail } = describeChatError(blocker);
	return (
		<Notice tone="warning" icon={WifiOff} title={title} detail={isCompact ? undefined : detail}>
			{blocker === "offline_switch_required" && !isCompact && (
				<Button label="Switch provider" size="small" onPress={() => onSwitchProvider()} />
			)}
		</Notice>
	);
}
