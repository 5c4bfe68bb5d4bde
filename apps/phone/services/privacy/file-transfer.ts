import type { OutputFile } from "@amble/core/conversations/files";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { PrivacyServices } from "./privacy-services";

const SHARING_DIRECTORY_NAME = "Sharing";
/** The name that expo-document-picker uses for its copies. */
const PICKER_DIRECTORY_NAME = "DocumentPicker";
const READ_CHUNK_BYTES = 65_536;
/** On Android, the receiving app can still be reading a file after `shareAsync` has resolved. */
const ANDROID_RETENTION_MS = 10 * 60_000;

type FileTransfer = Pick<PrivacyServices, "shareFile" | "pickFile" | "deleteCachedFiles">;

function deleteIfPresent(entry: File | Directory | undefined): void {
	try {
		if (entry?.exists) entry.delete();
	} catch {
		// The next launch deletes the cache directories again.
	}
}

async function writeChunks(file: File, chunks: OutputFile["chunks"]): Promise<void> {
	file.create({ intermediates: true, overwrite: true });
	const handle = file.open(FileMode.WriteOnly);
	try {
		for await (const chunk of chunks) handle.writeBytes(chunk);
	} finally {
		handle.close();
	}
}

function* readChunks(file: File): Generator<Uint8Array> {
	const handle = file.open(FileMode.ReadOnly);
	try {
		let chunk = handle.readBytes(READ_CHUNK_BYTES);
		while (chunk.length > 0) {
			yield chunk;
			chunk = handle.readBytes(READ_CHUNK_BYTES);
		}
	} finally {
		handle.close();
	}
}

export function createFileTransfer(): FileTransfer {
	let pickedCopy: File | undefined;
	let deletionTimer: ReturnType<typeof setTimeout> | undefined;

	function deleteSharedFiles(): void {
		clearTimeout(deletionTimer);
		deleteIfPresent(new Directory(Paths.cache, SHARING_DIRECTORY_NAME));
	}

	return {
		async shareFile({ name, mimeType, chunks }) {
			clearTimeout(deletionTimer);
			try {
				const file = new File(Paths.cache, SHARING_DIRECTORY_NAME, name);
				await writeChunks(file, chunks);
				await shareAsync(file.uri, { mimeType });
			} catch (error) {
				deleteSharedFiles();
				throw error;
			}
			if (Platform.OS === "android") deletionTimer = setTimeout(deleteSharedFiles, ANDROID_RETENTION_MS);
			else deleteSharedFiles();
			return "saved";
		},
		async pickFile() {
			// The iOS picker always returns a copy. There is no type filter, because some Android file providers
			// report JSON as application/octet-stream.
			const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === "android" });
			if (!assets?.[0]) return undefined;
			const file = new File(assets[0].uri);
			pickedCopy = file;
			return { sizeBytes: file.size, readChunks: () => readChunks(file) };
		},
		deleteCachedFiles() {
			deleteSharedFiles();
			deleteIfPresent(pickedCopy);
			deleteIfPresent(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
		},
	};
}
