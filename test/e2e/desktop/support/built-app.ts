import path from "node:path";
import type { Database } from "@amble/core/store/database";
import type { DesktopServices } from "../../../../apps/desktop/src/desktop-session";
import { openDesktopServices } from "../../../../apps/desktop/src/services/desktop-services";
import { openSecretFile } from "../../../../apps/desktop/src/services/secret-location";
import { openTestDatabase } from "../../../support/test-database";
import { runProgram } from "./processes";

const APP_DIRECTORY = path.join(__dirname, "../../../../apps/desktop");

export type DatabaseAction<Result> = (database: Database, services: DesktopServices) => Promise<Result>;

/** Resolves with the path of the bundle. */
export async function buildApp(): Promise<string> {
	await runProgram(process.execPath, ["--import", "tsx", path.join(APP_DIRECTORY, "build.ts")], process.env);
	return path.join(APP_DIRECTORY, "dist/main.js");
}

export function getLaunchFlags(dataDirectory: string, runnerUrl: string): string[] {
	return [
		`--data-directory=${dataDirectory}`,
		`--runner-url=${runnerUrl}`,
		"--listen-address=127.0.0.1",
		"--port=0",
	];
}

export async function withAppDatabase<Result>(
	dataDirectory: string,
	action: DatabaseAction<Result>,
): Promise<Result> {
	const services = await openDesktopServices(dataDirectory, openSecretFile);
	if (!services) throw new Error(`dataDirectory ${dataDirectory} is in use`);
	const database = await openTestDatabase(services);
	return action(database, services).finally(() => database.close().then(services.closeStorage));
}
