import { AppState } from "react-native";
import { foregroundMonitor } from "./foreground-monitor";

it.each([
	["active", [[{ isForeground: true }]]],
	["background", [[{ isForeground: false }]]],
	["inactive", []],
])("maps the app state %s to the calls %j", (appState, expectedCalls) => {
	const listener = jest.fn();
	foregroundMonitor.subscribe(listener);
	const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

	emitAppState(appState);

	expect(listener.mock.calls).toEqual(expectedCalls);
});
