import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { QrScanner, requestCameraPermission } from "./qr-scanner";

jest.mock("expo-camera", () => ({
	CameraView: "CameraView",
	Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
beforeEach(() => jest.clearAllMocks());

it("reports the text of a scanned code", () => {
	const onScan = jest.fn();
	render(<QrScanner onScan={onScan} />);

	fireEvent(screen.root, "barcodeScanned", { type: "qr", data: "amble-pairing/1:{}" });

	expect(onScan).toHaveBeenCalledWith("amble-pairing/1:{}");
});

it.each([
	[true, "granted"],
	[false, "denied"],
])("maps granted %s to the permission %s", async (granted, expectedPermission) => {
	Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false });
	Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

	expect(await requestCameraPermission()).toBe(expectedPermission);
});

it("does not request a permission that is already granted", async () => {
	Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });

	await requestCameraPermission();

	expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
