import { type BarcodeSettings, Camera, CameraView, type PermissionResponse } from "expo-camera";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { CameraPermission, QrScannerProps } from "./phone-services";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

function toCameraPermission({ granted }: PermissionResponse): CameraPermission {
	return granted ? "granted" : "denied";
}

/** On Android, requesting even a granted permission pauses the activity, which would engage App lock. */
export async function requestCameraPermission(): Promise<CameraPermission> {
	if ((await getCameraPermission()) === "granted") return "granted";
	return toCameraPermission(await Camera.requestCameraPermissionsAsync());
}

export async function getCameraPermission(): Promise<CameraPermission> {
	return toCameraPermission(await Camera.getCameraPermissionsAsync());
}

export function QrScanner({ onScan }: QrScannerProps): ReactNode {
	return (
		<CameraView
			style={StyleSheet.absoluteFill}
			barcodeScannerSettings={BARCODE_SETTINGS}
			onBarcodeScanned={({ data }) => onScan(data)}
		/>
	);
}
