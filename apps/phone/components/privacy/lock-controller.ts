import { createObservable, type Observable } from "@amble/core/utilities/observable";
import { Platform } from "react-native";
import type { AuthenticationResult } from "../../services/privacy/privacy-services";

type LockStatus = "unlocked" | "locked" | "authenticating" | "failed";

interface LockController {
	status: Observable<LockStatus>;
	requestUnlock(): Promise<void>;
	handleForegroundChange(app: { isForeground: boolean }): void;
}

export function createLockController(
	isLockEnabled: () => boolean,
	authenticateUser: () => Promise<AuthenticationResult>,
): LockController {
	const status = createObservable<LockStatus>(isLockEnabled() ? "locked" : "unlocked");
	let lockCount = 0;
	let shouldPromptOnReturn = false;

	async function requestUnlock(): Promise<void> {
		if (status.getValue() === "unlocked" || status.getValue() === "authenticating") return;
		const lockCountAtStart = lockCount;
		shouldPromptOnReturn = false;
		status.setValue("authenticating");
		const result = await authenticateUser();
		if (lockCount !== lockCountAtStart) return;
		// Removing the device passcode requires that passcode. Staying locked would make the data unreachable.
		if (result === "authenticated" || result === "notEnrolled") status.setValue("unlocked");
		else status.setValue(result === "failed" ? "failed" : "locked");
	}

	function lockApp(): void {
		// Android's passcode prompt is a separate activity, which itself moves the app to the background.
		if (!isLockEnabled() || (Platform.OS === "android" && status.getValue() === "authenticating")) return;
		lockCount += 1;
		shouldPromptOnReturn = true;
		status.setValue("locked");
	}

	return {
		status,
		requestUnlock,
		handleForegroundChange({ isForeground }) {
			if (!isForeground) lockApp();
			else if (shouldPromptOnReturn) void requestUnlock();
		},
	};
}
