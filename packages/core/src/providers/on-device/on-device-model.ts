import type { ChatErrorCode } from "../../chat/chat-error";
import type { ChatProvider } from "../chat-provider";

/** Both systems hold about 4,000 tokens, which must also cover the system prompt and the reply. */
export const MAX_ON_DEVICE_CONTEXT_TOKEN_COUNT = 2_500;

export type OnDeviceAvailability = "available" | "disabled" | "unsupported" | "downloadable" | "downloading";

export const ON_DEVICE_ERROR_CODES: Record<Exclude<OnDeviceAvailability, "available">, ChatErrorCode> = {
	disabled: "on_device_disabled",
	unsupported: "on_device_unsupported",
	downloadable: "on_device_not_ready",
	downloading: "on_device_not_ready",
};

/** The operating system's language model. */
export interface OnDeviceModel extends ChatProvider {
	getAvailability(): Promise<OnDeviceAvailability>;
	/** Asks the system to download a `downloadable` model, and resolves when it has. */
	downloadModel(): Promise<void>;
}
