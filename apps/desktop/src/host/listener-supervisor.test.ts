import { createObservable } from "@amble/core/utilities/observable";
import { createListenerSupervisor } from "./listener-supervisor";
import { startSocketListener } from "./socket-listener";

jest.mock("./socket-listener", () => ({ startSocketListener: jest.fn() }));

const VPN_INTERFACES = { wg0: [{ address: "10.8.0.2", family: "IPv4", internal: false }] };
const LISTENING_STATE = {
	status: "listening",
	addresses: [{ address: "10.8.0.2", label: "VPN" }],
	port: 8765,
};

async function startSupervisor(listenAddress) {
	const state = createObservable({ status: "off" });
	const getNetworkInterfaces = jest.fn(() => VPN_INTERFACES);
	const getSettings = () => ({ isServerEnabled: true, listenAddress, port: 8765 });
	await createListenerSupervisor({ state, getSettings, getNetworkInterfaces }).applySettings();

	async function changeInterfaces(interfaces) {
		getNetworkInterfaces.mockReturnValue(interfaces);
		await jest.advanceTimersByTimeAsync(3_000);
	}
	return { state, changeInterfaces };
}

beforeEach(() => {
	jest.useFakeTimers();
	startSocketListener.mockReset().mockResolvedValue({ port: 8765, close: async () => undefined });
});
afterEach(() => jest.useRealTimers());

describe("the listener supervisor", () => {
	it("reports a listen address that the computer has lost", async () => {
		const { state, changeInterfaces } = await startSupervisor("10.8.0.2");

		await changeInterfaces({});

		expect(state.getValue()).toEqual({ status: "failed", reason: "addressUnavailable" });
	});

	it("listens again when the address returns", async () => {
		const { state, changeInterfaces } = await startSupervisor("10.8.0.2");
		await changeInterfaces({});

		await changeInterfaces(VPN_INTERFACES);

		expect(state.getValue()).toEqual(LISTENING_STATE);
	});

	it("publishes a new address on all networks without restarting the listener", async () => {
		const { state, changeInterfaces } = await startSupervisor("0.0.0.0");

		await changeInterfaces({ en0: [{ address: "192.168.1.24", family: "IPv4", internal: false }] });

		expect(state.getValue().addresses).toEqual([{ address: "192.168.1.24", label: "Home" }]);
		expect(startSocketListener).toHaveBeenCalledTimes(1);
	});

	it.each([
		["EACCES", "portForbidden"],
		["EMFILE", "unknown"],
	])("reports the error %s as %s", async (code, reason) => {
		startSocketListener.mockRejectedValue({ code });

		expect((await startSupervisor("10.8.0.2")).state.getValue()).toEqual({ status: "failed", reason });
	});
});
