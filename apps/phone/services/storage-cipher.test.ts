import { storageCipher } from "./storage-cipher";

/** Follows the native module: a string input is base64, and sealed data is the nonce, ciphertext and tag. */
jest.mock("expo-crypto", () => {
	const { randomBytes, subtle } = require("node:crypto");
	const toBytes = (input) => Buffer.from(input, "base64");
	return {
		AESEncryptionKey: {
			import: (bytes) => subtle.importKey("raw", bytes, "AES-GCM", false, ["encrypt", "decrypt"]),
		},
		AESSealedData: {
			fromParts: (iv, ciphertext, tagLength) => ({
				iv: toBytes(iv),
				ciphertext: toBytes(ciphertext),
				tagLength,
			}),
		},
		async aesEncryptAsync(plaintext, key, { nonce, tagLength, additionalData }) {
			const iv = randomBytes(nonce.length);
			const algorithm = {
				name: "AES-GCM",
				iv,
				tagLength: tagLength * 8,
				additionalData: toBytes(additionalData),
			};
			const ciphertext = Buffer.from(await subtle.encrypt(algorithm, key, toBytes(plaintext)));
			return { combined: async (encoding) => Buffer.concat([iv, ciphertext]).toString(encoding) };
		},
		async aesDecryptAsync({ iv, ciphertext, tagLength }, key, { additionalData }) {
			const algorithm = {
				name: "AES-GCM",
				iv,
				tagLength: tagLength * 8,
				additionalData: toBytes(additionalData),
			};
			return new Uint8Array(await subtle.decrypt(algorithm, key, ciphertext));
		},
	};
});

function importTestKey() {
	return storageCipher.importKey(new Uint8Array(32).fill(7));
}

it("decrypts the stored format: base64 of the nonce, the encrypted bytes and the tag", async () => {
	const key = await importTestKey();

	expect(await key.decryptText("AQEBAQEBAQEBAQEBOY1KFrBPc59aL/pozfd8ihaXr9DqgBQQ0Q==", "page/1")).toBe(
		"Olá 👋",
	);
});

it.each(["", "a", "ab", "今天 👋"])("decrypts its own ciphertext of %j", async (plaintext) => {
	const key = await importTestKey();

	expect(await key.decryptText(await key.encryptText(plaintext, "page/1"), "page/1")).toBe(plaintext);
});

it("rejects a ciphertext that was stored under other associated data", async () => {
	const key = await importTestKey();
	const ciphertext = await key.encryptText("Hello", "page/1");

	await expect(key.decryptText(ciphertext, "page/2")).rejects.toMatchObject({ name: "OperationError" });
});
