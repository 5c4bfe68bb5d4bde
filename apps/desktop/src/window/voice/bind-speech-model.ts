import path from "node:path";
import { findModelFiles } from "../../services/audio/recognition/model-files";
import type { RecognitionService } from "../../services/audio/recognition/recognition-service";
import { choosePath } from "../../services/file-dialogs";
import { NO_NOTICE, type NoticeText } from "../structs";
import type { BindingContext } from "../window-context";
import { describeDirectoryProblem, describeVoiceProblem } from "./voice-problems";

interface SpeechModelGlobal {
	is_setup_open: boolean;
	is_checking: boolean;
	name: string;
	problem: NoticeText;
	open_setup(): void;
	close_setup(): void;
	choose_directory(): void;
}

/** Runs `action` now if a model directory is usable, and otherwise once the set-up panel has obtained one. */
type RunWithSpeechModel = (action: () => void) => Promise<void>;

export function bindSpeechModel(
	context: BindingContext,
	recognition: RecognitionService,
): RunWithSpeechModel {
	const speechModel = context.getGlobal<SpeechModelGlobal>("SpeechModel");
	let pendingAction: (() => void) | undefined;

	function openSetup(problem: NoticeText, action?: () => void): void {
		pendingAction = action;
		speechModel.problem = problem;
		speechModel.is_setup_open = true;
	}

	function closeSetup(): void {
		pendingAction = undefined;
		speechModel.is_setup_open = false;
	}

	async function findProblem(modelDirectory: string): Promise<NoticeText | undefined> {
		const lookup = await findModelFiles(modelDirectory);
		if (lookup.status !== "found") return describeDirectoryProblem(lookup);
		const failure = await recognition.checkModel(modelDirectory);
		return failure && describeVoiceProblem(failure);
	}

	async function chooseDirectory(): Promise<void> {
		const speechModelDirectory = await choosePath({
			kind: "openDirectory",
			title: "Choose the model folder",
		});
		if (speechModelDirectory === undefined) return;
		speechModel.problem = NO_NOTICE;
		speechModel.is_checking = true;
		const problem = await findProblem(speechModelDirectory);
		speechModel.is_checking = false;
		if (problem) {
			speechModel.problem = problem;
			return;
		}
		await context.saveSettings({ speechModelDirectory });
		pendingAction?.();
		closeSetup();
	}

	context.bindCallbacks(speechModel, {
		open_setup: () => openSetup(NO_NOTICE),
		close_setup: closeSetup,
		choose_directory: chooseDirectory,
	});
	context.observeSettings(({ speechModelDirectory }) => {
		speechModel.name = path.basename(speechModelDirectory);
	});
	context.addCleanup(context.screen.subscribe(closeSetup));
	context.addCleanup(closeSetup);
	context.addCleanup(recognition.unloadModel);

	return async (action) => {
		const modelDirectory = context.app.database.store.getValue("speechModelDirectory");
		if (modelDirectory === "") return openSetup(NO_NOTICE, action);
		const lookup = await findModelFiles(modelDirectory);
		if (lookup.status === "found") action();
		else openSetup(describeDirectoryProblem(lookup), action);
	};
}
