import { formatFingerprint } from "@amble/core/connection/pairing-payload";
import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/themed-styles";
import { RADIUS, SPACING } from "../../theme/tokens";
import { Dialog } from "../ui/dialog";
import { Text } from "../ui/text";
import { TextField } from "../ui/text-field";
import { ADDRESS_INPUT_PROPS } from "./address-input-props";
import { CodeField } from "./code-field";
import { PairingInstructions } from "./pairing-instructions";
import type { ManualPairing } from "./use-manual-pairing";

export function ManualPairingForm({ pairing }: { pairing: ManualPairing }): ReactElement {
	const styles = useStyles();
	const { values, errors, payload, setValue } = pairing;

	return (
		<>
			<PairingInstructions nextStep="The address and code are shown there." />
			<View style={styles.endpoint}>
				<TextField
					label="Address"
					value={values.address}
					error={errors.address}
					containerStyle={styles.address}
					onChangeText={(text) => setValue("address", text)}
					{...ADDRESS_INPUT_PROPS}
				/>
				<TextField
					label="Port"
					value={values.port}
					error={errors.port}
					inputMode="numeric"
					containerStyle={styles.port}
					onChangeText={(text) => setValue("port", text)}
				/>
			</View>
			<CodeField value={values.code} error={errors.code} onChange={(digits) => setValue("code", digits)} />
			<Dialog
				isOpen={pairing.status === "confirming"}
				title="Is this your desktop?"
				message="Continue only if your desktop shows exactly this fingerprint under its code."
				confirmLabel="It matches"
				onConfirm={pairing.confirmFingerprint}
				onCancel={pairing.rejectFingerprint}
			>
				<View style={styles.fingerprintCard}>
					<Text variant="code" isCentered style={styles.fingerprint}>
						{payload && formatFingerprint(payload.hostPublicKey)}
					</Text>
				</View>
			</Dialog>
		</>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	endpoint: { flexDirection: "row", gap: SPACING.md },
	address: { flex: 7 },
	port: { flex: 3 },
	fingerprintCard: { paddingVertical: SPACING.lg, borderRadius: RADIUS.bubble, backgroundColor: colors.fill },
	fingerprint: { fontSize: 18, lineHeight: 26 },
}));
