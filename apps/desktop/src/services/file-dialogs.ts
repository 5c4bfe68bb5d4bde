import { execFile } from "node:child_process";

export type FileDialogRequest =
	| { kind: "openFile" | "openDirectory"; title: string }
	| { kind: "saveFile"; title: string; fileName: string };

/** Resolves with the chosen path, or undefined if the user cancels. Rejects with FileDialogError. */
export type ChoosePath = (request: FileDialogRequest) => Promise<string | undefined>;

export class FileDialogError extends Error {
	constructor(program: string, code: unknown) {
		super(`The file dialog program ${program} failed with code ${code}`);
		this.name = "FileDialogError";
	}
}

interface DialogCommand {
	program: string;
	parameters: string[];
}

/** zenity and osascript both exit with this code when the user cancels. */
const CANCELLED_EXIT_CODE = 1;

const APPLESCRIPT_EXPRESSIONS = {
	openFile: "choose file with prompt (item 1 of argv)",
	openDirectory: "choose folder with prompt (item 1 of argv)",
	saveFile: "choose file name with prompt (item 1 of argv) default name (item 2 of argv)",
};

const POWERSHELL_STATEMENTS = {
	openFile: "$dialog = [Windows.Forms.OpenFileDialog]@{ Title = $env:AMBLE_DIALOG_TITLE }",
	openDirectory: "$dialog = [Windows.Forms.FolderBrowserDialog]@{ Description = $env:AMBLE_DIALOG_TITLE }",
	saveFile:
		"$dialog = [Windows.Forms.SaveFileDialog]@{ Title = $env:AMBLE_DIALOG_TITLE; FileName = $env:AMBLE_DIALOG_FILE_NAME }",
};

function getFileName(request: FileDialogRequest): string {
	return request.kind === "saveFile" ? request.fileName : "";
}

/** The title and the file name travel as parameters or environment variables, never as script source. */
export function createDialogCommand(request: FileDialogRequest, platform: NodeJS.Platform): DialogCommand {
	const { kind, title } = request;
	if (platform === "darwin") {
		const script = `on run argv\nactivate\nPOSIX path of (${APPLESCRIPT_EXPRESSIONS[kind]})\nend run`;
		return { program: "osascript", parameters: ["-e", script, title, getFileName(request)] };
	}
	if (platform === "win32") {
		const script = [
			"Add-Type -AssemblyName System.Windows.Forms",
			"[Console]::OutputEncoding = [Text.UTF8Encoding]::new($false)",
			POWERSHELL_STATEMENTS[kind],
			`if ($dialog.ShowDialog() -eq 'OK') { $dialog.${kind === "openDirectory" ? "SelectedPath" : "FileName"} }`,
		].join("; ");
		return { program: "powershell.exe", parameters: ["-NoProfile", "-STA", "-Command", script] };
	}
	const modeParameters = {
		openFile: [],
		openDirectory: ["--directory"],
		saveFile: ["--save", "--confirm-overwrite", `--filename=${getFileName(request)}`],
	};
	return { program: "zenity", parameters: ["--file-selection", `--title=${title}`, ...modeParameters[kind]] };
}

/** Opens the operating system's dialog, because Slint has none. */
export const choosePath: ChoosePath = (request) => {
	const { program, parameters } = createDialogCommand(request, process.platform);
	const env = {
		...process.env,
		AMBLE_DIALOG_TITLE: request.title,
		AMBLE_DIALOG_FILE_NAME: getFileName(request),
	};
	return new Promise((resolve, reject) => {
		execFile(program, parameters, { env }, (error, output) => {
			if (error && error.code !== CANCELLED_EXIT_CODE) reject(new FileDialogError(program, error.code));
			else resolve(output.replace(/\r?\n$/, "") || undefined);
		});
	});
};
