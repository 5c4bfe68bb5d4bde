import type { ChatErrorCode } from "@amble/core/chat/chat-error";
import { describeChatError } from "@amble/core/chat/error-descriptions";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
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

	if (refusalCode && !BLOCKER_CODES.includes(refusalCode)) {
		return (
			<Notice tone="error" {...describeChatError(refusalCode)}>
				<Button label="OK" variant="raised" size="small" onPress={() => onDismiss()} />
			</Notice>
		);
	}
	if (!blocker || blocker === "no_provider") return null;
	return (
		<Notice tone="warning" icon={WifiOff} {...describeChatError(blocker)}>
			{blocker === "offline_switch_required" && (
				<Button label="Switch provider" size="small" onPress={() => onSwitchProvider()} />
			)}
		</Notice>
	);
}
