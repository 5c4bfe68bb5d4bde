import { type KeyTestResult, removeApiKey, testStoredApiKey } from "@amble/core/providers/cloud/api-keys";
import { type CloudVendor, PROVIDER_NAMES } from "@amble/core/providers/provider-ids";
import { formatDayPhrase } from "@amble/core/utilities/time-format";
import KeyRound from "lucide-react-native/icons/key-round";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useAndroidBack } from "../../hooks/use-android-back";
import { useClient } from "../../hooks/use-client";
import { maskApiKey } from "../../hooks/use-provider-status";
import { useServices } from "../../hooks/use-services";
import { useStoreRow } from "../../hooks/use-store";
import { Button } from "../ui/button";
import { Dialog } from "../ui/dialog";
import { playHaptic } from "../ui/haptics";
import { ListRow } from "../ui/list-row";
import { ListSection } from "../ui/list-section";
import { Screen } from "../ui/screen";
import { showStorageError } from "../ui/toast";
import { ApiKeyForm } from "./api-key-form";
import { DefaultProviderRow } from "./default-provider-row";
import { KeyTestNotice } from "./key-test-notice";
import { OpenChatButton } from "./open-chat-button";
import { VENDOR_DETAILS } from "./vendor-details";
import { VendorModelRow } from "./vendor-model-row";

export function VendorScreen({ vendor }: { vendor: CloudVendor }): ReactElement {
	const { database } = useClient();
	const { cloudProviders } = useServices();
	const apiKeyRef = useStoreRow("apiKeyRefs", vendor);
	const [keyAction, setKeyAction] = useState<"replace" | "remove">();
	const [isTesting, setIsTesting] = useState(false);
	const [testResult, setTestResult] = useState<KeyTestResult>();
	const vendorName = PROVIDER_NAMES[vendor];

	useAndroidBack(keyAction === "replace", endKeyAction);

	function endKeyAction(): void {
		setKeyAction(undefined);
	}

	function showTestResult(result: KeyTestResult): void {
		setTestResult(result);
		if (result === "passed") playHaptic("success");
	}

	function handleKeySaved(result: KeyTestResult): void {
		endKeyAction();
		showTestResult(result);
	}

	async function testKey(): Promise<void> {
		setTestResult(undefined);
		setIsTesting(true);
		showTestResult(await testStoredApiKey(database, vendor, cloudProviders[vendor]));
		setIsTesting(false);
	}

	function removeKey(): void {
		endKeyAction();
		setTestResult(undefined);
		removeApiKey(database, vendor).catch(showStorageError);
	}

	if (!apiKeyRef || keyAction === "replace") {
		return <ApiKeyForm vendor={vendor} onSaved={handleKeySaved} onCancel={apiKeyRef && endKeyAction} />;
	}

	const { last4, testedAt } = apiKeyRef;
	return (
		<Screen title={vendorName} footer={<OpenChatButton providerId={vendor} />}>
			<ListSection title="API key">
				<ListRow
					icon={KeyRound}
					title={maskApiKey(last4)}
					subtitle={testedAt ? `Tested ${formatDayPhrase(testedAt, database.getNowMs())}` : "Not confirmed"}
					subtitleTone={testedAt ? "success" : "neutral"}
					hasStatusDot={testedAt !== undefined}
					trailing={
						<Button label="Test" variant="raised" size="small" isBusy={isTesting} onPress={testKey} />
					}
				/>
				<ListRow
					icon={RefreshCw}
					title="Replace key"
					accessory="chevron"
					disabled={isTesting}
					onPress={() => setKeyAction("replace")}
				/>
				<ListRow
					icon={Trash}
					title="Remove key"
					isDestructive
					disabled={isTesting}
					onPress={() => setKeyAction("remove")}
				/>
			</ListSection>
			{testResult && <KeyTestNotice vendorName={vendorName} result={testResult} />}
			<ListSection title="Replies" footer={VENDOR_DETAILS[vendor].privacyNote}>
				<VendorModelRow vendor={vendor} />
				<DefaultProviderRow providerId={vendor} />
			</ListSection>
			<Dialog
				isOpen={keyAction === "remove"}
				title={`Remove your ${vendorName} key?`}
				message="It’s deleted from this phone. Your conversations stay."
				confirmLabel="Remove"
				isDestructive
				onConfirm={removeKey}
				onCancel={endKeyAction}
			/>
		</Screen>
	);
}
