import { encodePairingPayload } from "@amble/core/connection/pairing-payload";
import { screen } from "@testing-library/react-native";
import { selectOption } from "../../../../test/phone/provider-steps";
import { renderPhoneApp } from "../../../../test/phone/render-phone-app";
import { renderWithDesktop } from "../../../../test/phone/render-with-desktop";
import { enterText, pressButton } from "../../../../test/phone/user-steps";

const initialUrl = "/pairing";

function getWrongCode(code: string) {
	return String((Number(code) + 1) % 1_000_000).padStart(6, "0");
}

async function submitForm({ address = "127.0.0.1", port = 8765, code }) {
	await selectOption("Enter manually");
	await enterText("Address", address);
	await enterText("Port", String(port));
	await enterText("6-digit code", code);
	await pressButton("Pair");
}

describe("manual pairing", () => {
	it("sends no code before the desktop's fingerprint is confirmed", async () => {
		const { desktop } = await renderWithDesktop({ initialUrl });

		await submitForm(desktop.issuePairingPayload());

		expect(await screen.findByText(desktop.app.server.fingerprint)).toBeOnTheScreen();
		expect(desktop.app.pairing.state.getValue().status).toBe("active");
	});

	it("pairs with an address and a code as they are pasted", async () => {
		const { desktop } = await renderWithDesktop({ initialUrl });
		const { port, code } = desktop.issuePairingPayload();

		await submitForm({
			address: ` http://127.0.0.1:${port}/ `,
			code: `${code.slice(0, 3)} ${code.slice(3)}`,
		});
		await pressButton("It matches");

		expect(await screen.findByRole("button", { name: /^Studio, Connected/ })).toBeOnTheScreen();
	});

	it("reports a wrong code", async () => {
		const { desktop } = await renderWithDesktop({ initialUrl });
		const { port, code } = desktop.issuePairingPayload();

		await submitForm({ port, code: getWrongCode(code) });
		await pressButton("It matches");

		expect(await screen.findByText(/^That code isn’t right/)).toBeOnTheScreen();
	});

	it("reports that pairing is locked", async () => {
		const { desktop } = await renderWithDesktop({ initialUrl });
		const payload = desktop.issuePairingPayload();
		for (const code of Array(5).fill(getWrongCode(payload.code))) desktop.app.pairing.redeemCode(code);

		await submitForm(payload);
		await pressButton("It matches");

		expect(await screen.findByText(/^Too many wrong codes/)).toBeOnTheScreen();
	});

	it("explains a loopback address that does not answer", async () => {
		const { desktop } = await renderWithDesktop({ initialUrl });
		const payload = desktop.issuePairingPayload();
		await desktop.app.server.updateSettings({ isServerEnabled: false });

		await submitForm(payload);

		expect(await screen.findByText(/^That address means this phone itself/)).toBeOnTheScreen();
	});

	it.each([/^Enter an address like/, "Enter a port from 1 to 65535.", "Enter all 6 digits."])(
		"shows %s for invalid fields",
		async (expectedMessage) => {
			await renderPhoneApp({ initialUrl });

			await submitForm({ address: "my desk", port: 70_000, code: "123" });

			expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
		},
	);
});

describe("scanning", () => {
	it("rejects a QR code of another app", async () => {
		const { scanQrCode } = await renderPhoneApp({ initialUrl });

		await scanQrCode("https://example.com");

		expect(await screen.findByText("That isn’t an Amble code")).toBeOnTheScreen();
	});

	it("makes one attempt for a wrong code that stays in view", async () => {
		const { desktop, phone } = await renderWithDesktop({ initialUrl });
		const payload = desktop.issuePairingPayload();
		const qrText = encodePairingPayload({ ...payload, code: getWrongCode(payload.code) });
		const pairHost = jest.spyOn(phone.client, "pairHost");

		await phone.scanQrCode(qrText);
		await screen.findByText("Couldn’t pair");
		await phone.scanQrCode(qrText);

		expect(pairHost).toHaveBeenCalledTimes(1);
	});

	it("leads to the system settings if the camera is denied", async () => {
		const { services } = await renderPhoneApp({ initialUrl, deviceState: { cameraPermission: "denied" } });

		await pressButton("Open Settings");

		expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
	});

	it("starts the camera once the user has allowed it in the system settings", async () => {
		const { device } = await renderPhoneApp({ initialUrl, deviceState: { cameraPermission: "denied" } });
		await screen.findByText("Amble can’t use the camera");

		device.updateState({ cameraPermission: "granted" });

		expect(await screen.findByTestId("qr-scanner")).toBeOnTheScreen();
	});
});
