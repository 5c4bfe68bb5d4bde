import { createAppStore } from "@amble/core/store/schema";
import { createObservable } from "@amble/core/utilities/observable";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ClientContext } from "../../hooks/use-client";
import { SyncStatusLine } from "./sync-status-line";

const EMPTY_OUTBOX = { messageCount: 0, changeCount: 0 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderStatusLine(initialStatus, { isOnline = true } = {}) {
	const client = {
		database: { store: createAppStore() },
		hostConnection: { state: createObservable({ status: "unreachable" }), reconnect: jest.fn() },
		isOnline: createObservable(isOnline),
		syncStatus: createObservable(initialStatus),
	};
	render(
		<ClientContext value={client}>
			<SyncStatusLine />
		</ClientContext>,
	);
	return client;
}

it.each([
	[{ status: "notPaired" }, "Saved on this phone"],
	[{ status: "inSync" }, "In sync with your desktop"],
	[{ status: "syncing", percent: 42 }, "Syncing with your desktop · 42%"],
	[{ status: "storageFailed" }, "Sync couldn’t save"],
	[{ status: "connecting", ...EMPTY_OUTBOX }, "Connecting to your desktop"],
	[{ status: "paused", ...EMPTY_OUTBOX }, "Sync with your desktop is paused"],
	[{ status: "paused", messageCount: 2, changeCount: 3 }, "2 messages waiting for your desktop"],
	[{ status: "paused", messageCount: 0, changeCount: 1 }, "1 change waiting for your desktop"],
	[
		{ status: "unreachable", messageCount: 1, changeCount: 1 },
		"Can’t reach your desktop · 1 message waiting",
	],
])("describes %j", (status, expectedText) => {
	renderStatusLine(status);

	expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
	[599, "In sync with your desktop"],
	[600, "Syncing with your desktop · 10%"],
])("after %i ms of syncing shows %s", (elapsedMs, expectedText) => {
	const { syncStatus } = renderStatusLine({ status: "inSync" });

	act(() => syncStatus.setValue({ status: "syncing", percent: 10 }));
	act(() => jest.advanceTimersByTime(elapsedMs));

	expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("shows a lost connection without delay", () => {
	const { syncStatus } = renderStatusLine({ status: "inSync" });

	act(() => syncStatus.setValue({ status: "unreachable", ...EMPTY_OUTBOX }));

	expect(screen.getByText("Can’t reach your desktop")).toBeOnTheScreen();
});

it("says what to check and offers to pair again while the host is unreachable", () => {
	renderStatusLine({ status: "unreachable", ...EMPTY_OUTBOX });

	fireEvent.press(screen.getByRole("button", { name: "Can’t reach your desktop" }));

	expect(screen.getByRole("alert")).toHaveTextContent(/same network or VPN/);
	expect(screen.getByRole("button", { name: "Pair again" })).toBeOnTheScreen();
});

it("names the phone's network as the cause while offline", () => {
	renderStatusLine({ status: "unreachable", ...EMPTY_OUTBOX }, { isOnline: false });

	fireEvent.press(screen.getByRole("button", { name: "Can’t reach your desktop" }));

	expect(screen.getByRole("alert")).toHaveTextContent(/^This phone is offline/);
});

it("resumes a paused sync by selecting the desktop", () => {
	const { database } = renderStatusLine({ status: "paused", ...EMPTY_OUTBOX });
	fireEvent.press(screen.getByRole("button", { name: /is paused/ }));

	fireEvent.press(screen.getByRole("button", { name: "Switch to Desktop" }));

	expect(database.store.getValue("currentProviderId")).toBe("desktopHost");
});
