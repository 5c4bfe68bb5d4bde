import { setPlatform } from "../../../../test/phone/set-platform";
import { createLockController } from "./lock-controller";

function createLockedController(result) {
	const authenticateUser = jest.fn(async () => result);
	return { ...createLockController(() => true, authenticateUser), authenticateUser };
}

it.each([
	["authenticated", "unlocked"],
	["notEnrolled", "unlocked"],
	["cancelled", "locked"],
	["failed", "failed"],
])("after the result %s, has the status %s", async (result, expectedStatus) => {
	const controller = createLockedController(result);

	await controller.requestUnlock();

	expect(controller.status.getValue()).toBe(expectedStatus);
});

it("shows one prompt at a time", async () => {
	const controller = createLockedController("cancelled");

	await Promise.all([controller.requestUnlock(), controller.requestUnlock()]);

	expect(controller.authenticateUser).toHaveBeenCalledTimes(1);
});

it.each([
	["android", "unlocked"],
	["ios", "locked"],
])(
	"on %s, is %s after a prompt during which the app left the foreground",
	async (platform, expectedStatus) => {
		setPlatform(platform);
		const controller = createLockedController("authenticated");

		const unlocking = controller.requestUnlock();
		controller.handleForegroundChange({ isForeground: false });
		await unlocking;

		expect(controller.status.getValue()).toBe(expectedStatus);
	},
);

it("does not prompt again when Android returns from a cancelled passcode prompt", async () => {
	setPlatform("android");
	const controller = createLockedController("cancelled");

	const unlocking = controller.requestUnlock();
	controller.handleForegroundChange({ isForeground: false });
	await unlocking;
	controller.handleForegroundChange({ isForeground: true });

	expect(controller.authenticateUser).toHaveBeenCalledTimes(1);
});
