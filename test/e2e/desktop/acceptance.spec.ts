import { randomUUID } from "node:crypto";
import type { PhoneClient } from "@amble/core/phone-client";
import { saveApiKey } from "@amble/core/providers/cloud/api-keys";
import { selectProvider } from "@amble/core/providers/provider-settings";
import { ACCEPTED_KEY } from "../../../dev/test-keys";
import { readMessages } from "../../support/test-rows";
import { expect, test } from "./fixtures";
import { pairPhone, scanPairingCode, showPairingCode } from "./support/phone";
import { confirmDialog } from "./support/steps";

const CONVERSATION_ID = randomUUID();

/** Resolves with the phone's final reply. */
async function completeTurn(phone: PhoneClient, text: string) {
	const readReply = async () => (await readMessages(phone.database, CONVERSATION_ID)).at(-1);
	await phone.chat.sendMessage(CONVERSATION_ID, text);
	await expect.poll(readReply).not.toMatchObject({ status: "pending" });
	return readReply();
}

test("6: scanning the QR code connects the phone and lists it", async ({ desktop, phone }) => {
	await desktop.launch();
	await showPairingCode(desktop);

	await phone.pairHost(await scanPairingCode(desktop));

	await expect.poll(() => phone.hostConnection.state.getValue().status).toBe("connected");
	await desktop.waitForLabel("Revoke Pixel");
	await desktop.waitForLabel("Connected");
});

test("7: a phone's message and its unfinished reply appear in the desktop chat", async ({
	desktop,
	phone,
	runner,
}) => {
	runner.configure({ reply: ["Start in Alfama.", " Then walk."], pauseAfterTokenCount: 1 });
	await desktop.launch();
	await pairPhone(desktop, phone);

	await phone.chat.sendMessage(CONVERSATION_ID, "Where do I start?");
	await desktop.clickControl("Where do I start?");

	await desktop.waitForLabel("Start in Alfama.");
});

test("8: messages written with a cloud provider arrive in order", async ({ desktop, phone }) => {
	await desktop.launch();
	await desktop.resizeWindow(1440, 960);
	await pairPhone(desktop, phone);
	await saveApiKey(phone.database, "anthropic", ACCEPTED_KEY);
	selectProvider(phone.database.store, "anthropic");
	for (const text of ["Away 1", "Away 2", "Away 3"]) await completeTurn(phone, text);
	await desktop.waitForLabel("No conversations yet");

	selectProvider(phone.database.store, "desktopHost");
	await desktop.clickControl("Away 1");

	const listQuestions = async () =>
		(await desktop.listLabels()).filter((label) => label.startsWith("Away")).slice(-3);
	await expect.poll(listQuestions).toEqual(["Away 1", "Away 2", "Away 3"]);
});

test("9: a revoked phone is not paired and cannot send", async ({ desktop, phone }) => {
	await desktop.launch();
	await pairPhone(desktop, phone);

	await desktop.clickControl("Revoke Pixel");
	await confirmDialog(desktop, "Revoke");

	await desktop.waitForNoLabel("Revoke Pixel");
	await expect.poll(() => phone.hostConnection.state.getValue().status).toBe("notPaired");
	expect(await completeTurn(phone, "Hello")).toMatchObject({ errorCode: "host_not_paired" });
});

test("12: a stopped runner shows guidance and reports runner_unavailable", async ({
	desktop,
	phone,
	runner,
}) => {
	await desktop.launch();
	await pairPhone(desktop, phone);
	await runner.stop();

	const reply = await completeTurn(phone, "Hello");

	expect(reply).toMatchObject({ status: "error", errorCode: "runner_unavailable" });
	await desktop.waitForLabel("ollama serve");
});
