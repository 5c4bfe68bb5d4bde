import { setItemAsync } from "expo-secure-store";
import { secretStorage } from "./secret-storage";

jest.mock("expo-secure-store", () => ({
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
	setItemAsync: jest.fn(),
}));

it("stores a secret for this device only, readable while the phone is locked", async () => {
	await secretStorage.setSecret("device-token", "secret");

	expect(setItemAsync).toHaveBeenCalledWith("device-token", "secret", {
		keychainAccessible: "afterFirstUnlockThisDeviceOnly",
	});
});
