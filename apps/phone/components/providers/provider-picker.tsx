import { describeChatError } from "@amble/core/chat/error-descriptions";
import { CLOUD_VENDORS, PROVIDER_NAMES, type ProviderId } from "@amble/core/providers/provider-ids";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useClient } from "../../hooks/use-client";
import { useObservable } from "../../hooks/use-observable";
import { useSendBlocker } from "../../hooks/use-provider-status";
import { useSelectProvider } from "../../hooks/use-select-provider";
import { useStoreTable } from "../../hooks/use-store";
import { Button } from "../ui/button";
import { ListRow } from "../ui/list-row";
import { ListSection } from "../ui/list-section";
import { Notice } from "../ui/notice";
import { Sheet } from "../ui/sheet";
import { ProviderPickerRow } from "./provider-picker-row";

interface ProviderPickerProps {
	isOpen: boolean;
	onClose: () => void;
}

export function ProviderPicker({ isOpen, onClose }: ProviderPickerProps): ReactElement {
	const isOnline = useObservable(useClient().isOnline);
	const blocker = useSendBlocker();
	const selectProvider = useSelectProvider();
	const apiKeyRefs = useStoreTable("apiKeyRefs");
	const vendorsWithKey = CLOUD_VENDORS.filter((vendor) => apiKeyRefs[vendor]);
	const vendorsWithoutKey = CLOUD_VENDORS.filter((vendor) => !apiKeyRefs[vendor]);

	function handleSelect(providerId: ProviderId): void {
		selectProvider(providerId);
		onClose();
	}

	function openRoute(route: string): void {
		onClose();
		router.navigate(route);
	}

	function renderRow(providerId: ProviderId): ReactElement {
		return (
			<ProviderPickerRow
				key={providerId}
				providerId={providerId}
				onSelect={handleSelect}
				onNavigate={openRoute}
			/>
		);
	}

	function getSubtitle(): string {
		if (!isOnline) return "Your desktop and the cloud need a connection.";
		return blocker === "no_provider" ? describeChatError(blocker).detail : "Your conversation carries over.";
	}

	return (
		<Sheet isOpen={isOpen} title="Who answers next?" subtitle={getSubtitle()} onClose={onClose}>
			{blocker === "offline_no_provider" && (
				<Notice tone="warning" icon={WifiOff} {...describeChatError(blocker)} />
			)}
			<ListSection title="Stays on your devices">
				{isOnline && renderRow("desktopHost")}
				{renderRow("onDevice")}
			</ListSection>
			{isOnline && (
				<ListSection title="Sends prompts to the vendor">
					{vendorsWithKey.map(renderRow)}
					{vendorsWithoutKey.length > 0 && (
						<ListRow
							icon={Plus}
							title="Add a cloud key"
							subtitle={vendorsWithoutKey.map((vendor) => PROVIDER_NAMES[vendor]).join(", ")}
							accessory="chevron"
							onPress={() => openRoute("/providers")}
						/>
					)}
				</ListSection>
			)}
			{isOnline && !blocker && (
				<Button
					label="Models and keys"
					icon={SlidersHorizontal}
					variant="ghost"
					size="small"
					onPress={() => openRoute("/providers")}
				/>
			)}
		</Sheet>
	);
}
