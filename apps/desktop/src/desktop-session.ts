import type { RecoveryReason } from "@amble/core/store/database";
import type { Observable } from "@amble/core/utilities/observable";
import type { DesktopApp } from "./desktop-app";

export type DesktopRecoveryReason = RecoveryReason | "keyringUnavailable";

export type DesktopState =
	| { status: "running"; app: DesktopApp }
	| { status: "needsRecovery"; reason: DesktopRecoveryReason }
	/** Published before the running app closes, so that its users can unsubscribe. */
	| { status: "stopped" };

/** The lifetime of the process. Each restart replaces the DesktopApp. */
export interface DesktopSession {
	state: Observable<DesktopState>;
	dataDirectory: string;
	secretLocation: "keyring" | "file";
	/** Closes the app and opens the stored data again. */
	restartApp(): Promise<void>;
	/** Removes the store's files and every secret, then starts as on the first run. Rejects if erasing fails. */
	deleteAllData(): Promise<void>;
	close(): Promise<void>;
}
