import type { ErrorDescription } from "@amble/core/chat/error-descriptions";
import { describePauseReason } from "@amble/core/voice/voice-descriptions";
import type { PauseReason } from "@amble/core/voice/walk-state";
import type { ModelDirectoryProblem } from "../../services/audio/recognition/model-files";

export function describeDirectoryProblem(problem: ModelDirectoryProblem): ErrorDescription {
	if (problem.status === "directoryUnreadable") {
		return {
			title: "The speech model’s folder can’t be opened",
			detail: "It may have been moved, renamed or deleted. Choose it again.",
		};
	}
	const missingNames = new Intl.ListFormat("en-GB", { type: "disjunction" }).format(problem.missingNames);
	return {
		title: "That folder isn’t a speech model",
		detail: `It has no ${missingNames}. Choose the unpacked folder.`,
	};
}

/** Replaces the core's wording where the remedy differs on a computer. */
export function describeVoiceProblem(
	reason: PauseReason,
	platform: NodeJS.Platform = process.platform,
): ErrorDescription {
	if (reason === "language_missing") {
		return {
			title: "That speech model didn’t load",
			detail: "It’s damaged, or it isn’t a streaming model. Unpack it again, or choose another.",
		};
	}
	const description = describePauseReason(reason, "this computer");
	if (reason === "voice_missing" && platform === "linux") {
		return {
			...description,
			detail: "Install espeak-ng with your package manager, or choose another language.",
		};
	}
	return description;
}
