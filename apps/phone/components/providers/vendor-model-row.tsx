import { getChatErrorCode } from "@amble/core/chat/chat-error";
import { describeChatError } from "@amble/core/chat/error-descriptions";
import { listVendorModels } from "@amble/core/providers/cloud/api-keys";
import type { CloudVendor } from "@amble/core/providers/provider-ids";
import Cpu from "lucide-react-native/icons/cpu";
import { type ReactElement, useState } from "react";
import { useClient } from "../../hooks/use-client";
import { useProviderStatus } from "../../hooks/use-provider-status";
import { useServices } from "../../hooks/use-services";
import { ListRow } from "../ui/list-row";
import { type ModelList, ModelSheet } from "./model-sheet";

/** The vendor is contacted for its list only when the user opens the sheet. */
export function VendorModelRow({ vendor }: { vendor: CloudVendor }): ReactElement {
	const { database } = useClient();
	const { cloudProviders } = useServices();
	const { name, model } = useProviderStatus(vendor);
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const [modelList, setModelList] = useState<ModelList>({ status: "loading" });

	async function loadModels(): Promise<void> {
		setModelList({ status: "loading" });
		try {
			setModelList({
				status: "loaded",
				models: await listVendorModels(database, vendor, cloudProviders[vendor]),
			});
		} catch (error) {
			setModelList({
				status: "failed",
				error: describeChatError(getChatErrorCode(error), { providerName: name }),
			});
		}
	}

	function openSheet(): void {
		setIsSheetOpen(true);
		if (modelList.status !== "loaded") void loadModels();
	}

	return (
		<>
			<ListRow icon={Cpu} title="Model" subtitle={model} accessory="chevron" onPress={openSheet} />
			<ModelSheet
				providerId={vendor}
				isOpen={isSheetOpen}
				modelList={modelList}
				onRetry={loadModels}
				onClose={() => setIsSheetOpen(false)}
			/>
		</>
	);
}
