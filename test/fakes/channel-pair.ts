import type { SecureChannel } from "@amble/core/connection/secure-channel";
import { createEmitter } from "@amble/core/utilities/emitter";
import { flushPromises } from "../support/flush-promises";

export type ChannelEnd = "phone" | "host";

interface Frame {
	eventName: string;
	json: string;
}

/** Two connected channels without encryption. A frame waits in `queues[receiver]` until the test delivers it. */
export function createChannelPair() {
	const queues: Record<ChannelEnd, Frame[]> = { phone: [], host: [] };
	const frames = { phone: createEmitter<Frame>(), host: createEmitter<Frame>() };
	const closings = createEmitter();
	let isClosed = false;

	function close(): void {
		if (isClosed) return;
		isClosed = true;
		closings.emit();
	}

	function createChannel(end: ChannelEnd, peerEnd: ChannelEnd): SecureChannel {
		return {
			sendEvent: (eventName, payload) => queues[peerEnd].push({ eventName, json: JSON.stringify(payload) }),
			onEvent: (eventName, listener) =>
				frames[end].subscribe((frame) => frame.eventName === eventName && listener(JSON.parse(frame.json))),
			onClose: closings.subscribe,
			isClosed: () => isClosed,
			close,
		};
	}

	/** Returns the delivered frame, after the receiver has processed it. */
	async function deliverFrame(receiver: ChannelEnd): Promise<Frame | undefined> {
		const frame = isClosed ? undefined : queues[receiver].shift();
		if (frame) frames[receiver].emit(frame);
		await flushPromises();
		return frame;
	}

	async function deliverAllFrames(): Promise<Frame[]> {
		const deliveredFrames: (Frame | undefined)[] = [];
		await flushPromises();
		while (!isClosed && queues.host.length + queues.phone.length > 0) {
			deliveredFrames.push(await deliverFrame("host"), await deliverFrame("phone"));
		}
		return deliveredFrames.filter((frame) => frame !== undefined);
	}

	return {
		phone: createChannel("phone", "host"),
		host: createChannel("host", "phone"),
		queues,
		deliverFrame,
		deliverAllFrames,
		close,
	};
}
