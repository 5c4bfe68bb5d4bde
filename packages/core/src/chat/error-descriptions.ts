import type { ChatErrorCode } from "./chat-error";

export interface ErrorDescription {
	title: string;
	detail: string;
}

export interface ErrorNames {
	/** "Ollama" or "LM Studio". */
	runnerName?: string;
	/** The desktop's name on the phone, and "this computer" on the desktop. */
	hostName?: string;
	providerName?: string;
}

function createDescriptions({
	runnerName = "The model runner",
	hostName = "your desktop",
	providerName = "The provider",
}: ErrorNames): Record<ChatErrorCode, ErrorDescription> {
	return {
		runner_unavailable: {
			title: `${runnerName} isn’t running`,
			detail: `Start it on ${hostName}, then try again. Your messages are saved.`,
		},
		runner_auth: {
			title: `${runnerName} refused the access token`,
			detail: `Check the token under Host on ${hostName}, then try again.`,
		},
		runner_no_model: {
			title: `${runnerName} has no chat model`,
			detail: `Add one on ${hostName}, then try again.`,
		},
		runner_failed: {
			title: `${runnerName} couldn’t run the model`,
			detail: "It may have run out of memory. Try again, or choose a smaller model.",
		},
		host_unreachable: {
			title: `Can’t reach ${hostName}`,
			detail: "Check that it’s awake, that Amble is open on it, and that you’re on the same network or VPN.",
		},
		host_not_paired: {
			title: "This phone isn’t paired",
			detail: "Pair it with your desktop again, or switch provider. Your message is saved.",
		},
		host_busy: { title: "Too many replies at once", detail: "Wait for one to finish, then try again." },
		host_storage_failed: {
			title: `Couldn’t save on ${hostName}`,
			detail: "It may be out of space. Free some up, then try again.",
		},
		key_missing: { title: `${providerName} needs a key`, detail: "Add one under Providers, then try again." },
		key_refused: {
			title: `${providerName} refused your key`,
			detail: "Check or replace the key under Providers, then try again.",
		},
		no_credit: {
			title: `${providerName} says you’re out of credit`,
			detail: "Add credit to your account there, or switch provider.",
		},
		rate_limited: { title: `${providerName} is limiting requests`, detail: "Wait a moment, then try again." },
		vendor_unavailable: {
			title: `${providerName} is having trouble`,
			detail: "The problem is on their side. Try again soon, or switch provider.",
		},
		request_rejected: {
			title: `${providerName} rejected the request`,
			detail: "Try another model, or switch provider.",
		},
		network_failed: {
			title: `${providerName} can’t be reached`,
			detail: "Check your connection, then try again.",
		},
		on_device_disabled: {
			title: "Turn on the system AI feature in Settings",
			detail: "This phone’s model works once that is on.",
		},
		on_device_unsupported: {
			title: "This phone has no on-device model",
			detail: "Use your desktop or a cloud provider instead.",
		},
		on_device_not_ready: {
			title: "This phone’s model isn’t ready",
			detail: "It has to finish downloading first. Try again later, or switch provider.",
		},
		on_device_background: {
			title: "This phone’s model needs Amble on screen",
			detail: "Keep Amble open, or switch provider.",
		},
		on_device_language: {
			title: "This phone’s model doesn’t know that language",
			detail: "Write in another language, or switch provider.",
		},
		on_device_busy: { title: "This phone’s model is busy", detail: "Wait a moment, then try again." },
		model_not_found: { title: "That model isn’t available", detail: "Choose another model, then try again." },
		context_too_long: {
			title: "Too much for this model",
			detail: "Choose a model with a longer context, or start a new conversation.",
		},
		content_refused: {
			title: "The model declined to answer",
			detail: "Put it another way, or switch provider.",
		},
		empty_reply: { title: "The model sent no answer", detail: "Try again, or choose another model." },
		reply_too_long: {
			title: "The reply got too long",
			detail: "Amble kept the first 100,000 characters. Ask for a shorter answer.",
		},
		stream_timeout: {
			title: "No answer for 60 seconds",
			detail: "The model may be busy or still loading. Try again.",
		},
		stream_interrupted: { title: "The reply was cut off", detail: "It stopped before the end. Try again." },
		no_provider: {
			title: "Choose who answers",
			detail: "Set up a provider first. Your text will wait here.",
		},
		offline_no_provider: {
			title: "No provider available offline",
			detail: "Your text will wait here until you’re back online.",
		},
		offline_switch_required: {
			title: "You’re offline",
			detail: "Switch to this phone’s model to keep going.",
		},
		consent_required: {
			title: `${providerName} hasn’t seen this conversation`,
			detail: "Allow sharing its earlier messages, or switch provider.",
		},
		message_empty: { title: "Nothing to send", detail: "Type a message first." },
		message_too_long: {
			title: "That message is too long",
			detail: "Shorten it to 8,000 characters, or send it in parts.",
		},
		question_deleted: {
			title: "Nothing to answer",
			detail: "That question was deleted. Send a new message.",
		},
		storage_failed: {
			title: "Couldn’t save",
			detail: "This device may be out of space. Free some up, then try again.",
		},
		unknown_error: { title: "Something went wrong", detail: "Try again, or choose another model." },
	};
}

/** Accepts any string, because a synced message can hold a code from a newer release. */
export function describeChatError(code: string, names: ErrorNames = {}): ErrorDescription {
	const descriptions = createDescriptions(names);
	return (
		Object.entries(descriptions).find(([knownCode]) => knownCode === code)?.[1] ?? descriptions.unknown_error
	);
}
