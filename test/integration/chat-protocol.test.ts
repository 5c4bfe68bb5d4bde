import { startDesktop } from "./support/fixtures";
import { connectProtocolClient, createReplyRequest, receiveEvent } from "./support/protocol-client";

async function startSyncingClient(runnerSettings) {
	const desktop = await startDesktop(runnerSettings);
	const { channel } = await connectProtocolClient(desktop);
	channel.sendEvent("sync:pull", null);
	return { desktop, channel };
}

describe("chat:send", () => {
	it("names the default model in the final row when its model is empty", async () => {
		const { channel } = await startSyncingClient();

		channel.sendEvent("chat:send", createReplyRequest({ model: "" }));

		expect(await receiveEvent(channel, "chat:done")).toMatchObject({ message: { model: "demo" } });
	});

	it("starts one generation when it arrives twice", async () => {
		const { desktop, channel } = await startSyncingClient();
		const request = createReplyRequest();

		channel.sendEvent("chat:send", request);
		channel.sendEvent("chat:send", request);
		await receiveEvent(channel, "chat:done");

		expect(desktop.fakeRunner.chatRequests).toHaveLength(1);
	});

	it("is answered with the final row when its reply has finished", async () => {
		const { desktop, channel } = await startSyncingClient();
		const request = createReplyRequest();
		channel.sendEvent("chat:send", request);
		await receiveEvent(channel, "chat:done");
		desktop.fakeRunner.configure({ reply: "Another answer." });

		channel.sendEvent("chat:send", request);

		expect(await receiveEvent(channel, "chat:done")).toMatchObject({
			message: { text: "Hello from the runner." },
		});
	});

	it("obeys a chat:stop that arrives while it is being stored", async () => {
		const { desktop, channel } = await startSyncingClient();
		const { keyValueStorage } = desktop.storage;
		const { setItem } = keyValueStorage;
		const pong = receiveEvent(channel, "connection:pong");
		keyValueStorage.setItem = (key, value) => pong.then(() => setItem(key, value));
		const request = createReplyRequest();

		channel.sendEvent("chat:send", request);
		channel.sendEvent("chat:stop", { messageId: request.reply.id });
		channel.sendEvent("connection:ping", null);

		expect(await receiveEvent(channel, "chat:done")).toMatchObject({
			message: { status: "stopped", text: "" },
		});
	});

	it("fails with host_busy while 8 replies are running", async () => {
		const { channel } = await startSyncingClient({ pauseAfterTokenCount: 1 });
		const requests = Array.from({ length: 9 }, () => createReplyRequest());

		for (const request of requests) channel.sendEvent("chat:send", request);

		expect(await receiveEvent(channel, "chat:error")).toMatchObject({
			code: "host_busy",
			message: { id: requests[8].reply.id },
		});
	});
});
