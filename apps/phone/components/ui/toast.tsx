import { describeChatError } from "@amble/core/chat/error-descriptions";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { SHADOWS } from "../../theme/colors";
import { createThemedStyles } from "../../theme/themed-styles";
import { GUTTER, RADIUS, SPACING } from "../../theme/tokens";
import { Icon } from "./icon";
import { Text } from "./text";

type ToastTone = "success" | "error";

const VISIBILITY_MS: Record<ToastTone, number> = { success: 2_000, error: 6_000 };

const TOAST_CONFIG: ToastConfig = {
	success: ({ text1, isVisible }) => <ToastCard tone="success" message={text1} isVisible={isVisible} />,
	error: ({ text1, isVisible }) => <ToastCard tone="error" message={text1} isVisible={isVisible} />,
};

export function showToast(message: string, tone: ToastTone = "success"): void {
	Toast.show({ type: tone, text1: message, visibilityTime: VISIBILITY_MS[tone] });
	AccessibilityInfo.announceForAccessibility(message);
}

export function getStorageErrorMessage(): string {
	const { title, detail } = describeChatError("storage_failed");
	return `${title}. ${detail}`;
}

export function showStorageError(): void {
	showToast(getStorageErrorMessage(), "error");
}

/** Mounted once, after the navigator. */
export function ToastHost(): ReactElement {
	return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.sm} />;
}

interface ToastCardProps {
	tone: ToastTone;
	message?: string;
	isVisible: boolean;
}

function ToastCard({ tone, message, isVisible }: ToastCardProps): ReactElement {
	const styles = useStyles();

	return (
		<View aria-hidden={!isVisible} style={styles.card}>
			<Icon icon={tone === "error" ? CircleAlert : CircleCheck} size={18} color={tone} />
			<Text variant="secondary" weight="medium" style={styles.message}>
				{message}
			</Text>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	card: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		marginHorizontal: GUTTER,
		paddingHorizontal: 18,
		paddingVertical: SPACING.md,
		borderRadius: RADIUS.card,
		borderWidth: 1,
		borderColor: colors.hairline,
		backgroundColor: colors.raised,
		boxShadow: SHADOWS.floating,
	},
	message: { flexShrink: 1 },
}));
