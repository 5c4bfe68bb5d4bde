import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SHADOWS } from "../../theme/colors";
import { createThemedStyles } from "../../theme/themed-styles";
import { GUTTER, RADIUS, SPACING } from "../../theme/tokens";
import { Button } from "./button";
import { Overlay } from "./overlay";
import { Text } from "./text";

interface DialogProps {
	isOpen: boolean;
	title: string;
	message?: string;
	confirmLabel: string;
	cancelLabel?: string;
	isDestructive?: boolean;
	isBusy?: boolean;
	/** Keeps the dialog open on a tap outside it. */
	isBackdropDisabled?: boolean;
	onConfirm: () => void;
	onCancel: () => void;
	/** Called after the closing animation, when another overlay or a system sheet may open. */
	onClosed?: () => void;
	children?: ReactNode;
}

export function Dialog({
	isOpen,
	title,
	message,
	confirmLabel,
	cancelLabel = "Cancel",
	isDestructive,
	isBusy,
	isBackdropDisabled,
	onConfirm,
	onCancel,
	onClosed,
	children,
}: DialogProps): ReactElement {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const progress = useSharedValue(0);
	const animatedStyle = useAnimatedStyle(() => ({
		opacity: progress.get(),
		transform: [{ scale: 0.94 + 0.06 * progress.get() }],
	}));

	return (
		<Overlay
			isOpen={isOpen}
			progress={progress}
			isBackdropDisabled={isBackdropDisabled}
			onDismiss={onCancel}
			onClosed={onClosed}
		>
			<View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
				<Animated.View style={[styles.dialog, animatedStyle]}>
					<ScrollView
						alwaysBounceVertical={false}
						keyboardShouldPersistTaps="handled"
						contentContainerStyle={styles.content}
					>
						<View style={styles.labels}>
							<Text role="heading" variant="title">
								{title}
							</Text>
							{message ? <Text color="softText">{message}</Text> : null}
						</View>
						{children}
					</ScrollView>
					<View style={styles.actions}>
						<Button
							label={cancelLabel}
							variant="ghost"
							style={[styles.action, styles.cancel]}
							onPress={() => onCancel()}
						/>
						<Button
							label={confirmLabel}
							variant={isDestructive ? "destructive" : "primary"}
							isBusy={isBusy}
							style={styles.action}
							onPress={() => onConfirm()}
						/>
					</View>
				</Animated.View>
			</View>
		</Overlay>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	container: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		padding: GUTTER,
		pointerEvents: "box-none",
	},
	dialog: {
		flexShrink: 1,
		width: "100%",
		maxWidth: 350,
		borderRadius: RADIUS.sheet,
		borderWidth: 1,
		borderColor: colors.fill,
		backgroundColor: colors.sheet,
		boxShadow: SHADOWS.floating,
	},
	content: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.sm },
	labels: { gap: SPACING.sm },
	// Long labels wrap into a column, with the confirmation on top.
	actions: {
		flexDirection: "row",
		flexWrap: "wrap-reverse",
		gap: SPACING.sm,
		padding: SPACING.xl,
		paddingTop: SPACING.md,
	},
	action: { flexGrow: 1, minWidth: "48%", maxWidth: "100%" },
	cancel: { backgroundColor: colors.fill },
}));
