import { renameConversation } from "@amble/core/conversations/actions";
import { saveUnsentText } from "@amble/core/conversations/unsent-text";
import { saveApiKey } from "@amble/core/providers/cloud/api-keys";
import { CLOUD_VENDORS } from "@amble/core/providers/provider-ids";
import { exportToText } from "../support/test-transfer";
import { CONVERSATION_ID, completeTurn, startDesktopWithRunner, startPairedPhone } from "./support/fixtures";

const PRIVATE_TEXT = "My locker is 4471";

/** Returns a paired phone and desktop that hold every kind of secret and private text. */
async function startUsedDevices() {
	const host = await startDesktopWithRunner("alternative", { reply: PRIVATE_TEXT });
	const phone = await startPairedPhone(host);
	await completeTurn(phone, PRIVATE_TEXT);
	await renameConversation(phone.database, CONVERSATION_ID, PRIVATE_TEXT);
	await saveUnsentText(phone.database, CONVERSATION_ID, PRIVATE_TEXT);
	await phone.database.saveSettings({ instructions: PRIVATE_TEXT });
	for (const vendor of CLOUD_VENDORS) await saveApiKey(phone.database, vendor, `test-key-of-${vendor}-7Qx2`);
	await host.app.runner.setToken("runner-secret-k3Fz");
	return { phone, desktop: { database: host.app.database, storage: host.storage } };
}

function findSecretNames({ phone, desktop }, text) {
	const secrets = [phone, desktop].flatMap(({ storage }) => [...storage.secretStorage.secrets]);
	return secrets.filter(([, secret]) => text.includes(secret)).map(([name]) => name);
}

/** Also decodes each value, because base64 alone would hide a text from the search. */
function dumpStorage({ keyValueStorage }) {
	return [...keyValueStorage.items]
		.map(([key, value]) => `${key} ${value} ${Buffer.from(value, "base64")}`)
		.join("\n");
}

async function decryptStorage({ keyValueStorage, secretStorage, storageCipher }) {
	const storageKey = await storageCipher.importKey(
		Buffer.from(secretStorage.secrets.get("storage-key"), "hex"),
	);
	const items = [...keyValueStorage.items].filter(([key]) => key !== "format-version");
	return (await Promise.all(items.map(([key, value]) => storageKey.decryptText(value, key)))).join("\n");
}

it("keeps each secret in the secure storage of one device", async () => {
	const { phone, desktop } = await startUsedDevices();

	expect([phone, desktop].map(({ storage }) => [...storage.secretStorage.secrets.keys()].sort())).toEqual([
		[
			"api-key.anthropic",
			"api-key.gemini",
			"api-key.mistral",
			"api-key.openai",
			"api-key.xai",
			"device-token",
			"storage-key",
		],
		["host-key", "runner-token.alternative", "storage-key"],
	]);
});

it("exports no hash of a device token", async () => {
	const { phone, desktop } = await startUsedDevices();

	expect(JSON.parse(await exportToText(desktop.database)).pairedDevices).toEqual([
		{ deviceId: phone.database.deviceId, name: "Pixel", pairedAt: expect.any(String), revoked: false },
	]);
});

describe.each(["phone", "desktop"])("the %s", (deviceName) => {
	it("exports no secret", async () => {
		const devices = await startUsedDevices();

		const exportText = await exportToText(devices[deviceName].database);

		expect(exportText).toContain(PRIVATE_TEXT);
		expect(findSecretNames(devices, exportText)).toEqual([]);
	});

	it("stores no secret outside secure storage, encrypted or not", async () => {
		const devices = await startUsedDevices();
		const { storage } = devices[deviceName];

		const storedText = dumpStorage(storage) + (await decryptStorage(storage));

		expect(storedText).toContain(PRIVATE_TEXT);
		expect(findSecretNames(devices, storedText)).toEqual([]);
	});

	it("stores no readable message, title, unsent text or instructions", async () => {
		const devices = await startUsedDevices();

		expect(dumpStorage(devices[deviceName].storage)).not.toContain(PRIVATE_TEXT);
	});
});
