import type { ErrorDescription } from "@amble/core/chat/error-descriptions";
import type { HostConnectionState } from "@amble/core/connection/host-connection";
import type { HostPairing } from "@amble/core/connection/host-pairing";
import { formatFingerprint } from "@amble/core/connection/pairing-payload";
import { formatTimeAgo } from "@amble/core/utilities/time-format";
import { router } from "expo-router";
import Cpu from "lucide-react-native/icons/cpu";
import Lock from "lucide-react-native/icons/lock";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import Unlink from "lucide-react-native/icons/unlink";
import { type ReactElement, useState } from "react";
import { useClient } from "../../hooks/use-client";
import { useObservable } from "../../hooks/use-observable";
import { useProviderStatus } from "../../hooks/use-provider-status";
import { useHostPairing } from "../../hooks/use-store";
import { DefaultProviderRow } from "../providers/default-provider-row";
import { type ModelList, ModelSheet } from "../providers/model-sheet";
import { OpenChatButton } from "../providers/open-chat-button";
import { ProviderHero } from "../providers/provider-hero";
import { Button } from "../ui/button";
import { Dialog } from "../ui/dialog";
import { HeroIcon } from "../ui/hero-icon";
import { ListRow } from "../ui/list-row";
import { ListSection } from "../ui/list-section";
import { Notice } from "../ui/notice";
import { Screen } from "../ui/screen";
import { StatusMessage } from "../ui/status-message";
import { showStorageError } from "../ui/toast";
import { HostAddresses } from "./host-addresses";
import { describeHostProblem } from "./host-problem";
import { HostUnreachableNotice } from "./host-unreachable-notice";

function getModelList(connection: HostConnectionState, problem: ErrorDescription | undefined): ModelList {
	if (problem) return { status: "failed", error: problem };
	if (connection.status !== "connected") return { status: "loading" };
	return { status: "loaded", models: connection.hostStatus.models };
}

export function DesktopHostScreen(): ReactElement {
	const pairing = useHostPairing();
	if (pairing) return <PairedHostScreen pairing={pairing} />;

	return (
		<Screen
			title="Desktop"
			footer={<Button label="Pair your desktop" size="large" onPress={() => router.navigate("/pairing")} />}
		>
			<StatusMessage
				illustration={<HeroIcon icon={MonitorSmartphone} tone="neutral" />}
				title="Not paired"
				detail="Pair this phone to use your computer’s models and keep your conversations on both."
			/>
		</Screen>
	);
}

function PairedHostScreen({ pairing }: { pairing: HostPairing }): ReactElement {
	const client = useClient();
	const connection = useObservable(client.hostConnection.state);
	const { name, label, tone, model } = useProviderStatus("desktopHost");
	const [overlayName, setOverlayName] = useState<"modelSheet" | "unpairDialog">();
	const problem = describeHostProblem(connection, name);
	const isUnreachable = connection.status === "unreachable";
	const lastSeen = formatTimeAgo(pairing.lastSeenAt ?? pairing.pairedAt, client.database.getNowMs());

	function closeOverlay(): void {
		setOverlayName(undefined);
	}

	function unpairHost(): void {
		closeOverlay();
		client.unpairHost().catch(showStorageError);
	}

	return (
		<Screen title="Desktop" footer={!problem && <OpenChatButton providerId="desktopHost" />}>
			<ProviderHero
				providerId="desktopHost"
				title={name}
				detail="Its models answer, and your conversations sync while you use it."
			/>
			{isUnreachable && <HostUnreachableNotice />}
			{problem && !isUnreachable && <Notice tone="warning" {...problem} />}
			<ListSection footer={`Fingerprint ${formatFingerprint(pairing.hostPublicKey)}`}>
				<ListRow
					icon={Lock}
					title="Encrypted connection"
					subtitle={isUnreachable ? `${label} · last seen ${lastSeen}` : label}
					subtitleTone={tone}
					hasStatusDot
				/>
				<ListRow
					icon={Cpu}
					title="Model"
					subtitle={model || "Your desktop’s default"}
					accessory="chevron"
					onPress={() => setOverlayName("modelSheet")}
				/>
				<DefaultProviderRow providerId="desktopHost" />
			</ListSection>
			<HostAddresses pairing={pairing} />
			<ListSection>
				<ListRow
					icon={Unlink}
					title="Unpair this desktop"
					isDestructive
					onPress={() => setOverlayName("unpairDialog")}
				/>
			</ListSection>
			<ModelSheet
				providerId="desktopHost"
				isOpen={overlayName === "modelSheet"}
				modelList={getModelList(connection, problem)}
				onRetry={client.hostConnection.reconnect}
				onClose={closeOverlay}
			/>
			<Dialog
				isOpen={overlayName === "unpairDialog"}
				title={`Unpair ${name}?`}
				message="Sync stops. Each device keeps the conversations it has."
				confirmLabel="Unpair"
				isDestructive
				onConfirm={unpairHost}
				onCancel={closeOverlay}
			/>
		</Screen>
	);
}
