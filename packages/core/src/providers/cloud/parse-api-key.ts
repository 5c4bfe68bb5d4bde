import type { CloudVendor } from "../provider-ids";

const MIN_API_KEY_LENGTH = 8;
const MAX_API_KEY_LENGTH = 512;
const INVISIBLE_CHARACTER_PATTERN = /\p{Cf}/gu;
/** The text before a key that was copied from a shell assignment or an HTTP header. */
const LABEL_PATTERN = /^((export\s+)?\w+_KEY\s*=|(authorization:\s*)?bearer\s)\s*/i;
const ENCLOSING_QUOTES_PATTERN = /^["'`“‘]|["'`”’]$/g;
const API_KEY_PATTERN = /^[\w.+/=-]+$/;
/** A vendor's console abbreviates a key that it no longer shows in full. */
const ABBREVIATION_PATTERN = /\.{3}|[…*•]/;

/** Mistral's keys have no prefix. */
const KEY_PREFIXES: readonly (readonly [string, CloudVendor])[] = [
	["sk-ant-", "anthropic"],
	["sk-proj-", "openai"],
	["sk-svcacct-", "openai"],
	["AIza", "gemini"],
	["xai-", "xai"],
];

export type ApiKeyProblem =
	| { status: "empty" | "incomplete" | "tooLong" | "invalidCharacters" }
	| { status: "otherVendor"; vendor: CloudVendor };

export type ApiKeyParseResult = { status: "valid"; apiKey: string } | ApiKeyProblem;

/** Extracts a key from pasted text. A key of another vendor is refused, because a request would disclose it. */
export function parseApiKey(input: string, vendor: CloudVendor): ApiKeyParseResult {
	const apiKey = input
		.replace(INVISIBLE_CHARACTER_PATTERN, "")
		.trim()
		.replace(LABEL_PATTERN, "")
		.replace(ENCLOSING_QUOTES_PATTERN, "");
	if (apiKey === "") return { status: "empty" };
	if (apiKey.length > MAX_API_KEY_LENGTH) return { status: "tooLong" };
	if (apiKey.length < MIN_API_KEY_LENGTH || ABBREVIATION_PATTERN.test(apiKey))
		return { status: "incomplete" };
	if (!API_KEY_PATTERN.test(apiKey)) return { status: "invalidCharacters" };
	const issuer = KEY_PREFIXES.find(([prefix]) => apiKey.startsWith(prefix))?.[1] ?? vendor;
	return issuer === vendor ? { status: "valid", apiKey } : { status: "otherVendor", vendor: issuer };
}
