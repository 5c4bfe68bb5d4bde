import { createReadStream } from "node:fs";
import { rename, rm, stat, writeFile } from "node:fs/promises";
import type { InputFile, SaveFile } from "@amble/core/conversations/files";
import { choosePath } from "./file-dialogs";

export class FileWriteError extends Error {
	constructor(filePath: string, cause: unknown) {
		super(`Writing ${filePath} failed`, { cause });
		this.name = "FileWriteError";
	}
}

/** Asks where to save `file`. A failed write leaves an existing file of that name intact. */
export const saveFile: SaveFile = async (file) => {
	const filePath = await choosePath({ kind: "saveFile", title: "Save from Amble", fileName: file.name });
	if (filePath === undefined) return "cancelled";
	const temporaryPath = `${filePath}.${process.pid}.partial`;
	try {
		await writeFile(temporaryPath, file.chunks, { mode: 0o600 });
		await rename(temporaryPath, filePath);
		return "saved";
	} catch (error) {
		await rm(temporaryPath, { force: true });
		throw new FileWriteError(filePath, error);
	}
};

/** Resolves with undefined if the user cancels. */
export async function chooseInputFile(): Promise<InputFile | undefined> {
	const filePath = await choosePath({ kind: "openFile", title: "Import into Amble" });
	if (filePath === undefined) return undefined;
	return { sizeBytes: (await stat(filePath)).size, readChunks: () => createReadStream(filePath) };
}
