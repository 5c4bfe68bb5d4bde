import { sha256 } from "@noble/hashes/sha2.js";
import { hexToBytes } from "@noble/hashes/utils.js";
import { base32crockford } from "@scure/base";
import { z } from "zod";
import { hostAddressListSchema, portSchema } from "./host-address";

const PAYLOAD_PREFIX = "amble-pairing/1:";
const FINGERPRINT_BYTES = 10;

export const hostPublicKeySchema = z.string().regex(/^[0-9a-f]{64}$/);

const pairingPayloadSchema = z.object({
	addresses: hostAddressListSchema.min(1),
	port: portSchema,
	hostPublicKey: hostPublicKeySchema,
	code: z.string().regex(/^\d{6}$/),
});

export type PairingPayload = z.infer<typeof pairingPayloadSchema>;

/** Returns the text of the QR code. It is not a link, so that no web page can start a pairing. */
export function encodePairingPayload(payload: PairingPayload): string {
	return PAYLOAD_PREFIX + JSON.stringify(payload);
}

/** Returns undefined for the text of any other QR code. */
export function parsePairingPayload(text: string): PairingPayload | undefined {
	if (!text.startsWith(PAYLOAD_PREFIX)) return undefined;
	try {
		return pairingPayloadSchema.parse(JSON.parse(text.slice(PAYLOAD_PREFIX.length)));
	} catch {
		return undefined;
	}
}

/** Formats 80 bits of the key's SHA-256 as four groups of four characters. */
export function formatFingerprint(hostPublicKey: string): string {
	const digest = sha256(hexToBytes(hostPublicKey)).subarray(0, FINGERPRINT_BYTES);
	return base32crockford.encode(digest).replace(/(.{4})(?=.)/g, "$1 ");
}
