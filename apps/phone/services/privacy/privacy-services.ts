import type { InputFile, SaveFile } from "@amble/core/conversations/files";

/** `notEnrolled` means that the device has neither a passcode nor biometrics. */
export type AuthenticationResult = "authenticated" | "cancelled" | "notEnrolled" | "failed";

export interface PrivacyServices {
	/** Opens the share sheet. No platform reports a dismissed sheet, so the result is always "saved". */
	shareFile: SaveFile;
	/** Deletes every temporary copy that `shareFile` or `pickFile` has left in the cache. Never throws. */
	deleteCachedFiles(): void;
	/** Opens the file picker. Resolves with undefined if the user cancels. */
	pickFile(): Promise<InputFile | undefined>;
	/** Asks for biometrics, with the device passcode as the fallback. Never rejects. */
	authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
	setHiddenInAppSwitcher(isHidden: boolean): Promise<void>;
}
