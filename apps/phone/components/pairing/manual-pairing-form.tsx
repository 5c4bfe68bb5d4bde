import { formatFingerprint } from "@amble/core/connection/pairing-payload";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useHasLargeText } from "../../hooks/use-has-large-text";
import { createThemedStyles } from "../../theme/themed-styles";
import { RADIUS, SPACING } from "../../theme/tokens";
import { Dialog } from "../ui/dialog";
import { FieldError } from "../ui/field-error";
import { Text } from "../ui/text";
import { TextField } from "../ui/text-field";
import { ADDRESS_INPUT_PROPS } from "./address-input-props";
import { CodeField } from "./code-field";
import { PairingInstructions } from "./pairing-instructions";
import type { ManualPairing } from "./use-manual-pairing";

export function ManualPairingForm({ pairing }: { pairing: ManualPairing }): ReactElement {
	const styles = useStyles();
	const hasLargeText = useHasLargeText();
	const { values, errors, payload, setValue } = pairing;

	return (
		<>
			<PairingInstructions nextStep="The address and code are shown there." />
			<View style={styles.endpoint}>
				<View style={hasLargeText ? styles.fieldColumn : styles.fieldRow}>
					<TextField
						label="Address"
						value={values.address}
						isInvalid={errors.address !== undefined}
						containerStyle={!hasLargeText && styles.address}
						onChangeText={(text) => setValue("address", text)}
						{...ADDRESS_INPUT_PROPS}
					/>
					<TextField
						label="Port"
						value={values.port}
						isInvalid={errors.port !== undefined}
						inputMode="numeric"
						containerStyle={!hasLargeText && styles.port}
						onChangeText={(text) => setValue("port", text)}
					/>
				</View>
				{errors.address ? <FieldError message={errors.address} /> : null}
				{errors.port ? <FieldError message={errors.port} /> : null}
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
	endpoint: { gap: 6 },
	fieldRow: { flexDirection: "row", gap: SPACING.md },
	fieldColumn: { gap: SPACING.md },
	address: { flex: 7 },
	port: { flex: 3 },
	fingerprintCard: { paddingVertical: SPACING.lg, borderRadius: RADIUS.bubble, backgroundColor: colors.fill },
	fingerprint: { fontSize: 18, lineHeight: 26 },
}));
