import { PROVIDER_NAMES, type ProviderId } from "@amble/core/providers/provider-ids";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { useClient } from "../../hooks/use-client";
import { useObservable } from "../../hooks/use-observable";
import { useCurrentProviderId, useProviderStatus, useSendBlocker } from "../../hooks/use-provider-status";
import type { Tone } from "../../theme/colors";
import { createThemedStyles } from "../../theme/themed-styles";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../theme/tokens";
import { COMPACT_MAX_FONT_SCALE } from "../../theme/typography";
import { Icon } from "../ui/icon";
import { Pressable } from "../ui/pressable";
import { StatusDot } from "../ui/status-dot";
import { Text } from "../ui/text";

const CHIP_HEIGHT = 24;

interface ProviderChipProps {
	isLarge?: boolean;
	onPress: () => void;
}

/** Shows the current provider, its model, and whether it can answer now. */
export function ProviderChip(props: ProviderChipProps): ReactElement {
	const providerId = useCurrentProviderId();
	if (!providerId) return <Chip label="Choose a provider" tone="neutral" {...props} />;
	return <CurrentProviderChip providerId={providerId} {...props} />;
}

function CurrentProviderChip({
	providerId,
	...props
}: ProviderChipProps & { providerId: ProviderId }): ReactElement {
	const { isSelectable, model } = useProviderStatus(providerId);
	const connection = useObservable(useClient().hostConnection.state);
	const isBlocked = useSendBlocker() !== undefined;

	function getTone(): Tone {
		if (isBlocked || !isSelectable) return "warning";
		if (providerId !== "desktopHost") return "success";
		if (connection.status === "connecting") return "neutral";
		return connection.status === "connected" && connection.hostStatus.runnerStatus === "ready"
			? "success"
			: "warning";
	}

	const label = [PROVIDER_NAMES[providerId], model].filter(Boolean).join(" · ");
	return <Chip label={label} tone={getTone()} {...props} />;
}

function Chip({
	label,
	tone,
	isLarge,
	onPress,
}: ProviderChipProps & { label: string; tone: Tone }): ReactElement {
	const styles = useStyles();

	return (
		<Pressable
			aria-label={`Provider: ${label}`}
			accessibilityHint={tone === "warning" ? "Can’t answer right now" : undefined}
			hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
			style={[styles.chip, isLarge && styles.large]}
			onPress={() => onPress()}
		>
			<StatusDot tone={tone} />
			<Text
				variant={isLarge ? "secondary" : "caption"}
				weight="medium"
				color={isLarge ? "softText" : "mutedText"}
				numberOfLines={1}
				maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
				style={styles.label}
			>
				{label}
			</Text>
			<Icon icon={ChevronDown} size={14} color="mutedText" />
		</Pressable>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	chip: {
		flexDirection: "row",
		flexShrink: 1,
		alignItems: "center",
		gap: 6,
		maxWidth: "100%",
		minHeight: CHIP_HEIGHT,
		paddingHorizontal: 10,
		paddingVertical: SPACING.xs,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.card,
	},
	large: { minHeight: 32, paddingHorizontal: 14 },
	label: { flexShrink: 1 },
}));
