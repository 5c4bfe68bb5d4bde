import type { StorageServices } from "@amble/core/services";
import { eraseDatabase, openDatabase, type RecoveryReason } from "@amble/core/store/database";
import { STORAGE_KEY_SECRET_NAME } from "@amble/core/store/secret-names";
import { createObservable, type Observable } from "@amble/core/utilities/observable";
import { createTaskQueue } from "@amble/core/utilities/task-queue";
import { type DesktopApp, type LaunchSettings, type NetworkServices, startDesktopApp } from "./desktop-app";

export type DesktopRecoveryReason = RecoveryReason | "keyringUnavailable";

export type DesktopState =
	| { status: "running"; app: DesktopApp }
	| { status: "needsRecovery"; reason: DesktopRecoveryReason }
	/** Published before the running app closes, so that its users can unsubscribe. */
	| { status: "stopped" };

export interface DesktopServices extends StorageServices, NetworkServices {
	dataDirectory: string;
	secretLocation: "keyring" | "file";
	closeStorage(): Promise<void>;
}

/** The lifetime of the process. Each restart replaces the DesktopApp. */
export interface DesktopSession extends Pick<DesktopServices, "dataDirectory" | "secretLocation"> {
	state: Observable<DesktopState>;
	/** Closes the app and opens the stored data again. */
	restartApp(): Promise<void>;
	/** Removes the store's files and every secret, then starts as on the first run. Rejects if erasing fails. */
	deleteAllData(): Promise<void>;
	close(): Promise<void>;
}

async function openApp(services: DesktopServices, launchSettings: LaunchSettings): Promise<DesktopState> {
	const secretStorageFailure: DesktopState = {
		status: "needsRecovery",
		reason: services.secretLocation === "keyring" ? "keyringUnavailable" : "unreadable",
	};
	// A locked keyring must not be reported as damaged data, which the user might then erase.
	const storageKey = await services.secretStorage.getSecret(STORAGE_KEY_SECRET_NAME).catch(() => undefined);
	if (storageKey === undefined) return secretStorageFailure;
	const result = await openDatabase(services);
	if (result.status === "needsRecovery") return result;
	try {
		return { status: "running", app: await startDesktopApp(result.database, services, launchSettings) };
	} catch {
		await result.database.close();
		return secretStorageFailure;
	}
}

export async function startDesktopSession(
	services: DesktopServices,
	launchSettings: LaunchSettings,
): Promise<DesktopSession> {
	const state = createObservable(await openApp(services, launchSettings));
	const enqueueTask = createTaskQueue();

	async function closeApp(): Promise<void> {
		const previousState = state.getValue();
		state.setValue({ status: "stopped" });
		if (previousState.status === "running") await previousState.app.close();
	}

	function restartApp(runWhileStopped?: () => Promise<void>): Promise<void> {
		return enqueueTask(async () => {
			await closeApp();
			try {
				await runWhileStopped?.();
			} finally {
				state.setValue(await openApp(services, launchSettings));
			}
		});
	}

	return {
		state,
		dataDirectory: services.dataDirectory,
		secretLocation: services.secretLocation,
		restartApp: () => restartApp(),
		deleteAllData: () => restartApp(() => eraseDatabase(services)),
		close: () => enqueueTask(() => closeApp().finally(services.closeStorage)),
	};
}
