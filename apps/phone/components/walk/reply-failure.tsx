import { grantVendorConsent } from "@amble/core/providers/cloud/vendor-disclosure";
import { isCloudVendor } from "@amble/core/providers/provider-ids";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useClient } from "../../hooks/use-client";
import { useSetting } from "../../hooks/use-store";
import { GUTTER, SPACING } from "../../theme/tokens";
import { describeReplyError } from "../chat/describe-reply-error";
import { useConsentDialog } from "../providers/use-consent-dialog";
import { Button } from "../ui/button";
import { Text } from "../ui/text";
import { showStorageError } from "../ui/toast";

interface ReplyFailureProps {
	conversationId: string;
	question: string;
	errorCode: string;
	onRetry: () => void;
	onSwitchProvider: () => void;
}

export function ReplyFailure({
	conversationId,
	question,
	errorCode,
	onRetry,
	onSwitchProvider,
}: ReplyFailureProps): ReactElement {
	const client = useClient();
	const { requestConsent, consentDialog } = useConsentDialog();
	const providerId = useSetting("currentProviderId");
	const [failedProviderId] = useState(providerId);
	const { title, detail } = describeReplyError(client, errorCode, failedProviderId);
	const needsConsent = errorCode === "consent_required" && isCloudVendor(providerId);

	async function retryWithConsent(): Promise<void> {
		if (needsConsent) {
			if (!(await requestConsent(providerId))) return;
			await grantVendorConsent(client.database, conversationId, providerId);
		}
		onRetry();
	}

	return (
		<ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
			<Text variant="secondary" color="mutedText" numberOfLines={1} isCentered>
				{question}
			</Text>
			<View role="alert" accessible style={styles.description}>
				<Text variant="title" weight="medium" isCentered>
					{title}
				</Text>
				<Text variant="secondary" color="softText" isCentered>
					{detail}
				</Text>
			</View>
			<View style={styles.actions}>
				<Button
					label={needsConsent ? "Allow sharing" : "Retry"}
					icon={needsConsent ? undefined : RotateCw}
					variant="accent"
					size="small"
					onPress={() => void retryWithConsent().catch(showStorageError)}
				/>
				<Button label="Switch provider" variant="raised" size="small" onPress={() => onSwitchProvider()} />
			</View>
			{consentDialog}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
	description: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
	actions: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "center",
		gap: SPACING.sm,
		marginTop: SPACING.md,
	},
});
