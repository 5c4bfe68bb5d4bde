import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useHostPairing } from "../../hooks/use-store";
import { SPACING } from "../../theme/tokens";
import { Icon } from "../ui/icon";
import { LineMarker } from "../ui/line-marker";
import { Pressable } from "../ui/pressable";
import { ProgressBar } from "../ui/progress-bar";
import { StatusDot } from "../ui/status-dot";
import { Text } from "../ui/text";
import { describeSyncStatus } from "./sync-descriptions";
import { SyncHelp } from "./sync-help";
import { useSettledSyncStatus } from "./use-settled-sync-status";

export function SyncStatusLine(): ReactElement {
	const syncStatus = useSettledSyncStatus();
	const hostName = useHostPairing()?.hostName || "your desktop";
	const [isExpanded, setIsExpanded] = useState(false);
	const { status } = syncStatus;
	const { tone, label } = describeSyncStatus(syncStatus, hostName);
	const hasHelp = status === "paused" || status === "unreachable" || status === "storageFailed";

	const summary = (
		<>
			{status !== "notPaired" && (
				<LineMarker textVariant="secondary">
					<StatusDot tone={tone} />
				</LineMarker>
			)}
			<Text variant="secondary" color="mutedText" style={styles.label}>
				{label}
			</Text>
		</>
	);

	return (
		<View style={styles.container}>
			{hasHelp ? (
				<Pressable
					aria-expanded={isExpanded}
					hitSlop={SPACING.md}
					style={styles.line}
					onPress={() => setIsExpanded(!isExpanded)}
				>
					{summary}
					<LineMarker textVariant="secondary">
						<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="mutedText" />
					</LineMarker>
				</Pressable>
			) : (
				<View style={styles.line}>{summary}</View>
			)}
			{status === "syncing" && (
				<View style={styles.progress}>
					<ProgressBar label="Sync progress" fraction={syncStatus.percent / 100} />
				</View>
			)}
			{hasHelp && isExpanded && <SyncHelp status={status} hostName={hostName} />}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { alignSelf: "stretch", gap: SPACING.md },
	line: { flexDirection: "row", justifyContent: "center", gap: 6 },
	label: { flexShrink: 1 },
	progress: { width: 180, alignSelf: "center" },
});
