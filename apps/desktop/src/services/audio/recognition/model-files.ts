import { readdir } from "node:fs/promises";
import path from "node:path";

/** The paths of the files of a streaming transducer model. */
export interface ModelFiles {
	encoder: string;
	decoder: string;
	joiner: string;
	tokens: string;
}

export type ModelDirectoryProblem =
	{ status: "directoryUnreadable" } | { status: "filesMissing"; missingNames: string[] };

/** The first pattern that matches wins. An 8-bit encoder and joiner are faster; the decoder is small anyway. */
const FILE_PATTERNS: [displayName: string, ...patterns: RegExp[]][] = [
	["encoder.onnx", /^encoder.*\.int8\.onnx$/, /^encoder.*\.onnx$/],
	["decoder.onnx", /^decoder.*(?<!\.int8)\.onnx$/, /^decoder.*\.onnx$/],
	["joiner.onnx", /^joiner.*\.int8\.onnx$/, /^joiner.*\.onnx$/],
	["tokens.txt", /^tokens\.txt$/],
];

export async function findModelFiles(
	modelDirectory: string,
): Promise<{ status: "found"; files: ModelFiles } | ModelDirectoryProblem> {
	const fileNames = await readdir(modelDirectory).catch(() => undefined);
	if (!fileNames) return { status: "directoryUnreadable" };

	const filePaths = FILE_PATTERNS.map(([, ...patterns]) => {
		const [fileName] = patterns.flatMap((pattern) => fileNames.filter((name) => pattern.test(name)).sort());
		return fileName && path.join(modelDirectory, fileName);
	});
	const [encoder, decoder, joiner, tokens] = filePaths;
	if (encoder && decoder && joiner && tokens)
		return { status: "found", files: { encoder, decoder, joiner, tokens } };
	const missingNames = FILE_PATTERNS.filter((_, index) => !filePaths[index]).map(
		([displayName]) => displayName,
	);
	return { status: "filesMissing", missingNames };
}
