import path from "node:path";
import { parsePairingPayload } from "@amble/core/connection/pairing-payload";
import { type PhoneClient, startPhoneClient } from "@amble/core/phone-client";
import { DEFAULT_DEVICE_STATE } from "../../../../dev/phone/device-state";
import { createFakeDevice } from "../../../../dev/phone/fake-device";
import { openTestDatabase } from "../../../support/test-database";
import type { Desktop } from "../fixtures";
import { runProgram } from "./processes";
import { retryUntilResolved } from "./window-driver";

export async function startPhone() {
	const { services } = createFakeDevice(DEFAULT_DEVICE_STATE);
	return startPhoneClient(await openTestDatabase(), { ...services, deviceName: "Pixel" });
}

export async function showPairingCode(desktop: Desktop) {
	await desktop.clickControl("Host");
	await desktop.clickControl("Turn on the server");
	await desktop.waitForLabel("Pairing QR code");
}

/** Decodes the QR code from the window's pixels, as a camera does. */
export function scanPairingCode(desktop: Desktop) {
	const screenshotPath = path.join(desktop.workDirectory, "qr-code.png");
	return retryUntilResolved(async () => {
		await desktop.saveScreenshot(screenshotPath);
		const text = await runProgram(
			"zbarimg",
			["--quiet", "--raw", "--nodbus", "-Sdisable", "-Sqrcode.enable", screenshotPath],
			process.env,
		);
		const payload = parsePairingPayload(text);
		if (!payload) throw new Error(`The QR code is not a pairing payload: ${text}`);
		return payload;
	});
}

export async function pairPhone(desktop: Desktop, phone: PhoneClient) {
	await showPairingCode(desktop);
	await phone.pairHost(await scanPairingCode(desktop));
	await desktop.waitForLabel("1 phone");
}
