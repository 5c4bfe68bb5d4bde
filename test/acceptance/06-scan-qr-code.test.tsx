import { encodePairingPayload } from "@amble/core/connection/pairing-payload";
import { screen } from "@testing-library/react-native";
import { renderWithDesktop } from "../phone/render-with-desktop";
import { pressButton } from "../phone/user-steps";

async function scanDesktopCode() {
	const { desktop, phone } = await renderWithDesktop({
		isFirstLaunch: true,
		services: { deviceName: "Pixel" },
	});
	await pressButton(/^Pair your desktop/);
	await phone.scanQrCode(encodePairingPayload(desktop.issuePairingPayload()));
	await screen.findByRole("heading", { name: "Providers" });
	return desktop;
}

describe("Desktop showing a QR code. Scan it with the phone.", () => {
	it("shows the host as Connected after the phone scans it", async () => {
		await scanDesktopCode();

		expect(await screen.findByRole("button", { name: "Studio, Connected, Default" })).toBeOnTheScreen();
	});

	it("adds the phone to the desktop's list", async () => {
		const desktop = await scanDesktopCode();

		const devices = Object.values(desktop.app.database.store.getTable("pairedDevices"));

		expect(devices).toMatchObject([{ name: "Pixel", revoked: false }]);
	});
});
