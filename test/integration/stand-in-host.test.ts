import { startStandInHost } from "../../dev/stand-in-host/stand-in-host";
import { closeAfterTest } from "../support/close-after-test";
import { waitUntil } from "../support/wait-until";
import { enableFakeTimers } from "./support/fake-timers";
import {
	CONVERSATION_ID,
	completeTurn,
	getDraft,
	startPairedPhone,
	waitForAssertion,
	waitForFinalReply,
} from "./support/fixtures";

async function startPhoneWithStandIn(behavior) {
	const host = closeAfterTest(await startStandInHost());
	const phone = await startPairedPhone(host);
	host.setBehavior(behavior);
	return phone;
}

describe("the phone client against the stand-in host", () => {
	it("reports each canned token", async () => {
		const phone = await startPhoneWithStandIn("reply");
		const texts = new Set();

		await completeTurn(phone, "Hello", { onProgress: ({ text }) => texts.add(text) });

		expect([...texts]).toEqual([
			"This",
			"This is",
			"This is a",
			"This is a canned",
			"This is a canned reply.",
		]);
	});

	it.each([
		"runner_unavailable",
		"runner_auth",
		"runner_no_model",
		"runner_failed",
		"model_not_found",
		"context_too_long",
		"host_busy",
	])("stores the error code %s", async (errorCode) => {
		const phone = await startPhoneWithStandIn(errorCode);

		expect(await completeTurn(phone)).toMatchObject({ status: "error", errorCode });
	});

	it("deletes its device token when the host refuses it", async () => {
		const phone = await startPhoneWithStandIn("refuse");

		await waitForAssertion(() =>
			expect(phone.hostConnection.state.getValue()).toEqual({ status: "notPaired" }),
		);
		expect(phone.storage.secretStorage.secrets.has("device-token")).toBe(false);
	});

	it("counts a host that answers no ping as unreachable", async () => {
		const phone = await startPhoneWithStandIn("silent");

		await phone.hostConnection.reconnect();

		expect(phone.hostConnection.state.getValue()).toEqual({ status: "unreachable" });
	});

	it("ends a stalled reply after 60 s and keeps its text", async () => {
		const phone = await startPhoneWithStandIn("stall");
		// The open socket keeps its real heartbeat timers.
		enableFakeTimers();
		const { replyId } = await phone.chat.sendMessage(CONVERSATION_ID, "Hello");
		await waitUntil(() => getDraft(phone, replyId).text === "This");

		jest.advanceTimersByTime(60_000);

		expect(await waitForFinalReply(phone, replyId)).toMatchObject({
			errorCode: "stream_timeout",
			text: "This",
		});
	});
});
