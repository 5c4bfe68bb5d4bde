import { mapStorageError } from "@amble/core/chat/chat-error";
import { RUNNER_KINDS, RUNNER_NAMES, type RunnerKind } from "@amble/core/providers/provider-ids";
import { type Guidance, getRunnerGuidance } from "../../guidance";
import type { RunnerState } from "../../runners/runner-state";
import { NO_NOTICE, type Option, type Status } from "../structs";
import type { BindingContext } from "../window-context";
import { getRunnerChipText, RUNNER_STATUSES } from "./descriptions";

interface RunnerGlobal {
	runners: Option[];
	runner: RunnerKind;
	status: Status;
	chip_text: string;
	guidance: Required<Guidance>;
	models: Option[];
	default_model: string;
	masked_token: string;
	url: string;
	url_error: string;
	token: string;
	token_error: string;
	select_runner(runner: RunnerKind): void;
	select_model(model: string): void;
	save_url(): void;
	save_token(): void;
	remove_token(): void;
}

export function bindRunner(context: BindingContext): void {
	const { runner } = context.app;
	const runnerGlobal = context.getGlobal<RunnerGlobal>("Runner");
	let shownState: RunnerState | undefined;

	function resetUrlField(): void {
		runnerGlobal.url = runner.state.getValue().baseUrl;
		runnerGlobal.url_error = "";
	}

	function resetTokenField(): void {
		runnerGlobal.token = "";
		runnerGlobal.token_error = "";
	}

	function showRunner(state: RunnerState): void {
		// A change of status alone must not discard what the user is typing.
		if (state.runner !== shownState?.runner) resetTokenField();
		if (state.runner !== shownState?.runner || state.baseUrl !== shownState.baseUrl) resetUrlField();
		shownState = state;
		runnerGlobal.runner = state.runner;
		runnerGlobal.status = RUNNER_STATUSES[state.status];
		runnerGlobal.chip_text = getRunnerChipText(state);
		runnerGlobal.guidance = { command: "", footnote: "", ...(getRunnerGuidance(state) ?? NO_NOTICE) };
		runnerGlobal.models = state.models.map((model) => ({ value: model, label: model }));
		runnerGlobal.default_model = state.defaultModel;
		runnerGlobal.masked_token = state.tokenLast4 === undefined ? "" : `••••••••${state.tokenLast4}`;
	}

	async function saveToken(input: string): Promise<void> {
		if ((await mapStorageError(runner.setToken(input))) === "saved") resetTokenField();
		else runnerGlobal.token_error = "That doesn’t look like a token. Copy it again, with nothing around it.";
	}

	async function saveEditedUrl(): Promise<void> {
		const isEdited = runnerGlobal.url !== runner.state.getValue().baseUrl;
		if (!isEdited || (await mapStorageError(runner.setBaseUrl(runnerGlobal.url))) === "saved")
			resetUrlField();
		else runnerGlobal.url_error = "Enter an http or https address, or clear the field to use the default.";
	}

	/** The field is empty while a token is stored, so only the Remove button removes one. */
	async function saveEditedToken(): Promise<void> {
		if (runnerGlobal.token.trim() === "") resetTokenField();
		else await saveToken(runnerGlobal.token);
	}

	/** A field commits its edit on loss of focus, which comes after a click and never when the screen closes. */
	function saveEditedFields(): Promise<unknown> {
		return Promise.all([saveEditedUrl(), saveEditedToken()]);
	}

	runnerGlobal.runners = RUNNER_KINDS.map((kind) => ({ value: kind, label: RUNNER_NAMES[kind] }));
	context.observeValue(runner.state, showRunner);
	context.addCleanup(context.screen.subscribe(() => saveEditedFields().catch(context.reportError)));
	context.bindCallbacks(runnerGlobal, {
		select_runner: (kind) => saveEditedFields().then(() => mapStorageError(runner.selectRunner(kind))),
		select_model: (model) => mapStorageError(runner.setDefaultModel(model)),
		save_url: saveEditedUrl,
		save_token: saveEditedToken,
		remove_token: () => saveToken(""),
	});
}
