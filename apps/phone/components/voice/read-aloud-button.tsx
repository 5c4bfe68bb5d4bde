import CircleStop from "lucide-react-native/icons/circle-stop";
import Volume2 from "lucide-react-native/icons/volume-2";
import { type ReactElement, useSyncExternalStore } from "react";
import { IconButton } from "../ui/icon-button";
import { showVoiceProblem } from "./voice-problems";
import { useVoice } from "./voice-provider";

interface ReadAloudButtonProps {
	messageId: string;
	text: string;
}

export function ReadAloudButton({ messageId, text }: ReadAloudButtonProps): ReactElement {
	const { dictation, readAloud } = useVoice();
	const { activeId } = readAloud;
	const isReading = useSyncExternalStore(activeId.subscribe, () => activeId.getValue() === messageId);

	function startReading(): void {
		dictation.stopDictation();
		readAloud.startReading(messageId, text, showVoiceProblem);
	}

	return (
		<IconButton
			icon={isReading ? CircleStop : Volume2}
			label={isReading ? "Stop reading" : "Read aloud"}
			variant="ghost"
			iconSize={isReading ? 18 : 16}
			color={isReading ? "accent" : "mutedText"}
			onPress={isReading ? readAloud.stopReading : startReading}
		/>
	);
}
