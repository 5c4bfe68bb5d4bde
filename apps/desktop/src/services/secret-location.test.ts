import { statSync } from "node:fs";
import { join } from "node:path";
import { AsyncEntry } from "@napi-rs/keyring";
import { createTemporaryDirectory } from "../../../../test/support/temporary-directory";
import { openSecretStorage } from "./secret-location";

jest.mock("@napi-rs/keyring", () => ({ AsyncEntry: jest.fn() }));

function enableKeyring() {
	const passwords = new Map();
	AsyncEntry.mockImplementation((_service, account) => ({
		getPassword: async () => passwords.get(account) ?? null,
		setPassword: async (password) => void passwords.set(account, password),
		deleteCredential: async () => passwords.delete(account),
	}));
	return passwords;
}

function disableKeyring() {
	AsyncEntry.mockImplementation(() => {
		throw new Error("PlatformFailure");
	});
}

async function createDirectoryWithSecret(value) {
	const dataDirectory = createTemporaryDirectory();
	await (await openSecretStorage(dataDirectory)).secretStorage.setSecret("storage-key", value);
	return dataDirectory;
}

async function readSecret(dataDirectory) {
	return (await openSecretStorage(dataDirectory)).secretStorage.getSecret("storage-key");
}

describe("a first run with a keyring", () => {
	it("stores secrets in it, separately for each data directory", async () => {
		const passwords = enableKeyring();

		await createDirectoryWithSecret("first");
		await createDirectoryWithSecret("second");

		expect([...passwords.values()]).toEqual(["first", "second"]);
	});

	it("never falls back to a file later", async () => {
		enableKeyring();
		const dataDirectory = await createDirectoryWithSecret("key");

		disableKeyring();

		await expect(readSecret(dataDirectory)).rejects.toThrow("PlatformFailure");
	});
});

describe("a first run without a keyring", () => {
	it("stores secrets in a file that only its owner can read", async () => {
		disableKeyring();

		const dataDirectory = await createDirectoryWithSecret("key");

		expect(statSync(join(dataDirectory, "amble-secrets.json")).mode & 0o777).toBe(0o600);
	});

	it("keeps using the file when a keyring appears", async () => {
		disableKeyring();
		const dataDirectory = await createDirectoryWithSecret("key");

		enableKeyring();

		expect(await readSecret(dataDirectory)).toBe("key");
	});
});
