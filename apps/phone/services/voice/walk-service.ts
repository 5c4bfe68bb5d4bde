import { AppRegistry } from "react-native";
import { isRecognitionSupported, requestMicrophonePermission } from "./recognition-availability";
import { walkSessionModule } from "./walk-session-module";

/** The same name as in WalkService.kt. */
const TASK_NAME = "WalkSession";

/** Runs the Android microphone foreground service until `sessionEnd` resolves. Rejects if it cannot start. */
export type RunWalkService = (sessionEnd: Promise<void>) => Promise<void>;

export function registerWalkService(): RunWalkService {
	let latestSessionEnd = Promise.resolve();
	AppRegistry.registerHeadlessTask(TASK_NAME, () => () => latestSessionEnd);

	return async (sessionEnd) => {
		latestSessionEnd = sessionEnd;
		// If either condition is false, the recognizer reports the failure.
		if (isRecognitionSupported() && (await requestMicrophonePermission())) walkSessionModule.startService();
	};
}
