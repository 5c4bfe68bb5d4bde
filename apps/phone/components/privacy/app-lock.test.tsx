import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { createFakePrivacyServices } from "../../../../dev/privacy/fake-privacy-services";
import { renderPhoneApp } from "../../../../test/phone/render-phone-app";
import { renderWalk } from "../../../../test/phone/render-walk";
import { pressButton } from "../../../../test/phone/user-steps";

function renderPrivacy({ isAppLockEnabled = true, authenticationResult = "authenticated" } = {}) {
	return renderPhoneApp({
		initialUrl: "/settings/privacy",
		prepareDatabase: (database) => database.saveSettings({ isAppLockEnabled }),
		services: { privacy: createFakePrivacyServices({ authenticationResult }) },
	});
}

function setIsForeground({ device }, isForeground) {
	return act(async () => device.setIsForeground(isForeground));
}

async function toggleAppLock() {
	await userEvent.press(await screen.findByRole("switch", { name: "App lock" }));
}

it("does not lock by default", async () => {
	const app = await renderPhoneApp();

	await setIsForeground(app, false);

	expect(screen.queryByText("Amble is locked")).toBeNull();
});

it.each([
	["on", false, true],
	["off", true, false],
])("turns hiding in the app switcher %s with the lock", async (_, isAppLockEnabled, expectedState) => {
	const { services } = await renderPrivacy({ isAppLockEnabled });

	await toggleAppLock();

	await waitFor(() => expect(services.privacy.state.isHiddenInAppSwitcher).toBe(expectedState));
});

it("stays off and asks for a passcode on a phone that has none", async () => {
	await renderPrivacy({ isAppLockEnabled: false, authenticationResult: "notEnrolled" });

	await toggleAppLock();

	expect(await screen.findByRole("switch", { name: /Set a passcode/ })).not.toBeChecked();
});

it("hides the screens at launch", async () => {
	await renderPrivacy({ authenticationResult: "cancelled" });

	expect(await screen.findByText("Amble is locked")).toBeOnTheScreen();
	expect(screen.queryByText("Export all data")).toBeNull();
});

it("unlocks with the Unlock button after a failed attempt", async () => {
	const { services } = await renderPrivacy({ authenticationResult: "failed" });
	await screen.findByText(/couldn’t confirm that it’s you/);
	services.privacy.state.authenticationResult = "authenticated";

	await pressButton("Unlock");

	expect(await screen.findByText("Export all data")).toBeOnTheScreen();
});

it("authenticates again after the background", async () => {
	const app = await renderPrivacy();
	await screen.findByText("Export all data");

	await setIsForeground(app, false);
	await setIsForeground(app, true);

	expect(app.services.privacy.state.authenticationCount).toBe(2);
});

it("removes an open dialog, whose native modal would be above the lock screen", async () => {
	const app = await renderPrivacy();
	await pressButton("Delete all data");
	await screen.findByText("Delete all data?");

	await setIsForeground(app, false);

	expect(screen.queryByText("Delete all data?", { includeHiddenElements: true })).toBeNull();
});

it("lets a walk continue while it is locked", async () => {
	const walk = await renderWalk();
	await walk.client.database.saveSettings({ isAppLockEnabled: true });
	walk.device.onDeviceModel.queueReply({ text: "Still here." });
	await setIsForeground(walk, false);
	await screen.findByText("Amble is locked");

	walk.voice.controls.sayPhrase("Are you there?");

	await waitFor(() => expect(walk.voice.speechSynthesizer.spokenTexts).toEqual(["Still here."]));
});
