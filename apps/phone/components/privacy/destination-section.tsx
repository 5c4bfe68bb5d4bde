import { getProviderName } from "@amble/core/providers/provider-ids";
import { formatCount } from "@amble/core/utilities/count-format";
import { formatDayPhrase, formatTimeAgo } from "@amble/core/utilities/time-format";
import Cloud from "lucide-react-native/icons/cloud";
import Monitor from "lucide-react-native/icons/monitor";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { useHostPairing, useStoreTable } from "../../hooks/use-store";
import { useNowMs } from "../conversations/use-now-ms";
import { ListRow } from "../ui/list-row";
import { ListSection } from "../ui/list-section";

export function DestinationSection(): ReactElement {
	const nowMs = useNowMs();
	const pairing = useHostPairing();
	const acknowledgements = useStoreTable("syncAcknowledgements");
	const vendorUsages = Object.entries(useStoreTable("vendorUsages"));
	const hostIds = [...new Set([...(pairing ? [pairing.hostId] : []), ...Object.keys(acknowledgements)])];

	function describeSync(hostId: string): string {
		const acknowledgedAt = acknowledgements[hostId]?.acknowledgedAt;
		return acknowledgedAt
			? `Encrypted sync · ${formatTimeAgo(acknowledgedAt, nowMs)}`
			: "Paired · nothing sent yet";
	}

	return (
		<ListSection title="Where your words have gone">
			{hostIds.map((hostId) => (
				<ListRow
					key={hostId}
					icon={Monitor}
					title={hostId === pairing?.hostId ? pairing.hostName : "A desktop you paired earlier"}
					subtitle={describeSync(hostId)}
				/>
			))}
			{vendorUsages.map(([vendor, { promptCount, lastPromptAt }]) => (
				<ListRow
					key={vendor}
					icon={Cloud}
					title={getProviderName(vendor)}
					subtitle={`${formatCount(promptCount, "prompt")} · last sent ${formatDayPhrase(lastPromptAt, nowMs)}`}
				/>
			))}
			{hostIds.length + vendorUsages.length === 0 && (
				<ListRow icon={Smartphone} title="Only this phone" subtitle="No prompt has left it" />
			)}
		</ListSection>
	);
}
