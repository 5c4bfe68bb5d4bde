import type { RunnerKind } from "@amble/core/providers/provider-ids";

const DEFAULT_PORTS: Record<RunnerKind, number> = { primary: 11_434, alternative: 1_234 };
const MAX_URL_LENGTH = 2_048;
const SCHEME_PATTERN = /^https?:?$/i;
const URL_PATTERN = /^(?:(?<scheme>[a-z]+):\/\/+)?(?<authority>[^/?#\s]+)(?<path>\S*)$/i;
const API_SUFFIX_PATTERN =
	/(\/api|\/v[01])+(\/(chat\/completions|completions|responses|chat|generate|models|tags|version))?$/i;
/** A runner prints a wildcard address when it listens on every interface, but Windows cannot connect to one. */
const WILDCARD_REPLACEMENTS = new Map([
	["0.0.0.0", "127.0.0.1"],
	["[::]", "[::1]"],
]);

export function getDefaultRunnerUrl(runner: RunnerKind): string {
	return `http://127.0.0.1:${DEFAULT_PORTS[runner]}`;
}

/**
 * Takes a URL as people type it, and returns the base URL with no API suffix or trailing slash. An http URL with
 * neither a port nor a proxy path gets the runner's default port. Returns undefined for anything but an http or
 * https URL without credentials.
 */
export function normalizeRunnerUrl(input: string, runner: RunnerKind): string | undefined {
	const text = input.normalize("NFKC").trim();
	if (text === "") return getDefaultRunnerUrl(runner);
	if (text.length > MAX_URL_LENGTH) return undefined;
	const { scheme = "http", authority = "", path = "" } = URL_PATTERN.exec(text)?.groups ?? {};
	const host = authority.replace(/^:?(\d+)$/, "127.0.0.1:$1");
	const urlText = `${scheme}://${host}${path}`;
	// In a mistyped "http:/host" or "http//host", the scheme is in the host's position.
	if (!SCHEME_PATTERN.test(scheme) || SCHEME_PATTERN.test(host) || !URL.canParse(urlText)) return undefined;

	const url = new URL(urlText);
	if (url.username || url.password) return undefined;
	const proxyPath = url.pathname.replace(/\/+/g, "/").replace(/\/$/, "").replace(API_SUFFIX_PATTERN, "");
	const hostname = WILDCARD_REPLACEMENTS.get(url.hostname) ?? url.hostname;
	// `url.port` is empty for a typed port 80 too.
	const typedPort = /:(\d+)$/.exec(host)?.[1];
	const port = url.protocol === "http:" && proxyPath === "" ? (typedPort ?? DEFAULT_PORTS[runner]) : url.port;
	return `${url.protocol}//${hostname}${port ? `:${port}` : ""}${proxyPath}`;
}
