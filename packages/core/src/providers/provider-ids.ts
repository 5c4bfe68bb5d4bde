export const CLOUD_VENDORS = ["openai", "anthropic", "gemini", "mistral", "xai"] as const;
export const PROVIDER_IDS = ["desktopHost", "onDevice", ...CLOUD_VENDORS] as const;
export const RUNNER_KINDS = ["primary", "alternative"] as const;

export type CloudVendor = (typeof CLOUD_VENDORS)[number];
export type ProviderId = (typeof PROVIDER_IDS)[number];
export type ProviderKind = "desktopHost" | "onDevice" | "cloud";
export type RunnerKind = (typeof RUNNER_KINDS)[number];

export const PROVIDER_NAMES: Record<ProviderId, string> = {
	desktopHost: "Desktop",
	onDevice: "On-device",
	openai: "OpenAI",
	anthropic: "Anthropic",
	gemini: "Google Gemini",
	mistral: "Mistral",
	xai: "xAI",
};

export const RUNNER_NAMES: Record<RunnerKind, string> = { primary: "Ollama", alternative: "LM Studio" };

export function isProviderId(value: string): value is ProviderId {
	return PROVIDER_IDS.some((providerId) => providerId === value);
}

export function isCloudVendor(value: string): value is CloudVendor {
	return CLOUD_VENDORS.some((vendor) => vendor === value);
}

export function getProviderKind(providerId: string): ProviderKind {
	return providerId === "desktopHost" || providerId === "onDevice" ? providerId : "cloud";
}

/** Accepts any string, because a synced or imported message can name a provider that this release lacks. */
export function getProviderName(providerId: string): string {
	return isProviderId(providerId) ? PROVIDER_NAMES[providerId] : providerId;
}
