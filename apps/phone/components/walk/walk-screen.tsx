import type { WalkSession } from "@amble/core/voice/walk-session";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFocusedCallback } from "../../hooks/use-focused-callback";
import { useObservable } from "../../hooks/use-observable";
import { useSendBlocker } from "../../hooks/use-provider-status";
import { SPACING } from "../../theme/tokens";
import { ProviderChip } from "../providers/provider-chip";
import { ProviderPicker } from "../providers/provider-picker";
import { DarkRoute } from "../ui/dark-route";
import { DuskGradient } from "../ui/dusk-gradient";
import { navigateBack } from "../ui/screen-header";
import { useBottomPadding } from "../ui/use-bottom-padding";
import { isSetupProblem } from "../voice/voice-problems";
import { ReplyFailure } from "./reply-failure";
import { SetupProblemScreen } from "./setup-problem-screen";
import { StatusLabel } from "./status-label";
import { useWalkSession } from "./use-walk-session";
import { WalkControls } from "./walk-controls";
import { WalkFigure } from "./walk-figure";
import { WalkTranscript } from "./walk-transcript";

const PAUSED_DUSK_OPACITY = 0.4;

export function WalkScreen({ conversationId }: { conversationId: string }): ReactElement {
	const session = useWalkSession(conversationId);
	return (
		<DarkRoute>{session && <WalkContent conversationId={conversationId} session={session} />}</DarkRoute>
	);
}

interface WalkContentProps {
	conversationId: string;
	session: WalkSession;
}

function WalkContent({ conversationId, session }: WalkContentProps): ReactElement {
	const state = useObservable(session.state);
	const paddingTop = useSafeAreaInsets().top + SPACING.md;
	const paddingBottom = useBottomPadding();
	const isSendBlocked = useSendBlocker() !== undefined;
	const [isPickerOpen, setIsPickerOpen] = useState(isSendBlocked);
	const openPicker = (): void => setIsPickerOpen(true);
	const isPaused = state.status === "paused";
	const handleTap = isPaused ? session.resumeWalk : session.interruptReply;

	function showChat(): void {
		session.endWalk();
		router.dismissTo({ pathname: "/chat/[conversationId]", params: { conversationId } });
	}

	const endWalk = useFocusedCallback(() => {
		session.endWalk();
		// The chat's composer holds any words that were not sent.
		if (session.unsentText.getValue() === "") navigateBack();
		else showChat();
	});

	if (isPaused && isSetupProblem(state.reason)) {
		return (
			<SetupProblemScreen
				problem={state.reason}
				duskOpacity={PAUSED_DUSK_OPACITY}
				onResolved={session.resumeWalk}
				onShowChat={showChat}
			/>
		);
	}

	const hasFailed = "errorCode" in state;
	return (
		<View style={[styles.screen, { paddingTop, paddingBottom }]}>
			<DuskGradient opacity={isPaused ? PAUSED_DUSK_OPACITY : 1} />
			<View style={styles.header}>
				<ProviderChip isLarge onPress={openPicker} />
			</View>
			<WalkFigure session={session} status={state.status} isCompact={hasFailed} onPress={handleTap} />
			<StatusLabel status={state.status} onPress={handleTap} />
			{hasFailed ? (
				<ReplyFailure
					conversationId={conversationId}
					question={state.question}
					errorCode={state.errorCode}
					onRetry={session.retryTurn}
					onSwitchProvider={openPicker}
				/>
			) : (
				<WalkTranscript state={state} caption={session.caption} onPress={handleTap} />
			)}
			<WalkControls
				isPaused={isPaused}
				onTogglePause={isPaused ? session.resumeWalk : session.pauseWalk}
				onEnd={endWalk}
				onShowChat={showChat}
			/>
			<ProviderPicker isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
		</View>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
	header: { flexDirection: "row", justifyContent: "center", paddingHorizontal: SPACING.xl },
});
