import type { RecognitionFailure } from "@amble/core/voice/speech-recognizer";
import Mic from "lucide-react-native/icons/mic";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { useObservable } from "../../hooks/use-observable";
import { createThemedStyles } from "../../theme/themed-styles";
import { MIN_TOUCH_SIZE, MOTION, RADIUS } from "../../theme/tokens";
import { IconButton } from "../ui/icon-button";
import { SetupProblemDialog } from "./setup-problem-dialog";
import { useDictation } from "./use-dictation";
import { useSharedLevel } from "./use-shared-level";
import { isSetupProblem, type SetupProblem, showVoiceProblem } from "./voice-problems";
import { useVoice } from "./voice-provider";

const ACTIVE_BUTTON_SIZE = 32;

interface DictationButtonProps {
	text: string;
	onChangeText: (text: string) => void;
}

export function DictationButton({ text, onChangeText }: DictationButtonProps): ReactElement {
	const styles = useStyles();
	const { dictation } = useVoice();
	const isActive = useObservable(dictation.isActive);
	const level = useSharedLevel(dictation.microphoneLevel);
	const [isDialogOpen, setIsDialogOpen] = useState(false);
	const [problem, setProblem] = useState<SetupProblem>("permission_denied");
	const startDictation = useDictation({ text, onChangeText, onFailure: handleFailure });
	const haloStyle = useAnimatedStyle(() => ({
		transform: [{ scale: withSpring(0.75 + 0.3 * level.get(), MOTION.spring) }],
	}));

	function handleFailure(reason: RecognitionFailure): void {
		if (isSetupProblem(reason) && reason !== "recognition_unsupported") {
			setProblem(reason);
			setIsDialogOpen(true);
		} else {
			showVoiceProblem(reason);
		}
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
			<SetupProblemDialog isOpen={isDialogOpen} problem={problem} onClose={() => setIsDialogOpen(false)} />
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
