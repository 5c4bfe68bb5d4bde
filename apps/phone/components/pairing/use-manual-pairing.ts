import { parseHostAddress, parsePort } from "@amble/core/connection/host-address";
import { fetchHostIdentity, type PairingFailure } from "@amble/core/connection/pair-with-host";
import type { PairingPayload } from "@amble/core/connection/pairing-payload";
import { DEFAULT_HOST_PORT } from "@amble/core/store/schema";
import { useState } from "react";
import { Keyboard } from "react-native";
import { INVALID_ADDRESS_MESSAGE, PAIRING_FAILURE_MESSAGES } from "./pairing-messages";
import { usePairHost } from "./use-pair-host";

type FieldName = "address" | "port" | "code";

const FIELD_BY_FAILURE: Record<PairingFailure, FieldName> = {
	unreachable: "address",
	loopbackAddress: "address",
	invalidCode: "code",
	expiredCode: "code",
	locked: "code",
	storageFailed: "code",
	hostStorageFailed: "code",
};

export interface ManualPairing {
	status: "editing" | "connecting" | "confirming";
	values: Record<FieldName, string>;
	errors: Partial<Record<FieldName, string>>;
	/** What `confirmFingerprint` will send. Its host key is unverified until then. */
	payload: PairingPayload | undefined;
	setValue(fieldName: FieldName, value: string): void;
	submitForm(): Promise<void>;
	confirmFingerprint(): Promise<void>;
	rejectFingerprint(): void;
}

export function useManualPairing(): ManualPairing {
	const pairHost = usePairHost();
	const [status, setStatus] = useState<ManualPairing["status"]>("editing");
	const [values, setValues] = useState({ address: "", port: String(DEFAULT_HOST_PORT), code: "" });
	const [errors, setErrors] = useState<ManualPairing["errors"]>({});
	const [payload, setPayload] = useState<PairingPayload>();

	function showFailure(reason: PairingFailure): void {
		setErrors({ [FIELD_BY_FAILURE[reason]]: PAIRING_FAILURE_MESSAGES[reason] });
		setStatus("editing");
	}

	async function submitForm(): Promise<void> {
		const { address, port = parsePort(values.port) } = parseHostAddress(values.address) ?? {};
		const isCodeComplete = values.code.length === 6;
		setErrors({
			address: address ? undefined : INVALID_ADDRESS_MESSAGE,
			port: port ? undefined : "Enter a port from 1 to 65535.",
			code: isCodeComplete ? undefined : "Enter all 6 digits.",
		});
		if (!address || !port || !isCodeComplete) return;

		Keyboard.dismiss();
		setStatus("connecting");
		const identity = await fetchHostIdentity({ address, port });
		if (identity.status === "failed") return showFailure(identity.reason);
		setPayload({ addresses: [address], port, code: values.code, hostPublicKey: identity.hostPublicKey });
		setStatus("confirming");
	}

	return {
		status,
		values,
		errors,
		payload,
		setValue(fieldName, value) {
			setValues({ ...values, [fieldName]: value });
			setErrors({ ...errors, [fieldName]: undefined });
		},
		submitForm,
		async confirmFingerprint() {
			if (status !== "confirming" || !payload) return;
			setStatus("connecting");
			const reason = await pairHost(payload);
			if (reason) showFailure(reason);
		},
		rejectFingerprint: () => setStatus("editing"),
	};
}
