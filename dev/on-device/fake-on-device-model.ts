import { ChatError } from "@amble/core/chat/chat-error";
import type { ChatContext } from "@amble/core/chat/context";
import {
	ON_DEVICE_ERROR_CODES,
	type OnDeviceAvailability,
	type OnDeviceModel,
} from "@amble/core/providers/on-device/on-device-model";
import { waitForTimeout } from "@amble/core/utilities/promises";
import { createReplySource, type ReplyControls } from "../../test/fakes/reply-source";

export interface FakeOnDeviceModel extends OnDeviceModel, ReplyControls {
	/** The context of each request that the model answered. */
	contexts: ChatContext[];
	/** As on a phone, the app sees the change when it next enters the foreground. */
	setAvailability(availability: OnDeviceAvailability): void;
}

export function createFakeOnDeviceModel({
	tokenIntervalMs = 0,
	downloadDurationMs = 0,
} = {}): FakeOnDeviceModel {
	const { streamTokens, ...replyControls } = createReplySource(tokenIntervalMs);
	const contexts: ChatContext[] = [];
	let availability: OnDeviceAvailability = "available";

	return {
		...replyControls,
		contexts,
		setAvailability(value) {
			availability = value;
		},
		getAvailability: async () => availability,
		async downloadModel() {
			availability = "downloading";
			if (downloadDurationMs > 0) await waitForTimeout(downloadDurationMs);
			availability = "available";
		},
		async *streamReply({ context, signal }) {
			if (availability !== "available") throw new ChatError(ON_DEVICE_ERROR_CODES[availability]);
			contexts.push(context);
			for await (const text of streamTokens(context, signal)) yield { type: "text", text };
		},
	};
}
