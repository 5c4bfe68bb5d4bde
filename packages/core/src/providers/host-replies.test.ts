import { createChannelPair } from "../../../../test/fakes/channel-pair";
import { flushPromises } from "../../../../test/support/flush-promises";
import { openTestDatabase } from "../../../../test/support/test-database";
import { createTestMessage, readMessages } from "../../../../test/support/test-rows";
import { createObservable } from "../utilities/observable";
import { createHostReplies } from "./host-replies";

const reply = createTestMessage({ role: "assistant", text: "", status: "pending" });
const request = { rows: [], reply, context: { system: "", messages: [{ role: "user", text: "Hello" }] } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createToken(text, offset = 0) {
	return { messageId: reply.id, conversationId: reply.conversationId, offset, text };
}

async function createPhone() {
	const database = await openTestDatabase();
	await database.history.mergeRows([reply], "local");
	const connection = {
		state: createObservable({ status: "connecting" }),
		checkConnection: jest.fn(async () => undefined),
	};
	const hostReplies = createHostReplies(database, connection);

	function connectToHost() {
		const channels = createChannelPair();
		hostReplies.attachChannel(channels.phone);
		return {
			close: channels.close,
			listReceivedEventNames: () => channels.queues.host.map(({ eventName }) => eventName),
			sendEvent(eventName, payload) {
				channels.host.sendEvent(eventName, payload);
				return channels.deliverFrame("phone");
			},
		};
	}

	async function readStoredReply() {
		await flushPromises();
		return (await readMessages(database, reply.conversationId))[0];
	}

	const getDraft = () => database.store.getRow("drafts", reply.id);
	return { database, connection, hostReplies, connectToHost, readStoredReply, getDraft };
}

describe("a request that has not been sent", () => {
	it("starts a connection attempt", async () => {
		const { hostReplies, connection } = await createPhone();

		hostReplies.startReply(request);

		expect(connection.checkConnection).toHaveBeenCalledTimes(1);
	});

	it("is sent on the next connection", async () => {
		const { hostReplies, connectToHost } = await createPhone();

		hostReplies.startReply(request);

		expect(connectToHost().listReceivedEventNames()).toEqual(["chat:send"]);
	});

	it.each([
		["unreachable", "host_unreachable"],
		["notPaired", "host_not_paired"],
	])("fails when a later attempt ends as %s", async (status, errorCode) => {
		const { hostReplies, connection, readStoredReply } = await createPhone();
		hostReplies.startReply(request);
		await flushPromises();

		connection.state.setValue({ status });

		expect(await readStoredReply()).toMatchObject({ status: "error", errorCode });
	});
});

it("restarts the 60 s timeout at each token", async () => {
	const { hostReplies, connectToHost, readStoredReply } = await createPhone();
	const host = connectToHost();
	hostReplies.startReply(request);
	jest.advanceTimersByTime(59_999);

	await host.sendEvent("chat:token", createToken("One"));
	jest.advanceTimersByTime(59_999);

	expect(await readStoredReply()).toMatchObject({ status: "pending" });
});

describe("a request whose connection has dropped", () => {
	async function createPhoneWithInterruptedReply() {
		const phone = await createPhone();
		const host = phone.connectToHost();
		phone.hostReplies.startReply(request);
		await host.sendEvent("chat:token", createToken("One"));
		host.close();
		phone.connection.state.setValue({ status: "unreachable" });
		await flushPromises();
		return phone;
	}

	it("keeps its text as an interrupted draft", async () => {
		const { getDraft } = await createPhoneWithInterruptedReply();

		expect(getDraft()).toMatchObject({ status: "interrupted", text: "One" });
	});

	it("fails with its partial text after 60 s", async () => {
		const { readStoredReply } = await createPhoneWithInterruptedReply();

		jest.advanceTimersByTime(60_000);

		expect(await readStoredReply()).toMatchObject({ errorCode: "host_unreachable", text: "One" });
	});

	it("receives the host's final reply after 90 s", async () => {
		const { connectToHost, readStoredReply } = await createPhoneWithInterruptedReply();
		jest.advanceTimersByTime(90_000);

		await connectToHost().sendEvent("chat:done", { message: { ...reply, status: "done", text: "One two" } });

		expect(await readStoredReply()).toMatchObject({ status: "done", text: "One two" });
	});
});

describe("another device's reply", () => {
	async function createPhoneWithStreamingReply() {
		const phone = await createPhone();
		const host = phone.connectToHost();
		await host.sendEvent("chat:token", createToken("One"));
		return { ...phone, host };
	}

	it("is stopped again if the first chat:stop was lost", async () => {
		const { hostReplies, host, connectToHost } = await createPhoneWithStreamingReply();
		hostReplies.stopReply(reply.id);
		host.close();

		const reconnectedHost = connectToHost();
		await reconnectedHost.sendEvent("chat:token", createToken("One two"));

		expect(reconnectedHost.listReceivedEventNames()).toEqual(["chat:stop"]);
	});

	it("keeps streaming after that device's provisional error arrives", async () => {
		const { database, host, getDraft } = await createPhoneWithStreamingReply();

		await database.history.mergeRows([{ ...reply, status: "error", errorCode: "host_unreachable" }], "peer");
		await host.sendEvent("chat:token", createToken(" two", 3));

		expect(getDraft()).toMatchObject({ status: "streaming", text: "One two" });
	});

	it("loses its draft when sync delivers the final row after a dropped connection", async () => {
		const { database, host, getDraft } = await createPhoneWithStreamingReply();
		host.close();

		await database.history.mergeRows([{ ...reply, status: "error", errorCode: "runner_failed" }], "peer");

		expect(getDraft()).toEqual({});
	});

	it("is not stopped by this phone's change of provider", async () => {
		const { hostReplies, host } = await createPhoneWithStreamingReply();

		hostReplies.stopAllReplies();

		expect(host.listReceivedEventNames()).toEqual([]);
	});
});
