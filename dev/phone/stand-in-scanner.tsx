import { formatFingerprint, parsePairingPayload } from "@amble/core/connection/pairing-payload";
import QrCode from "lucide-react-native/icons/qr-code";
import { type ReactNode, useEffect, useState } from "react";
import { Pressable, StyleSheet, Text } from "react-native";
import type { QrScannerProps } from "../../apps/phone/services/phone-services";
import { FONT_FAMILIES } from "../../apps/phone/theme/typography";
import { sendDesktopCommand } from "../control/send-desktop-command";

/** Returns what the desktop's Host screen shows. `caption` has the values for manual pairing. */
async function readDesktopPairing(): Promise<{ caption: string; qrPayload?: string }> {
	const status = await sendDesktopCommand("getPairing").catch(() => undefined);
	if (!status) return { caption: "The demo desktop isn’t running. Start it and reload." };
	const qrPayload = status.pairing?.qrPayload;
	const payload = qrPayload && parsePairingPayload(qrPayload);
	if (!payload) return { caption: "The demo desktop shows no code. Try again in a minute." };
	const fingerprint = formatFingerprint(payload.hostPublicKey);
	return { caption: `127.0.0.1, port ${status.port}\nCode ${payload.code}\n${fingerprint}`, qrPayload };
}

/** Replaces the camera: a tap scans the dev desktop's current QR code. */
export function StandInScanner({ onScan }: QrScannerProps): ReactNode {
	const [caption, setCaption] = useState("");

	useEffect(() => {
		void readDesktopPairing().then((pairing) => setCaption(pairing.caption));
	}, []);

	async function scanCode(): Promise<void> {
		const pairing = await readDesktopPairing();
		setCaption(pairing.caption);
		if (pairing.qrPayload) onScan(pairing.qrPayload);
	}

	return (
		<Pressable role="button" aria-label="Scan the demo desktop" style={styles.cameraView} onPress={scanCode}>
			<QrCode color="#FFFFFF" size={64} strokeWidth={1.5} />
			<Text style={styles.title}>Tap to scan</Text>
			<Text style={styles.caption}>{caption}</Text>
		</Pressable>
	);
}

const styles = StyleSheet.create({
	cameraView: {
		...StyleSheet.absoluteFill,
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		backgroundColor: "#17171C",
	},
	title: { color: "#FFFFFF", fontFamily: FONT_FAMILIES.semibold, fontSize: 16 },
	caption: {
		maxWidth: 180,
		minHeight: 48,
		color: "#A1A1AA",
		fontFamily: FONT_FAMILIES.regular,
		fontSize: 12,
		lineHeight: 16,
		textAlign: "center",
	},
});
