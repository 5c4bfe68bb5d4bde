import {
	createContext,
	type ReactElement,
	type ReactNode,
	useContext,
	useEffect,
	useEffectEvent,
	useState,
} from "react";
import { Keyboard, Modal, Pressable, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
	type SharedValue,
	useAnimatedStyle,
	withSpring,
	withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { OverlayThemeProvider } from "../../theme/theme-provider";
import { createThemedStyles } from "../../theme/themed-styles";
import { MOTION } from "../../theme/tokens";

/** iOS dismisses a modal asynchronously, and refuses to present another one until then. */
const NATIVE_DISMISSAL_DELAY_MS = 100;

/** A native modal is drawn above every view, so whatever covers the app must hide overlays through this. */
export const OverlaysHiddenContext = createContext(false);

interface OverlayProps {
	isOpen: boolean;
	/** Animated from 0 to 1 on opening, and back before the modal unmounts. */
	progress: SharedValue<number>;
	/** Called for the backdrop, Android's back button and VoiceOver's escape gesture. */
	onDismiss: () => void;
	/** Called once the modal is gone, when another overlay or a system sheet may open. */
	onClosed?: () => void;
	isBackdropDisabled?: boolean;
	/** Closes the keyboard on opening. An overlay that focuses its own field leaves this unset. */
	shouldDismissKeyboard?: boolean;
	children: ReactNode;
}

/** The modal and backdrop under the sheet, the dialog and the menu. */
export function Overlay({
	isOpen,
	progress,
	onDismiss,
	onClosed,
	isBackdropDisabled,
	shouldDismissKeyboard,
	children,
}: OverlayProps): ReactElement | null {
	const styles = useStyles();
	const isHidden = useContext(OverlaysHiddenContext);
	const [phase, setPhase] = useState<"initial" | "mounted" | "closed">("initial");
	const notifyClosed = useEffectEvent(() => onClosed?.());
	const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

	if (isOpen && phase !== "mounted") setPhase("mounted");

	useEffect(() => {
		if (phase !== "mounted") return;
		if (isOpen) {
			progress.set(withSpring(1, { ...MOTION.spring, overshootClamping: true }));
			return;
		}
		progress.set(
			withTiming(0, MOTION.fade, (isFinished) => {
				if (isFinished) scheduleOnRN(setPhase, "closed");
			}),
		);
	}, [isOpen, phase, progress]);

	useEffect(() => {
		if (isOpen && shouldDismissKeyboard) Keyboard.dismiss();
	}, [isOpen, shouldDismissKeyboard]);

	useEffect(() => {
		if (phase !== "closed") return;
		const timer = setTimeout(() => notifyClosed(), NATIVE_DISMISSAL_DELAY_MS);
		return () => clearTimeout(timer);
	}, [phase]);

	if (phase !== "mounted" || isHidden) return null;

	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			animationType="none"
			onRequestClose={onDismiss}
		>
			{/* An Android modal is a separate window, outside the app's gesture root. */}
			<GestureHandlerRootView
				style={[styles.root, !isOpen && styles.closing]}
				onAccessibilityEscape={onDismiss}
			>
				<KeyboardAvoidingView behavior="padding" style={styles.root}>
					<Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
						<Pressable
							role="button"
							aria-label="Dismiss"
							style={styles.root}
							onPress={() => (isBackdropDisabled ? Keyboard.dismiss() : onDismiss())}
						/>
					</Animated.View>
					<OverlayThemeProvider>{children}</OverlayThemeProvider>
				</KeyboardAvoidingView>
			</GestureHandlerRootView>
		</Modal>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	root: { flex: 1 },
	closing: { pointerEvents: "none" },
	backdrop: { backgroundColor: colors.backdrop },
}));
