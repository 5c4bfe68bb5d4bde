import type { InputFile, OutputFile } from "@amble/core/conversations/files";

export interface TextFile {
	name: string;
	mimeType: string;
	text: string;
}

export async function readOutputFile({ name, mimeType, chunks }: OutputFile): Promise<TextFile> {
	const decoder = new TextDecoder();
	let text = "";
	for await (const chunk of chunks) text += decoder.decode(chunk, { stream: true });
	return { name, mimeType, text };
}

export function createInputFile(content: string | Uint8Array, chunkBytes = 65_536): InputFile {
	const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
	return {
		sizeBytes: bytes.length,
		*readChunks() {
			for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
				yield bytes.subarray(offset, offset + chunkBytes);
			}
		},
	};
}
