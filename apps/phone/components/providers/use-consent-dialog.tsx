import { type CloudVendor, PROVIDER_NAMES } from "@amble/core/providers/provider-ids";
import { type ReactElement, useRef, useState } from "react";
import { Dialog } from "../ui/dialog";

interface ConsentDialog {
	/** Resolves with true if the user allows `vendor` to receive the conversation's earlier messages. */
	requestConsent(vendor: CloudVendor): Promise<boolean>;
	consentDialog: ReactElement;
}

export function useConsentDialog(): ConsentDialog {
	const [isOpen, setIsOpen] = useState(false);
	const [vendorName, setVendorName] = useState("");
	const resolveConsentRef = useRef<(isGranted: boolean) => void>(undefined);

	function requestConsent(vendor: CloudVendor): Promise<boolean> {
		resolveConsentRef.current?.(false);
		setVendorName(PROVIDER_NAMES[vendor]);
		setIsOpen(true);
		return new Promise((resolve) => {
			resolveConsentRef.current = resolve;
		});
	}

	function answerRequest(isGranted: boolean): void {
		setIsOpen(false);
		resolveConsentRef.current?.(isGranted);
	}

	const consentDialog = (
		<Dialog
			isOpen={isOpen}
			title={`Share this conversation with ${vendorName}?`}
			message={`To carry on where you left off, ${vendorName} gets up to 30 recent messages, including those from before you switched. Amble asks once for each conversation.`}
			confirmLabel="Share"
			onConfirm={() => answerRequest(true)}
			onCancel={() => answerRequest(false)}
		/>
	);

	return { requestConsent, consentDialog };
}
