import { getButton } from "../../e2e/phone/page-actions";
import { test } from "./fixtures";
import { stallWritesAfter, updateDeviceState } from "./page-controls";

test("pairing", async ({ page, launchApp, saveScreenshot, desktop }) => {
	await launchApp({ initialUrl: "/pairing" });
	await saveScreenshot("pairing-scan");

	await updateDeviceState(page, { cameraPermission: "denied" });
	await saveScreenshot("pairing-camera-denied");

	await page.getByRole("radio", { name: "Enter manually" }).click();
	await page.getByLabel("Port").fill("");
	await page.getByRole("button", { name: "Pair", exact: true }).click();
	await saveScreenshot("pairing-invalid-fields");

	await page.getByLabel("Address").fill("127.0.0.1");
	await page.getByLabel("Port").fill(String(desktop.port));
	await page.getByLabel("6-digit code").fill("482913");
	await page.getByRole("button", { name: "Pair", exact: true }).click();
	await page.getByText("Is this your desktop?").waitFor();
	await saveScreenshot("pairing-fingerprint");

	await page.getByRole("button", { name: "It matches" }).click();
	await page.getByText("That code isn’t right").waitFor();
	await saveScreenshot("pairing-wrong-code");

	await updateDeviceState(page, { cameraPermission: "granted" });
	await stallWritesAfter(page, 0);
	await page.getByRole("radio", { name: "Scan code" }).click();
	await getButton(page, /^Scan the demo desktop/).click();
	await saveScreenshot("pairing-busy");
});

test("desktop host", async ({ page, launchApp, saveScreenshot, desktop }) => {
	await launchApp({ initialUrl: "/providers/desktop", desktop });
	await page.getByText("Connected").waitFor();
	await saveScreenshot("desktop-host-connected");

	await updateDeviceState(page, { isAirplaneModeOn: true });
	await saveScreenshot("desktop-host-unreachable");

	await page.getByRole("button", { name: "Add an address" }).click();
	await saveScreenshot("desktop-host-add-address");
	await page.getByRole("button", { name: "Cancel" }).click();

	await page.getByRole("button", { name: "Unpair this desktop" }).click();
	await saveScreenshot("desktop-host-unpair");

	await page.getByRole("button", { name: "Unpair", exact: true }).click();
	await saveScreenshot("desktop-host-not-paired");
});
