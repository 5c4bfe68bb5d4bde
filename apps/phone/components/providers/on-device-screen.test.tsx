import { screen } from "@testing-library/react-native";
import { renderPhoneApp } from "../../../../test/phone/render-phone-app";
import { pressButton } from "../../../../test/phone/user-steps";

function renderOnDeviceScreen(onDeviceAvailability) {
	return renderPhoneApp({ initialUrl: "/providers/on-device", deviceState: { onDeviceAvailability } });
}

it("leads from the first launch to a chat with an available model", async () => {
	await renderPhoneApp({ isFirstLaunch: true });
	await pressButton(/^Use this phone’s model/);

	await pressButton("Chat with this model");

	expect(await screen.findByLabelText("Provider: On-device")).toBeOnTheScreen();
});

it("opens the system settings for a disabled model", async () => {
	const { services } = await renderOnDeviceScreen("disabled");

	await pressButton("Open Settings");

	expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

it("refreshes the status on return to the foreground", async () => {
	const { device } = await renderOnDeviceScreen("disabled");
	await screen.findByText("Disabled in settings");

	device.onDeviceModel.setAvailability("available");
	device.setIsForeground(true);

	expect(await screen.findByText("Available")).toBeOnTheScreen();
});

it("leads from an unsupported phone to the other providers", async () => {
	const { getPathname } = await renderOnDeviceScreen("unsupported");

	await pressButton("See other providers");

	expect(getPathname()).toBe("/providers");
});

it("makes the model available by downloading it", async () => {
	await renderOnDeviceScreen("downloadable");

	await pressButton("Download model");

	expect(await screen.findByText("Available")).toBeOnTheScreen();
});

it("reports a failed download and offers it again", async () => {
	const { device } = await renderOnDeviceScreen("downloadable");
	jest.spyOn(device.onDeviceModel, "downloadModel").mockRejectedValue(new Error("NOT_ENOUGH_DISK_SPACE"));

	await pressButton("Download model");

	expect(await screen.findByText("The download didn’t finish")).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Download model" })).toBeEnabled();
});

it("detects that the system has finished its own download", async () => {
	const { device } = await renderOnDeviceScreen("downloading");
	device.onDeviceModel.setAvailability("available");

	await pressButton("Check again");

	expect(await screen.findByText("Available")).toBeOnTheScreen();
});
