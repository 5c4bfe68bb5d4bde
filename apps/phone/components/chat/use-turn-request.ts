import { type ChatErrorCode, getChatErrorCode, mapStorageError } from "@amble/core/chat/chat-error";
import type { Turn } from "@amble/core/chat/chat-service";
import { grantVendorConsent } from "@amble/core/providers/cloud/vendor-disclosure";
import { isCloudVendor } from "@amble/core/providers/provider-ids";
import { type ReactElement, useRef, useState } from "react";
import { useClient } from "../../hooks/use-client";
import { useConsentDialog } from "../providers/use-consent-dialog";

interface TurnRequest {
	/** Runs a send, edit or retry. Resolves with false if it was refused or another one is pending. */
	requestTurn(startTurn: () => Promise<Turn>): Promise<boolean>;
	/** The reason for the last refusal, for `TurnNotice`. */
	refusalCode: ChatErrorCode | undefined;
	clearRefusal(): void;
	consentDialog: ReactElement;
}

export function useTurnRequest(conversationId: string, onProviderRequired: () => void): TurnRequest {
	const { database } = useClient();
	const { requestConsent, consentDialog } = useConsentDialog();
	const isPendingRef = useRef(false);
	const [refusalCode, setRefusalCode] = useState<ChatErrorCode>();
	const clearRefusal = (): void => setRefusalCode(undefined);

	async function startTurnWithConsent(startTurn: () => Promise<Turn>): Promise<boolean> {
		try {
			await startTurn();
		} catch (error) {
			const providerId = database.store.getValue("currentProviderId");
			if (getChatErrorCode(error) !== "consent_required" || !isCloudVendor(providerId)) throw error;
			if (!(await requestConsent(providerId))) return false;
			await mapStorageError(grantVendorConsent(database, conversationId, providerId));
			await startTurn();
		}
		return true;
	}

	async function requestTurn(startTurn: () => Promise<Turn>): Promise<boolean> {
		if (isPendingRef.current) return false;
		isPendingRef.current = true;
		clearRefusal();
		try {
			return await startTurnWithConsent(startTurn);
		} catch (error) {
			const errorCode = getChatErrorCode(error);
			setRefusalCode(errorCode);
			if (errorCode === "no_provider" || errorCode === "offline_switch_required") onProviderRequired();
			return false;
		} finally {
			isPendingRef.current = false;
		}
	}

	return { requestTurn, refusalCode, clearRefusal, consentDialog };
}
