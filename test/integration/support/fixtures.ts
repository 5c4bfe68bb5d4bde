import { randomUUID } from "node:crypto";
import type { ChatService, TurnOptions } from "@amble/core/chat/chat-service";
import { type PhoneClient, startPhoneClient } from "@amble/core/phone-client";
import type { RunnerKind } from "@amble/core/providers/provider-ids";
import type { Database } from "@amble/core/store/database";
import { DEFAULT_DEVICE_STATE } from "../../../dev/phone/device-state";
import { createFakeDevice } from "../../../dev/phone/fake-device";
import type { FakeRunnerSettings } from "../../fakes/runner/model-simulator";
import { closeAfterTest } from "../../support/close-after-test";
import { createTestStorageServices, openTestDatabase } from "../../support/test-database";
import { startTestDesktop, type TestDesktop } from "../../support/test-desktop";
import { readMessages } from "../../support/test-rows";
import { waitUntil } from "../../support/wait-until";

interface ChatDevice {
	database: Database;
	chat: ChatService;
}

/** Each test has its own stores, so one id serves all of them. */
export const CONVERSATION_ID = randomUUID();

export async function startDesktop(runnerSettings: Partial<FakeRunnerSettings> = {}) {
	return closeAfterTest(await startTestDesktop({ reply: "Hello from the runner.", ...runnerSettings }));
}

export async function startDesktopWithRunner(
	runner: RunnerKind,
	runnerSettings?: Partial<FakeRunnerSettings>,
) {
	const desktop = await startDesktop(runnerSettings);
	await desktop.app.runner.selectRunner(runner);
	await waitUntil(() => desktop.app.runner.state.getValue().status !== "checking");
	return desktop;
}

/** Pass the `storage` of a closed phone to restart it. */
export async function startPhone(storage = createTestStorageServices()) {
	const device = createFakeDevice(DEFAULT_DEVICE_STATE);
	const client = startPhoneClient(await openTestDatabase(storage), {
		...device.services,
		deviceName: "Pixel",
	});
	return closeAfterTest({ ...client, storage, device });
}

/** `port` can be that of a relay in front of `host`. */
export async function startPairedPhone(
	host: Pick<TestDesktop, "issuePairingPayload" | "port">,
	port = host.port,
) {
	const phone = await startPhone();
	const result = await phone.pairHost({ ...host.issuePairingPayload(), port });
	if (result.status === "failed") throw new Error(`pairHost failed with reason ${result.reason}`);
	await waitForConnectionStatus(phone, "connected");
	return phone;
}

export function waitForConnectionStatus(phone: PhoneClient, expectedStatus: string) {
	return waitUntil(() => phone.hostConnection.state.getValue().status === expectedStatus);
}

async function findMessage({ database }: ChatDevice, messageId: string) {
	return (await readMessages(database, CONVERSATION_ID)).find(({ id }) => id === messageId);
}

export async function waitForFinalReply(device: ChatDevice, replyId: string) {
	await waitUntil(async () => ((await findMessage(device, replyId))?.status ?? "pending") !== "pending");
	return findMessage(device, replyId);
}

/** Sends `text`, and resolves with the stored final reply. */
export async function completeTurn(device: ChatDevice, text = "Hello", options?: TurnOptions) {
	const { replyId } = await device.chat.sendMessage(CONVERSATION_ID, text, options);
	return waitForFinalReply(device, replyId);
}

export function getDraft({ database }: ChatDevice, replyId: string) {
	return database.store.getRow("drafts", replyId);
}

/** Repeats `assertion` until it passes, and reports its last failure after the timeout. */
export async function waitForAssertion(assertion: () => void | Promise<void>) {
	const isPassing = () =>
		Promise.resolve()
			.then(assertion)
			.then(
				() => true,
				() => false,
			);
	await waitUntil(isPassing).catch(assertion);
}
