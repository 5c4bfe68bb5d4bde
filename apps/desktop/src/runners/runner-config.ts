import type { RunnerKind } from "@amble/core/providers/provider-ids";
import type { Database } from "@amble/core/store/database";
import { type AppStore, findRow, type TableRow } from "@amble/core/store/schema";
import { getRunnerTokenSecretName } from "@amble/core/store/secret-names";
import { replaceSecret } from "@amble/core/utilities/replace-secret";
import type { RunnerState } from "./runner-state";
import { getDefaultRunnerUrl, normalizeRunnerUrl } from "./runner-url";

const TOKEN_PATTERN = /^[!-~]{0,1024}$/;
const MIN_PARTLY_SHOWN_TOKEN_LENGTH = 8;

export interface RunnerChanges {
	runner?: RunnerKind;
	/** As people type it. */
	url?: string;
	/** Empty to remove the stored token. */
	token?: string;
	model?: string;
}

/** Returns the stored configuration of the selected runner. */
export function getRunnerConfig(store: AppStore): Omit<RunnerState, "status" | "models"> {
	const runner = store.getValue("runner");
	const row = findRow(store, "localRunnerConfigs", runner);
	return {
		runner,
		baseUrl: row?.baseUrl ?? getDefaultRunnerUrl(runner),
		defaultModel: row?.defaultModel ?? "",
		tokenLast4: row?.tokenLast4,
	};
}

function updateRunnerConfig(
	database: Database,
	changes: Partial<TableRow<"localRunnerConfigs">>,
): Promise<void> {
	const { runner, baseUrl } = getRunnerConfig(database.store);
	return database.updateTable("localRunnerConfigs", (store) => {
		const { tokenLast4, ...row } = { baseUrl, ...findRow(store, "localRunnerConfigs", runner), ...changes };
		store.setRow("localRunnerConfigs", runner, tokenLast4 === undefined ? row : { ...row, tokenLast4 });
	});
}

/** Accepts a token with spaces or "Bearer" around it. Returns undefined unless it is valid in an HTTP header. */
export function parseRunnerToken(input: string): string | undefined {
	const token = input.trim().replace(/^(authorization:\s*)?bearer\s+/i, "");
	return TOKEN_PATTERN.test(token) ? token : undefined;
}

function saveRunnerToken(database: Database, token: string): Promise<void> {
	const secretName = getRunnerTokenSecretName(database.store.getValue("runner"));
	const shownSuffix = token.length < MIN_PARTLY_SHOWN_TOKEN_LENGTH ? "" : token.slice(-4);
	return replaceSecret(database.secretStorage, secretName, token, () =>
		updateRunnerConfig(database, { tokenLast4: token ? shownSuffix : undefined }),
	);
}

/** Selects `runner` first. The other changes apply to the selected runner. */
export async function saveRunnerChanges(
	database: Database,
	{ runner, url, token, model }: RunnerChanges,
): Promise<void> {
	if (runner !== undefined) await database.saveSettings({ runner });
	const baseUrl = url === undefined ? undefined : normalizeRunnerUrl(url, database.store.getValue("runner"));
	if (baseUrl !== undefined) await updateRunnerConfig(database, { baseUrl });
	if (token !== undefined) await saveRunnerToken(database, token);
	if (model !== undefined) await updateRunnerConfig(database, { defaultModel: model });
}

/** An unreadable token counts as missing, so that the runner's 401 asks the user to enter it again. */
export async function readRunnerToken({ store, secretStorage }: Database): Promise<string | undefined> {
	const { runner, tokenLast4 } = getRunnerConfig(store);
	if (tokenLast4 === undefined) return undefined;
	return (await secretStorage.getSecret(getRunnerTokenSecretName(runner)).catch(() => null)) ?? undefined;
}
