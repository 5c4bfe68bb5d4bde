import type { ContextMessage } from "../../chat/context";
import type { OnDeviceAvailability } from "./on-device-model";

export interface ReplySnapshot {
	requestId: number;
	/** The whole reply so far. */
	text: string;
}

/** The JavaScript interface of the Expo module in `apps/phone/modules/on-device-model`. */
export interface SystemModel {
	getAvailability(): Promise<OnDeviceAvailability>;
	downloadModel(): Promise<void>;
	/**
	 * Resolves with the whole reply, or rejects with an error that has a `code`. The roles of `messages`
	 * alternate, and the first and last are `user`.
	 */
	generateReply(requestId: number, system: string, messages: ContextMessage[]): Promise<string>;
	/** Does nothing if the request has ended. */
	cancelReply(requestId: number): Promise<void>;
	addListener(eventName: "onReplySnapshot", listener: (snapshot: ReplySnapshot) => void): { remove(): void };
}
