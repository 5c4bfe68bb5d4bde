import { concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { createEmitter, type Unsubscribe } from "../utilities/emitter";
import { type EventName, type EventPayloads, parseEventPayload } from "./events";
import { decodeJson, encodeJson } from "./json-bytes";
import type { Session } from "./noise";

const MAX_NOISE_MESSAGE_BYTES = 65_535;
const TAG_BYTES = 16;

/** The part of a Socket.IO client or server socket that the channel uses. */
export interface ChannelSocket {
	emit(eventName: string, frame: Uint8Array): unknown;
	onAny(listener: (eventName: string, frame: unknown) => void): unknown;
	on(eventName: "disconnect", listener: () => void): unknown;
	disconnect(): unknown;
}

/** Encrypted, validated events. A frame that fails decryption or validation closes the channel. */
export interface SecureChannel {
	/** Does nothing after the channel has closed. */
	sendEvent<Name extends EventName>(eventName: Name, payload: EventPayloads[Name]): void;
	onEvent<Name extends EventName>(
		eventName: Name,
		listener: (payload: EventPayloads[Name]) => void,
	): Unsubscribe;
	onClose(listener: () => void): Unsubscribe;
	isClosed(): boolean;
	close(): void;
}

function transformChunks(
	bytes: Uint8Array,
	chunkLength: number,
	transformChunk: (chunk: Uint8Array) => Uint8Array,
): Uint8Array {
	const chunks: Uint8Array[] = [];
	for (let offset = 0; offset < bytes.length; offset += chunkLength) {
		chunks.push(transformChunk(bytes.subarray(offset, offset + chunkLength)));
	}
	return concatBytes(...chunks);
}

/** Node delivers a Buffer, and React Native an ArrayBuffer. */
function getFrameBytes(frame: unknown): Uint8Array {
	if (ArrayBuffer.isView(frame)) return new Uint8Array(frame.buffer, frame.byteOffset, frame.byteLength);
	if (frame instanceof ArrayBuffer) return new Uint8Array(frame);
	throw new TypeError(`frame must be binary, received ${typeof frame}`);
}

export function createSecureChannel(
	socket: ChannelSocket,
	session: Session,
	role: "phone" | "host",
): SecureChannel {
	const events = createEmitter<{ eventName: string; payload: unknown }>();
	const closeEvents = createEmitter();
	let isClosed = false;

	function close(): void {
		if (isClosed) return;
		isClosed = true;
		socket.disconnect();
		closeEvents.emit();
	}

	/** The event name is the associated data, so a frame cannot be replayed under another name. */
	function openFrame(eventName: string, frame: unknown): unknown {
		const plaintext = transformChunks(getFrameBytes(frame), MAX_NOISE_MESSAGE_BYTES, (chunk) =>
			session.receiver.decrypt(utf8ToBytes(eventName), chunk),
		);
		// Truncation at a chunk boundary leaves invalid JSON, so decodeJson rejects it.
		return parseEventPayload(role, eventName, decodeJson(plaintext));
	}

	socket.on("disconnect", close);
	socket.onAny((eventName, frame) => {
		if (isClosed) return;
		let payload: unknown;
		try {
			payload = openFrame(eventName, frame);
		} catch {
			return close();
		}
		events.emit({ eventName, payload });
	});

	return {
		sendEvent(eventName, payload) {
			if (isClosed) return;
			const frame = transformChunks(encodeJson(payload), MAX_NOISE_MESSAGE_BYTES - TAG_BYTES, (chunk) =>
				session.sender.encrypt(utf8ToBytes(eventName), chunk),
			);
			socket.emit(eventName, frame);
		},
		onEvent: (eventName, listener) =>
			events.subscribe((event) => {
				// openFrame has validated the payload against the schema of this event name.
				if (event.eventName === eventName) listener(event.payload as EventPayloads[typeof eventName]);
			}),
		onClose: closeEvents.subscribe,
		isClosed: () => isClosed,
		close,
	};
}
