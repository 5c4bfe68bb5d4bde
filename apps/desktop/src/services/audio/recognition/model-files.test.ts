import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { findModelFiles } from "./model-files";

let modelDirectory: string;

function createFiles(...fileNames) {
	for (const fileName of fileNames) writeFileSync(path.join(modelDirectory, fileName), "");
}

beforeEach(() => {
	modelDirectory = mkdtempSync(path.join(tmpdir(), "amble-model-"));
});
afterEach(() => rmSync(modelDirectory, { recursive: true }));

it("prefers the 8-bit encoder and joiner and the full decoder", async () => {
	for (const name of ["encoder", "decoder", "joiner"])
		createFiles(`${name}-epoch-99.onnx`, `${name}-epoch-99.int8.onnx`);
	createFiles("tokens.txt");

	expect((await findModelFiles(modelDirectory)).files).toEqual({
		encoder: path.join(modelDirectory, "encoder-epoch-99.int8.onnx"),
		decoder: path.join(modelDirectory, "decoder-epoch-99.onnx"),
		joiner: path.join(modelDirectory, "joiner-epoch-99.int8.onnx"),
		tokens: path.join(modelDirectory, "tokens.txt"),
	});
});

it.each([".onnx", ".int8.onnx"])("accepts a model that has only %s files", async (extension) => {
	createFiles(`encoder${extension}`, `decoder${extension}`, `joiner${extension}`, "tokens.txt");

	expect((await findModelFiles(modelDirectory)).status).toBe("found");
});

it("names the missing files", async () => {
	createFiles("encoder.onnx", "decoder.onnx");

	expect(await findModelFiles(modelDirectory)).toEqual({
		status: "filesMissing",
		missingNames: ["joiner.onnx", "tokens.txt"],
	});
});

it("reports a directory that does not exist", async () => {
	expect(await findModelFiles(path.join(modelDirectory, "moved"))).toEqual({ status: "directoryUnreadable" });
});
