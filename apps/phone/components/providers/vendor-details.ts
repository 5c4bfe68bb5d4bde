import type { CloudVendor } from "@amble/core/providers/provider-ids";

interface VendorDetails {
	keyPageUrl: string;
	/** What the vendor does with a prompt. */
	privacyNote: string;
}

export const VENDOR_DETAILS: Record<CloudVendor, VendorDetails> = {
	openai: {
		keyPageUrl: "https://platform.openai.com/api-keys",
		privacyNote:
			"Amble asks OpenAI not to store your prompts. OpenAI may still keep them for a while to check for abuse.",
	},
	anthropic: {
		keyPageUrl: "https://console.anthropic.com/settings/keys",
		privacyNote: "Anthropic may keep your prompts for a while, under the terms of your account.",
	},
	gemini: {
		keyPageUrl: "https://aistudio.google.com/apikey",
		privacyNote:
			"On Google’s free tier, your prompts may be used for training and read by people. Amble asks Google not to store them, which doesn’t change that.",
	},
	mistral: {
		keyPageUrl: "https://console.mistral.ai/api-keys",
		privacyNote: "Mistral may keep and use your prompts, under the terms of your account.",
	},
	xai: {
		keyPageUrl: "https://console.x.ai",
		privacyNote:
			"Amble asks xAI not to store your prompts. xAI may still keep them for a while to check for abuse.",
	},
};
