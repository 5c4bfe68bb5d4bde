import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { choosePath } from "./file-dialogs";
import { FileWriteError, saveFile } from "./files";

jest.mock("./file-dialogs");

let directory: string;
let filePath: string;

const createFile = (chunks) => ({ name: "export.json", mimeType: "application/json", chunks });

beforeEach(async () => {
	directory = await mkdtemp(path.join(tmpdir(), "amble-"));
	filePath = path.join(directory, "export.json");
	await writeFile(filePath, "earlier export");
	jest.mocked(choosePath).mockResolvedValue(filePath);
});

afterEach(() => rm(directory, { recursive: true }));

it("writes every chunk to the chosen path", async () => {
	await saveFile(createFile([Buffer.from("new "), Buffer.from("export")]));

	expect(await readFile(filePath, "utf8")).toBe("new export");
});

it("reports a cancelled dialog", async () => {
	jest.mocked(choosePath).mockResolvedValue(undefined);

	expect(await saveFile(createFile([]))).toBe("cancelled");
});

it("leaves only the earlier file if a write fails", async () => {
	function* generateChunks() {
		yield Buffer.from("new ");
		throw new Error("ENOSPC");
	}

	await expect(saveFile(createFile(generateChunks()))).rejects.toThrow(FileWriteError);

	expect(await readdir(directory)).toEqual(["export.json"]);
	expect(await readFile(filePath, "utf8")).toBe("earlier export");
});
