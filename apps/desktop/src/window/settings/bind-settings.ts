import {
	isInstructionsTooLong,
	normalizeInstructions,
	saveInstructions,
} from "@amble/core/chat/instructions";
import { MAX_INSTRUCTIONS_LENGTH } from "@amble/core/limits";
import type { Settings } from "@amble/core/store/schema";
import { formatCount } from "@amble/core/utilities/count-format";
import { collapseWhitespace, countCharacters } from "@amble/core/utilities/text";
import { debounce } from "es-toolkit/function";
import { version } from "../../../package.json";
import type { Status } from "../structs";
import type { BindingContext } from "../window-context";

const SAVE_DELAY_MS = 400;

const INSTRUCTIONS_STATUSES = {
	editing: { text: "Changes are saved as you type", tone: "neutral" },
	saved: { text: "Saved", tone: "success" },
	tooLong: { text: "Too long to save. Shorten it.", tone: "error" },
	failed: { text: "Not saved. Free up some space.", tone: "error" },
} satisfies Record<string, Status>;

interface SettingsGlobal {
	version: string;
	instructions: string;
	instructions_summary: string;
	instructions_status: Status;
	instructions_length: string;
	instructions_edited(): void;
	select_appearance(appearance: Settings["appearance"]): void;
}

export function bindSettings(context: BindingContext): void {
	const settingsGlobal = context.getGlobal<SettingsGlobal>("Settings");
	const theme = context.getGlobal<Pick<Settings, "appearance">>("Theme");

	function showInstructionsStatus(status: keyof typeof INSTRUCTIONS_STATUSES): void {
		const length = countCharacters(normalizeInstructions(settingsGlobal.instructions)).toLocaleString(
			"en-US",
		);
		settingsGlobal.instructions_length = `${length} of ${formatCount(MAX_INSTRUCTIONS_LENGTH, "character")}`;
		settingsGlobal.instructions_status = INSTRUCTIONS_STATUSES[status];
	}

	const scheduleSave = debounce(() => {
		saveInstructions(context.app.database, settingsGlobal.instructions).then(
			() => showInstructionsStatus("saved"),
			() => showInstructionsStatus("failed"),
		);
	}, SAVE_DELAY_MS);

	settingsGlobal.version = version;
	settingsGlobal.instructions = context.app.database.store.getValue("instructions");
	showInstructionsStatus("editing");
	context.observeSettings(({ appearance, instructions }) => {
		theme.appearance = appearance;
		settingsGlobal.instructions_summary = collapseWhitespace(instructions) || "Tell Amble how to answer";
	});
	context.addCleanup(scheduleSave.flush);
	context.bindCallbacks(settingsGlobal, {
		instructions_edited() {
			const isTooLong = isInstructionsTooLong(settingsGlobal.instructions);
			showInstructionsStatus(isTooLong ? "tooLong" : "editing");
			if (isTooLong) scheduleSave.cancel();
			else scheduleSave();
		},
		select_appearance: (appearance) => context.saveSettings({ appearance }),
	});
}
