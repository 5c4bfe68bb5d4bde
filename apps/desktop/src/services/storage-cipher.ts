import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import type { StorageCipher } from "@amble/core/services";

const ALGORITHM = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const storageCipher: StorageCipher = {
	importKey: async (keyBytes) => ({
		async encryptText(plaintext, associatedData) {
			const nonce = randomBytes(NONCE_BYTES);
			const cipher = createCipheriv(ALGORITHM, keyBytes, nonce).setAAD(Buffer.from(associatedData));
			const parts = [nonce, cipher.update(plaintext, "utf8"), cipher.final(), cipher.getAuthTag()];
			return Buffer.concat(parts).toString("base64");
		},
		async decryptText(ciphertext, associatedData) {
			const bytes = Buffer.from(ciphertext, "base64");
			const decipher = createDecipheriv(ALGORITHM, keyBytes, bytes.subarray(0, NONCE_BYTES), {
				authTagLength: TAG_BYTES,
			})
				.setAAD(Buffer.from(associatedData))
				.setAuthTag(bytes.subarray(-TAG_BYTES));
			const parts = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
			return Buffer.concat(parts).toString("utf8");
		},
	}),
};
