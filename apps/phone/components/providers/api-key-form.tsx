import { describeChatError } from "@amble/core/chat/error-descriptions";
import { type KeyTestResult, testAndSaveApiKey } from "@amble/core/providers/cloud/api-keys";
import { type ApiKeyProblem, parseApiKey } from "@amble/core/providers/cloud/parse-api-key";
import { type CloudVendor, PROVIDER_NAMES } from "@amble/core/providers/provider-ids";
import ExternalLink from "lucide-react-native/icons/external-link";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactElement, useState } from "react";
import { useClient } from "../../hooks/use-client";
import { useOpenLink } from "../../hooks/use-open-link";
import { useServices } from "../../hooks/use-services";
import { Button } from "../ui/button";
import { IconButton } from "../ui/icon-button";
import { ListRow } from "../ui/list-row";
import { ListSection } from "../ui/list-section";
import { Screen } from "../ui/screen";
import { TextField } from "../ui/text-field";
import { ProviderHero } from "./provider-hero";
import { VENDOR_DETAILS } from "./vendor-details";

interface ApiKeyFormProps {
	vendor: CloudVendor;
	onSaved: (result: KeyTestResult) => void;
	/** Present while a stored key is being replaced. */
	onCancel?: () => void;
}

function describeKeyProblem(problem: ApiKeyProblem): string {
	switch (problem.status) {
		case "empty":
			return "Paste your key first.";
		case "incomplete":
			return "That’s only part of a key. Copy the whole key, then paste it again.";
		case "tooLong":
			return "That’s too long to be a key. Copy only the key itself.";
		case "invalidCharacters":
			return "That has a space or another character that keys don’t have. Copy only the key itself.";
		case "otherVendor":
			return `That key is from ${PROVIDER_NAMES[problem.vendor]}. Add it there instead.`;
	}
}

export function ApiKeyForm({ vendor, onSaved, onCancel }: ApiKeyFormProps): ReactElement {
	const { database } = useClient();
	const { cloudProviders } = useServices();
	const openLink = useOpenLink();
	const [input, setInput] = useState("");
	const [error, setError] = useState<string>();
	const [isRevealed, setIsRevealed] = useState(false);
	const [isTesting, setIsTesting] = useState(false);
	const vendorName = PROVIDER_NAMES[vendor];
	const { keyPageUrl, privacyNote } = VENDOR_DETAILS[vendor];

	async function submitKey(): Promise<void> {
		if (isTesting) return;
		const parseResult = parseApiKey(input, vendor);
		if (parseResult.status !== "valid") return setError(describeKeyProblem(parseResult));
		setError(undefined);
		setIsTesting(true);
		const { isSaved, result } = await testAndSaveApiKey(
			database,
			vendor,
			cloudProviders[vendor],
			parseResult.apiKey,
		);
		setIsTesting(false);
		if (isSaved) return onSaved(result);
		const { title, detail } = describeChatError(result, { providerName: vendorName });
		setError(`${title}. ${result === "key_refused" ? "Check that it’s complete and still active." : detail}`);
	}

	function changeInput(text: string): void {
		setInput(text);
		setError(undefined);
	}

	return (
		<Screen
			title={vendorName}
			onBack={onCancel}
			footer={<Button label="Test and save" size="large" isBusy={isTesting} onPress={submitKey} />}
		>
			<ProviderHero
				providerId={vendor}
				title={onCancel ? "Replace your key" : "Use your own key"}
				detail={`Prompts go straight from this phone to ${vendorName}, and only when you choose it.`}
			/>
			<TextField
				label="API key"
				placeholder="Paste your key"
				hint="Kept in this phone’s secure storage. Never synced or exported."
				value={input}
				error={error}
				secureTextEntry={!isRevealed}
				autoCapitalize="none"
				autoComplete="off"
				autoCorrect={false}
				importantForAutofill="no"
				enterKeyHint="done"
				trailing={
					<IconButton
						icon={isRevealed ? EyeOff : Eye}
						label={isRevealed ? "Hide key" : "Show key"}
						variant="ghost"
						color="mutedText"
						onPress={() => setIsRevealed(!isRevealed)}
					/>
				}
				onChangeText={changeInput}
				onSubmitEditing={submitKey}
			/>
			<ListSection footer={privacyNote}>
				<ListRow
					icon={ExternalLink}
					title="Get a key"
					subtitle={new URL(keyPageUrl).hostname}
					accessory="chevron"
					onPress={() => openLink(keyPageUrl)}
				/>
			</ListSection>
		</Screen>
	);
}
