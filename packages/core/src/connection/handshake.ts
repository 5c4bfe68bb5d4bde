import { bytesToHex, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { z } from "zod";
import type { GetRandomBytes } from "../services";
import { hostAddressListSchema } from "./host-address";
import { decodeJson, encodeJson } from "./json-bytes";
import { acceptHandshake, generateKeyPair, initiateHandshake, type KeyPair, type Session } from "./noise";

const PROLOGUE = utf8ToBytes("amble/1");
const MAX_HANDSHAKE_LENGTH = 16_384;
export const MAX_DEVICE_NAME_LENGTH = 60;

const handshakeMessageSchema = z.string().max(MAX_HANDSHAKE_LENGTH);

const requestSchema = z.discriminatedUnion("type", [
	z.object({ type: z.literal("connect"), deviceToken: z.string().max(128) }),
	/** Finds an address that answers, before the single-use pairing code is sent. */
	z.object({ type: z.literal("probe") }),
	z.object({
		type: z.literal("pair"),
		pairingCode: z.string().regex(/^\d{6}$/),
		deviceId: z.uuid(),
		deviceName: z.string().max(2 * MAX_DEVICE_NAME_LENGTH),
	}),
]);

export const pairingRefusalSchema = z.enum(["invalidCode", "expiredCode", "locked", "hostStorageFailed"]);

const responseSchema = z.union([
	z.object({ status: z.literal([200, 401, "reachable"]) }),
	z.object({ status: pairingRefusalSchema }),
	z.object({
		status: z.literal("paired"),
		hostId: z.uuid(),
		hostName: z.string().max(255),
		deviceToken: z.string().max(128),
		addresses: hostAddressListSchema,
	}),
]);

export type PairingRefusal = z.infer<typeof pairingRefusalSchema>;
export type HandshakeRequest = z.infer<typeof requestSchema>;
export type HandshakeResponse = z.infer<typeof responseSchema>;

interface SealedRequest {
	message: string;
	/** Throws unless `responseMessage` comes from the holder of the host key and answers this request. */
	openResponse(responseMessage: unknown): { response: HandshakeResponse; session: Session };
}

interface OpenedRequest {
	request: HandshakeRequest;
	sealResponse(response: HandshakeResponse): { message: string; session: Session };
}

function decodeMessage(message: unknown): Uint8Array {
	return hexToBytes(handshakeMessageSchema.parse(message));
}

/** The phone's side. `message` travels as `auth.handshake`. */
export function sealHandshakeRequest(
	request: HandshakeRequest,
	hostPublicKey: string,
	getRandomBytes: GetRandomBytes,
): SealedRequest {
	const ephemeralKeyPair = generateKeyPair(getRandomBytes(32));
	const handshake = initiateHandshake(
		PROLOGUE,
		hexToBytes(hostPublicKey),
		ephemeralKeyPair,
		encodeJson(request),
	);
	return {
		message: bytesToHex(handshake.message),
		openResponse(responseMessage) {
			const { payload, session } = handshake.readResponse(decodeMessage(responseMessage));
			return { response: responseSchema.parse(decodeJson(payload)), session };
		},
	};
}

/**
 * The host's side. Throws for an invalid `message`. A response with status 200 travels as `connection:accept`,
 * and every other response as the `data` of a `connect_error`.
 */
export function openHandshakeRequest(
	message: unknown,
	hostKeyPair: KeyPair,
	getRandomBytes: GetRandomBytes,
): OpenedRequest {
	const handshake = acceptHandshake(PROLOGUE, hostKeyPair, decodeMessage(message));
	return {
		request: requestSchema.parse(decodeJson(handshake.payload)),
		sealResponse(response) {
			const result = handshake.writeResponse(generateKeyPair(getRandomBytes(32)), encodeJson(response));
			return { message: bytesToHex(result.message), session: result.session };
		},
	};
}
