import { type ChatErrorCode, getChatErrorCode, mapStorageError } from "@amble/core/chat/chat-error";
import type { Turn } from "@amble/core/chat/chat-service";
import { grantVendorConsent } from "@amble/core/providers/cloud/vendor-disclosure";
import { isCloudVendor } from "@amble/core/providers/provider-ids";
import { type ReactElement, useCallback, useState } from "react";
import { ProviderPicker } from "../components/providers/provider-picker";
import { useConsentDialog } from "../components/providers/use-consent-dialog";
import { useClient } from "./use-client";

interface TurnRequest {
	/** Runs a send, edit or retry. Resolves with false if it was refused, and never rejects. */
	requestTurn(startTurn: () => Promise<Turn>): Promise<boolean>;
	/** The reason for the last refusal, for `TurnNotice`. */
	refusalCode: ChatErrorCode | undefined;
	clearRefusal(): void;
	/** The overlays that a refusal can open. Render it once. */
	turnDialog: ReactElement;
}

export function useTurnRequest(conversationId: string): TurnRequest {
	const { database } = useClient();
	const { requestConsent, consentDialog } = useConsentDialog();
	const [refusalCode, setRefusalCode] = useState<ChatErrorCode>();
	const clearRefusal = useCallback(() => setRefusalCode(undefined), []);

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

	function requestTurn(startTurn: () => Promise<Turn>): Promise<boolean> {
		clearRefusal();
		return startTurnWithConsent(startTurn).catch((error) => {
			setRefusalCode(getChatErrorCode(error));
			return false;
		});
	}

	const isProviderRequired = refusalCode === "no_provider" || refusalCode === "offline_switch_required";
	const turnDialog = (
		<>
			{consentDialog}
			<ProviderPicker isOpen={isProviderRequired} onClose={clearRefusal} />
		</>
	);

	return { requestTurn, refusalCode, clearRefusal, turnDialog };
}
