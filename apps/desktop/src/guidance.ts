import { RUNNER_NAMES, type RunnerKind } from "@amble/core/providers/provider-ids";
import type { ServerFailure, ServerSettings } from "./host/server-state";
import { findListedModel, type RunnerState } from "./runners/runner-state";

/** What the user should do, in the words that the window and the terminal share. */
export interface Guidance {
	title: string;
	detail: string;
	/** A terminal command to show after `detail`. */
	command?: string;
	footnote?: string;
}

const STARTUP_GUIDANCE: Record<RunnerKind, Guidance> = {
	primary: {
		title: "Start Ollama",
		detail: "Open the Ollama app, or install it from ollama.com. Or run:",
		command: "ollama serve",
	},
	alternative: {
		title: "Start LM Studio’s server",
		detail: "Open LM Studio, go to Developer and switch the server on. Or run:",
		command: "lms server start",
	},
};

const NO_MODEL_GUIDANCE: Record<RunnerKind, Guidance> = {
	primary: {
		title: "Add a chat model to Ollama",
		detail: "Ollama is running, but has no chat model on this computer. To download one, run:",
		command: "ollama pull llama3.2",
	},
	alternative: {
		title: "Add a chat model to LM Studio",
		detail: "LM Studio is running, but has no chat model. Download one in LM Studio. Or run:",
		command: "lms get",
	},
};

/** Returns undefined while the runner can answer or is being checked. */
export function getRunnerGuidance(state: RunnerState): Guidance | undefined {
	const { runner, status, models, defaultModel } = state;
	switch (status) {
		case "unavailable":
			return { ...STARTUP_GUIDANCE[runner], footnote: "Amble reconnects as soon as it is up." };
		case "noModel":
			return { ...NO_MODEL_GUIDANCE[runner], footnote: "Amble uses it as soon as it is there." };
		case "unauthorized":
			return {
				title: `${RUNNER_NAMES[runner]} needs a valid access token`,
				detail:
					runner === "alternative"
						? "In LM Studio, go to Developer, Server Settings, Manage Tokens. Create a token and enter it under Host."
						: "The server at this URL refused the request. Enter its access token under Host.",
			};
		case "ready":
			if (findListedModel(state, defaultModel)) return undefined;
			return {
				title: `${RUNNER_NAMES[runner]} doesn’t have the default model`,
				detail: `${defaultModel} isn’t one of its chat models. Choose another, such as ${models[0]}.`,
			};
		case "checking":
			return undefined;
	}
}

export function getServerGuidance(reason: ServerFailure, { listenAddress, port }: ServerSettings): Guidance {
	switch (reason) {
		case "portInUse":
			return {
				title: `Port ${port} is in use`,
				detail: "Quit the program that uses it, or choose another port.",
			};
		case "portForbidden":
			return { title: `Amble isn’t allowed to use port ${port}`, detail: "Choose another port, above 1023." };
		case "addressUnavailable":
			return {
				title: `This computer doesn’t have the address ${listenAddress}`,
				detail: "Reconnect to that network or VPN, or choose another listen address.",
			};
		case "unknown":
			return { title: "The server couldn’t start", detail: "Choose another listen address or port." };
	}
}
