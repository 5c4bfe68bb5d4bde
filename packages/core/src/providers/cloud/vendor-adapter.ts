import type { ZodType } from "zod";
import type { ChatErrorCode } from "../../chat/chat-error";
import type { ModelSettings } from "../stream-language-model";

/** Sends a GET request and validates the body with `schema`. Rejects with a ChatError. */
export type FetchJson = <Body>(
	url: string,
	headers: Record<string, string>,
	schema: ZodType<Body>,
) => Promise<Body>;

/** Patterns of an error body, in order of precedence. */
export type ErrorPatterns = readonly (readonly [RegExp, ChatErrorCode])[];

/** The parts of a CloudProvider that differ between vendors. */
export interface VendorAdapter {
	createModelSettings(modelId: string, apiKey: string, fetch: typeof globalThis.fetch): ModelSettings;
	/** Returns the ids of the models that can chat. */
	listModels(apiKey: string, fetchJson: FetchJson): Promise<string[]>;
	/** Identifies the errors that the status code alone does not. */
	errorPatterns: ErrorPatterns;
}
