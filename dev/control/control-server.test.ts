import { startControlServer } from "./control-server";

const PREVIEW_ORIGIN = "http://localhost:8081";

const desktop = {
	port: 8765,
	runnerDescription: "demo",
	isRunnerRunning: () => true,
	getPairing: () => ({ code: "123456", qrPayload: "payload" }),
	revokeDevices: jest.fn(),
};
let server: Awaited<ReturnType<typeof startControlServer>>;

beforeEach(async () => {
	desktop.revokeDevices.mockClear();
	server = await startControlServer(desktop, 8081);
});

afterEach(() => server.close());

function sendCommand(command: string, headers: Record<string, string> = { Origin: PREVIEW_ORIGIN }) {
	return fetch(`${server.url}/${command}`, { method: "POST", headers });
}

it("gives the pairing code to the preview", async () => {
	const response = await sendCommand("getPairing");

	expect((await response.json()).pairing).toEqual({ code: "123456", qrPayload: "payload" });
});

it("runs a command from the preview", async () => {
	await sendCommand("revokeDevices");

	expect(desktop.revokeDevices).toHaveBeenCalledTimes(1);
});

it.each([{ Origin: "https://example.com" }, { Origin: "http://localhost:3000" }, { Origin: "null" }, {}])(
	"refuses a command with headers %j",
	async (headers) => {
		const response = await sendCommand("revokeDevices", headers);

		expect(response.status).toBe(403);
		expect(desktop.revokeDevices).not.toHaveBeenCalled();
	},
);

it("refuses a desktop method that is not a command", async () => {
	expect((await sendCommand("close")).status).toBe(404);
});
