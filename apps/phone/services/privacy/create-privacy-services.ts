import { requireNativeModule } from "expo";
import { authenticateAsync, type LocalAuthenticationError } from "expo-local-authentication";
import { Platform } from "react-native";
import { createFileTransfer } from "./file-transfer";
import type { AuthenticationResult, PrivacyServices } from "./privacy-services";

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = [
	"user_cancel",
	"system_cancel",
	"app_cancel",
];

interface AppSwitcherCoverModule {
	setEnabled(isEnabled: boolean): Promise<void>;
}

async function authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
	const result = await authenticateAsync({ promptMessage }).catch(() => undefined);
	if (!result) return "failed";
	if (result.success) return "authenticated";
	// On iOS, `not_enrolled` refers to biometrics only, and the device can still have a passcode.
	if (result.error === (Platform.OS === "ios" ? "passcode_not_set" : "not_enrolled")) return "notEnrolled";
	return CANCELLATION_ERRORS.includes(result.error) ? "cancelled" : "failed";
}

/** Also deletes the temporary files of the previous launch. */
export function createPrivacyServices(): PrivacyServices {
	const appSwitcherCover = requireNativeModule<AppSwitcherCoverModule>("AppSwitcherCover");
	const fileTransfer = createFileTransfer();
	fileTransfer.deleteCachedFiles();
	return {
		...fileTransfer,
		authenticateUser,
		setHiddenInAppSwitcher: (isHidden) => appSwitcherCover.setEnabled(isHidden),
	};
}
