import { JSONParser, TokenType } from "@streamparser/json";
import { MAX_IMPORT_FILE_BYTES } from "../limits";
import { createEventLoopYielder } from "../utilities/time-slicing";
import { EXPORT_FORMAT } from "./export-format";
import type { InputFile, ProgressListener } from "./files";
import { ImportError } from "./import-error";

/** More objects and arrays than an export of the maximum size can hold. Bounds the memory for any other file. */
const MAX_CONTAINER_COUNT = 1_500_000;

interface DocumentParser {
	writeChunk(chunk: Uint8Array): void;
	getDocument(): unknown;
}

function createDocumentParser(): DocumentParser {
	const parser = new JSONParser({ paths: ["$", "$.format"] });
	let document: unknown;
	let hasFormatMarker = false;
	let containerCount = 0;

	parser.onToken = ({ token }) => {
		if (containerCount === 0 && token !== TokenType.LEFT_BRACE) {
			throw new TypeError(`The first token must be LEFT_BRACE, received ${TokenType[token]}`);
		}
		if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) containerCount += 1;
		if (containerCount > MAX_CONTAINER_COUNT) {
			throw new RangeError(
				`containerCount must be at most ${MAX_CONTAINER_COUNT}, received ${containerCount}`,
			);
		}
	};
	parser.onValue = ({ key, value }) => {
		if (key === "format") hasFormatMarker = value === EXPORT_FORMAT;
		else document = value;
	};

	return {
		writeChunk(chunk) {
			try {
				parser.write(chunk);
			} catch {
				throw new ImportError(hasFormatMarker ? "invalid_json" : "not_an_export");
			}
		},
		getDocument() {
			if (document === undefined)
				throw new ImportError(containerCount === 0 ? "file_empty" : "file_truncated");
			return document;
		},
	};
}

/**
 * Parses in chunks: as one string, a large export exceeds the Java heap on Android, and `JSON.parse` would block
 * the UI. Rejects with an ImportError, or with the error of `file.readChunks`.
 */
export async function parseImportFile(file: InputFile, onProgress: ProgressListener): Promise<unknown> {
	if (file.sizeBytes > MAX_IMPORT_FILE_BYTES) throw new ImportError("file_too_large");
	const parser = createDocumentParser();
	const yieldToEventLoop = createEventLoopYielder();
	let byteCount = 0;
	for await (const chunk of file.readChunks()) {
		byteCount += chunk.length;
		if (byteCount > MAX_IMPORT_FILE_BYTES) throw new ImportError("file_too_large");
		parser.writeChunk(chunk);
		onProgress(byteCount / Math.max(file.sizeBytes, byteCount, 1));
		await yieldToEventLoop();
	}
	return parser.getDocument();
}
