import { setImmediate } from "node:timers/promises";
import { AppState, DeviceEventEmitter, NativeModules } from "react-native";

// Only the native module is replaced. As on iOS, its states lack `isInternetReachable`, which starts the probe.
Object.assign(NativeModules.RNCNetInfo, {
	configure: jest.fn(),
	getCurrentState: async () => ({ type: "wifi", isConnected: true, details: { ipAddress: "192.0.2.1" } }),
});
const { createNetworkMonitor } = require("./network-monitor");

async function subscribeToNetwork() {
	const listener = jest.fn();
	createNetworkMonitor().subscribe(listener);
	await setImmediate();
	return listener;
}

function emitNativeState(state) {
	DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);
}

beforeEach(() => {
	globalThis.fetch = jest.fn(() => new Promise(() => undefined));
});

it("sends no reachability probe", async () => {
	await subscribeToNetwork();

	expect(fetch).not.toHaveBeenCalled();
});

it("reports the current network once", async () => {
	const listener = await subscribeToNetwork();

	expect(listener.mock.calls).toEqual([[{ isOnline: true }]]);
});

it.each([
	[{ type: "none", isConnected: false, details: null }, false],
	[{ type: "unknown", isConnected: null, details: null }, true],
	[{ type: "cellular", isConnected: true, isInternetReachable: false, details: {} }, true],
	[{ type: "wifi", isConnected: true, details: { ipAddress: "192.0.2.2" } }, true],
])("reports a change to %j with isOnline %s", async (state, isOnline) => {
	const listener = await subscribeToNetwork();

	emitNativeState(state);

	expect(listener).toHaveBeenNthCalledWith(2, { isOnline });
});

it("ignores a change of signal strength", async () => {
	const listener = await subscribeToNetwork();

	emitNativeState({ type: "wifi", isConnected: true, details: { ipAddress: "192.0.2.1", strength: 40 } });

	expect(listener).toHaveBeenCalledTimes(1);
});

it("reads the network again on return to the foreground", async () => {
	const listener = await subscribeToNetwork();
	emitNativeState({ type: "none", isConnected: false, details: null });
	const [, emitAppState] = AppState.addEventListener.mock.lastCall;

	emitAppState("active");
	await setImmediate();

	expect(listener).toHaveBeenLastCalledWith({ isOnline: true });
});
