import type { StorageCipher } from "@amble/core/services";
import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from "expo-crypto";

const NONCE_BYTES = 12;
const NONCE_BASE64_LENGTH = (NONCE_BYTES / 3) * 4;
const TAG_BYTES = 16;

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

/** On Android, `AESSealedData.fromCombined` rejects the base64 that its type allows. `fromParts` accepts it. */
function parseCiphertext(ciphertext: string): AESSealedData {
	const nonce = ciphertext.slice(0, NONCE_BASE64_LENGTH);
	return AESSealedData.fromParts(nonce, ciphertext.slice(NONCE_BASE64_LENGTH), TAG_BYTES);
}

export const storageCipher: StorageCipher = {
	async importKey(keyBytes) {
		const key = await AESEncryptionKey.import(keyBytes);
		return {
			async encryptText(plaintext, associatedData) {
				const sealedData = await aesEncryptAsync(textEncoder.encode(plaintext), key, {
					nonce: { length: NONCE_BYTES },
					tagLength: TAG_BYTES,
					additionalData: textEncoder.encode(associatedData),
				});
				return sealedData.combined("base64");
			},
			async decryptText(ciphertext, associatedData) {
				const additionalData = textEncoder.encode(associatedData);
				return textDecoder.decode(
					await aesDecryptAsync(parseCiphertext(ciphertext), key, { additionalData }),
				);
			},
		};
	},
};
