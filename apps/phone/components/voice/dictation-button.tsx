import type { RecognitionFailure } from "@amble/core/voice/speech-recognizer";
import Mic from "lucide-react-native/icons/mic";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { useObservable } from "../../hooks/use-observable";
import { createThemedStyles } from "../../theme/themed-styles";
import { MIN_TOUCH_SIZE, MOTION, RADIUS } from "../../theme/tokens";
import { Dialog } from "../ui/dialog";
import { IconButton } from "../ui/icon-button";
import { useSetupAction } from "./use-setup-action";
import { useSharedLevel } from "./use-shared-level";
import { describeVoiceProblem, isSetupProblem, type SetupProblem, showVoiceProblem } from "./voice-problems";
import { useVoice } from "./voice-provider";

const ACTIVE_BUTTON_SIZE = 32;

interface DictationButtonProps {
	text: string;
	onChangeText: (text: string) => void;
}

/** Appends speech to `text`. Any other change of `text` ends the dictation. */
export function DictationButton({ text, onChangeText }: DictationButtonProps): ReactElement {
	const styles = useStyles();
	const { dictation, readAloud } = useVoice();
	const isActive = useObservable(dictation.isActive);
	const level = useSharedLevel(dictation.microphoneLevel);
	// A render can lag several results behind, so the texts since the last rendered one are all expected.
	const expectedTexts = useRef<string[]>([]);
	const [isDialogOpen, setIsDialogOpen] = useState(false);
	const [problem, setProblem] = useState<SetupProblem>("permission_denied");
	const setupAction = useSetupAction(problem, () => setIsDialogOpen(false));
	const haloStyle = useAnimatedStyle(() => ({
		transform: [{ scale: withSpring(0.75 + 0.3 * level.get(), MOTION.spring) }],
	}));

	useEffect(() => {
		const textIndex = expectedTexts.current.indexOf(text);
		if (textIndex < 0) dictation.stopDictation();
		else expectedTexts.current.splice(0, textIndex);
	}, [dictation, text]);

	function handleText(dictatedText: string): void {
		expectedTexts.current.push(dictatedText);
		onChangeText(dictatedText);
	}

	function handleFailure(reason: RecognitionFailure): void {
		if (isSetupProblem(reason) && reason !== "recognition_unsupported") {
			setProblem(reason);
			setIsDialogOpen(true);
		} else if (reason !== "audio_interrupted") {
			showVoiceProblem(reason);
		}
	}

	function startDictation(): void {
		readAloud.stopReading();
		expectedTexts.current = [text];
		dictation.startDictation({ initialText: text, onText: handleText, onFailure: handleFailure });
	}

	function confirmSetup(): void {
		// The dialog shows the progress of a download.
		setIsDialogOpen(setupAction?.isBusy !== undefined);
		setupAction?.onPress();
	}

	return (
		<View style={styles.container}>
			{isActive && <Animated.View style={[StyleSheet.absoluteFill, styles.halo, haloStyle]} />}
			<IconButton
				icon={Mic}
				label={isActive ? "Stop dictating" : "Dictate"}
				variant={isActive ? "accent" : "ghost"}
				color={isActive ? "onAccent" : "mutedText"}
				size={isActive ? ACTIVE_BUTTON_SIZE : MIN_TOUCH_SIZE}
				onPress={isActive ? dictation.stopDictation : startDictation}
			/>
			{setupAction && (
				<Dialog
					isOpen={isDialogOpen}
					title={describeVoiceProblem(problem).title}
					message={describeVoiceProblem(problem).detail}
					confirmLabel={setupAction.label}
					cancelLabel="Not now"
					isBusy={setupAction.isBusy}
					onConfirm={confirmSetup}
					onCancel={() => setIsDialogOpen(false)}
				/>
			)}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	container: {
		width: MIN_TOUCH_SIZE,
		height: MIN_TOUCH_SIZE,
		alignItems: "center",
		justifyContent: "center",
	},
	halo: { borderRadius: RADIUS.pill, backgroundColor: colors.accent, opacity: 0.28 },
}));
