import type { ProviderId } from "@amble/core/providers/provider-ids";
import { setDefaultProvider } from "@amble/core/providers/provider-settings";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useClient } from "../../hooks/use-client";
import { useStoreRow } from "../../hooks/use-store";
import { ListRow } from "../ui/list-row";
import { showStorageError } from "../ui/toast";

export function DefaultProviderRow({ providerId }: { providerId: ProviderId }): ReactElement {
	const { database } = useClient();
	const isDefault = useStoreRow("providers", providerId)?.isDefault ?? false;

	return (
		<ListRow
			icon={Star}
			title={isDefault ? "Default provider" : "Make default"}
			subtitle="Used at every launch"
			accessory="check"
			isChecked={isDefault}
			onPress={() => setDefaultProvider(database, providerId).catch(showStorageError)}
		/>
	);
}
