import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { closeAfterTest } from "../../../test/support/close-after-test";
import { createTemporaryDirectory } from "../../../test/support/temporary-directory";
import { readMessageTexts, storeTestConversation } from "../../../test/support/test-rows";
import { waitUntil } from "../../../test/support/wait-until";
import { startDesktopSession } from "./desktop-session";
import { openDesktopServices } from "./services/desktop-services";
import { watchSecondLaunches } from "./services/instance-lock";
import { openSecretFile } from "./services/secret-location";

async function startSession(dataDirectory, serviceOverrides = {}) {
	const services = await openDesktopServices(dataDirectory, openSecretFile);
	const fetch = jest.fn().mockRejectedValue(new TypeError("fetch failed"));
	const launchSettings = { serverOverrides: {}, runnerChanges: {} };
	return closeAfterTest(
		await startDesktopSession({ ...services, fetch, ...serviceOverrides }, launchSettings),
	);
}

async function startSessionWithConversation() {
	const dataDirectory = createTemporaryDirectory();
	const session = await startSession(dataDirectory);
	const conversationId = await storeTestConversation(getApp(session).database, ["Hello"]);
	return { dataDirectory, session, conversationId };
}

function getApp(session) {
	return session.state.getValue().app;
}

function readStoreFiles(dataDirectory) {
	const storeDirectory = join(dataDirectory, "amble-store");
	return readdirSync(storeDirectory)
		.map((fileName) => readFileSync(join(storeDirectory, fileName), "latin1"))
		.join("");
}

describe("a desktop session", () => {
	it("has the server off on the first run", async () => {
		const session = await startSession(createTemporaryDirectory());

		expect(getApp(session).server.state.getValue()).toEqual({ status: "off" });
	});

	it("has the port 8765 on the first run", async () => {
		const session = await startSession(createTemporaryDirectory());

		expect(getApp(session).server.settings.getValue().port).toBe(8765);
	});

	it("reads the conversations of the previous session", async () => {
		const { dataDirectory, session, conversationId } = await startSessionWithConversation();
		await session.close();

		const { database } = getApp(await startSession(dataDirectory));

		expect(await readMessageTexts(database, conversationId)).toEqual(["Hello"]);
	});
});

describe("deleteAllData", () => {
	it("leaves no stored key in the store's files", async () => {
		const { dataDirectory, session, conversationId } = await startSessionWithConversation();

		await session.deleteAllData();

		expect(readStoreFiles(dataDirectory)).not.toContain(conversationId);
	});

	it("starts again with a new host key", async () => {
		const { session } = await startSessionWithConversation();
		const { fingerprint } = getApp(session).server;

		await session.deleteAllData();

		expect(getApp(session).server.fingerprint).not.toBe(fingerprint);
	});

	it("keeps the user's other files in the data directory", async () => {
		const { dataDirectory, session } = await startSessionWithConversation();
		writeFileSync(join(dataDirectory, "notes.txt"), "");

		await session.deleteAllData();

		expect(existsSync(join(dataDirectory, "notes.txt"))).toBe(true);
	});
});

describe.each([
	["amble-secrets.json", "missingKey"],
	["amble-store/CURRENT", "unreadable"],
])("without the file %s", (fileName, reason) => {
	async function startDamagedSession() {
		const { dataDirectory, session, conversationId } = await startSessionWithConversation();
		await session.close();
		const path = join(dataDirectory, fileName);
		const content = readFileSync(path);
		rmSync(path);
		return {
			session: await startSession(dataDirectory),
			conversationId,
			restoreFile: () => writeFileSync(path, content),
		};
	}

	it(`the session needs recovery with the reason ${reason}`, async () => {
		const { session } = await startDamagedSession();

		expect(session.state.getValue()).toEqual({ status: "needsRecovery", reason });
	});

	it("nothing is lost once the file is restored", async () => {
		const { session, conversationId, restoreFile } = await startDamagedSession();

		restoreFile();
		await session.restartApp();

		expect(await readMessageTexts(getApp(session).database, conversationId)).toEqual(["Hello"]);
	});

	it("deleteAllData starts the app", async () => {
		const { session } = await startDamagedSession();

		await session.deleteAllData();

		expect(session.state.getValue().status).toBe("running");
	});
});

it("reports a locked keyring as such", async () => {
	const secretStorage = { getSecret: jest.fn().mockRejectedValue(new Error("NoStorageAccess")) };

	const session = await startSession(createTemporaryDirectory(), {
		secretLocation: "keyring",
		secretStorage,
	});

	expect(session.state.getValue()).toEqual({ status: "needsRecovery", reason: "keyringUnavailable" });
});

describe("a second launch", () => {
	it("gets no services", async () => {
		const { dataDirectory } = await startSessionWithConversation();

		expect(await openDesktopServices(dataDirectory, openSecretFile)).toBeUndefined();
	});

	it("notifies the first", async () => {
		const { dataDirectory } = await startSessionWithConversation();
		const listener = jest.fn();
		closeAfterTest({ close: watchSecondLaunches(dataDirectory, listener) });

		await openDesktopServices(dataDirectory, openSecretFile);

		await waitUntil(() => listener.mock.calls.length > 0);
		expect(listener).toHaveBeenCalledWith();
	});
});
