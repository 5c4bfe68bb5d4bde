export type ImportErrorCode =
	| "file_empty"
	| "file_too_large"
	| "file_unreadable"
	| "not_an_export"
	| "newer_version"
	| "file_truncated"
	| "invalid_json"
	| "invalid_value"
	| "storage_failed";

export class ImportError extends Error {
	readonly code: ImportErrorCode;
	/** For `invalid_value`, the path of the value, such as `messages[3].createdAt`. */
	readonly valuePath: string | undefined;

	constructor(code: ImportErrorCode, valuePath?: string) {
		super(`Import failed with code ${code}${valuePath ? ` at ${valuePath}` : ""}`);
		this.code = code;
		this.valuePath = valuePath;
	}
}
