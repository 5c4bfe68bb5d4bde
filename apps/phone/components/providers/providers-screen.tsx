import { CLOUD_VENDORS, type ProviderId } from "@amble/core/providers/provider-ids";
import { formatDayPhrase } from "@amble/core/utilities/time-format";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { useClient } from "../../hooks/use-client";
import { useCurrentProviderId, useProviderStatus } from "../../hooks/use-provider-status";
import { useStoreRow } from "../../hooks/use-store";
import { ListRow } from "../ui/list-row";
import { ListSection } from "../ui/list-section";
import { Screen } from "../ui/screen";
import { OpenChatButton } from "./open-chat-button";
import { ProviderIcon } from "./provider-icon";
import { getProviderRoute } from "./provider-routes";

export function ProvidersScreen(): ReactElement {
	const { hostConnection } = useClient();
	const currentProviderId = useCurrentProviderId();
	const [initialProviderId] = useState(currentProviderId);
	const { addedProviderId } = useLocalSearchParams<{ addedProviderId?: string }>();
	const hasNewProvider = currentProviderId === addedProviderId || currentProviderId !== initialProviderId;
	const newProviderId = hasNewProvider ? currentProviderId : undefined;

	useEffect(() => {
		void hostConnection.checkConnection();
	}, [hostConnection]);

	return (
		<Screen title="Providers" footer={newProviderId && <OpenChatButton providerId={newProviderId} />}>
			<ListSection title="Your devices">
				<ProviderRow providerId="desktopHost" />
				<ProviderRow providerId="onDevice" />
			</ListSection>
			<ListSection
				title="Cloud, with your own key"
				footer="Keys stay in this phone’s secure storage. A vendor sees a conversation only when you choose it."
			>
				{CLOUD_VENDORS.map((vendor) => (
					<ProviderRow key={vendor} providerId={vendor} />
				))}
			</ListSection>
		</Screen>
	);
}

function ProviderRow({ providerId }: { providerId: ProviderId }): ReactElement {
	const { database } = useClient();
	const { name, label, tone, isSelectable } = useProviderStatus(providerId);
	const testedAt = useStoreRow("apiKeyRefs", providerId)?.testedAt;
	const isDefault = useStoreRow("providers", providerId)?.isDefault;

	return (
		<ListRow
			tile={<ProviderIcon providerId={providerId} />}
			title={name}
			subtitle={testedAt ? `${label} · tested ${formatDayPhrase(testedAt, database.getNowMs())}` : label}
			subtitleTone={tone}
			hasStatusDot={tone !== "neutral"}
			badge={isDefault ? "Default" : undefined}
			accessory="chevron"
			onPress={() => router.navigate(getProviderRoute(providerId, isSelectable))}
		/>
	);
}
