import { describeChatError } from "@amble/core/chat/error-descriptions";
import { isCloudVendor, type ProviderId } from "@amble/core/providers/provider-ids";
import type { ReactElement } from "react";
import { useClient } from "../../hooks/use-client";
import { useObservable } from "../../hooks/use-observable";
import { useCurrentProviderId, useProviderStatus } from "../../hooks/use-provider-status";
import { ListRow } from "../ui/list-row";
import { ProviderIcon } from "./provider-icon";
import { getProviderRoute } from "./provider-routes";

interface ProviderPickerRowProps {
	providerId: ProviderId;
	onSelect: (providerId: ProviderId) => void;
	onNavigate: (route: string) => void;
}

/** A radio button, or a link to the provider's set-up while it cannot be selected. */
export function ProviderPickerRow({
	providerId,
	onSelect,
	onNavigate,
}: ProviderPickerRowProps): ReactElement {
	const { name, label, tone, model, isSelectable } = useProviderStatus(providerId);
	const availability = useObservable(useClient().onDeviceAvailability);
	const isCurrent = useCurrentProviderId() === providerId;
	const tile = <ProviderIcon providerId={providerId} />;

	if (!isSelectable) {
		const isDisabledInSettings = providerId === "onDevice" && availability === "disabled";
		return (
			<ListRow
				tile={tile}
				title={name}
				subtitle={isDisabledInSettings ? describeChatError("on_device_disabled").title : label}
				subtitleTone={tone}
				accessory="chevron"
				onPress={() => onNavigate(getProviderRoute(providerId, isSelectable))}
			/>
		);
	}
	const hasLiveStatus = !isCloudVendor(providerId);
	return (
		<ListRow
			tile={tile}
			title={name}
			subtitle={hasLiveStatus && model ? `${label} · ${model}` : label}
			subtitleTone={hasLiveStatus ? tone : "neutral"}
			hasStatusDot={hasLiveStatus}
			accessory="check"
			isChecked={isCurrent}
			onPress={() => onSelect(providerId)}
		/>
	);
}
