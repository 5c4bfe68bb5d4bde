export interface OutputFile {
	/** Valid on every file system, with its extension. */
	name: string;
	mimeType: "application/json" | "text/markdown";
	/** Can be iterated once. */
	chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

/** Gives `file` to the user. Resolves with "saved" only after it has consumed every chunk. */
export type SaveFile = (file: OutputFile) => Promise<"saved" | "cancelled">;

export interface InputFile {
	/** Zero if the platform does not report a size. */
	sizeBytes: number;
	readChunks(): AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
