import ScanFace from "lucide-react-native/icons/scan-face";
import { type ReactElement, useState } from "react";
import { useClient } from "../../hooks/use-client";
import { useServices } from "../../hooks/use-services";
import { useSetting } from "../../hooks/use-store";
import type { AuthenticationResult } from "../../services/privacy/privacy-services";
import { ListRow } from "../ui/list-row";
import { showStorageError } from "../ui/toast";

const FAILURE_MESSAGES: Partial<Record<AuthenticationResult, string>> = {
	notEnrolled: "Set a passcode in your phone’s settings first.",
	failed: "Your phone couldn’t confirm that it’s you. Try again.",
};

export function AppLockRow(): ReactElement {
	const { database } = useClient();
	const { privacy } = useServices();
	const isEnabled = useSetting("isAppLockEnabled");
	const [failureMessage, setFailureMessage] = useState<string>();

	async function toggleLock(): Promise<void> {
		if (isEnabled) return database.saveSettings({ isAppLockEnabled: false });
		// Authenticating first shows that the user will be able to unlock the app.
		const result = await privacy.authenticateUser("Turn on App lock");
		setFailureMessage(FAILURE_MESSAGES[result]);
		if (result === "authenticated") await database.saveSettings({ isAppLockEnabled: true });
	}

	return (
		<ListRow
			icon={ScanFace}
			title="App lock"
			subtitle={failureMessage}
			subtitleTone="warning"
			accessory="switch"
			isChecked={isEnabled}
			onPress={() => toggleLock().catch(showStorageError)}
		/>
	);
}
