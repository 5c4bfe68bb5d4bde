import { describeChatError } from "@amble/core/chat/error-descriptions";
import type { OnDeviceAvailability } from "@amble/core/providers/on-device/on-device-model";
import { router } from "expo-router";
import Cpu from "lucide-react-native/icons/cpu";
import Download from "lucide-react-native/icons/download";
import { type ComponentProps, type ReactElement, useState } from "react";
import { Platform } from "react-native";
import { useClient } from "../../hooks/use-client";
import { useObservable } from "../../hooks/use-observable";
import { useProviderStatus } from "../../hooks/use-provider-status";
import { useServices } from "../../hooks/use-services";
import { Button } from "../ui/button";
import { ListRow } from "../ui/list-row";
import { ListSection } from "../ui/list-section";
import { Notice } from "../ui/notice";
import { Screen } from "../ui/screen";
import { DefaultProviderRow } from "./default-provider-row";
import { OpenChatButton } from "./open-chat-button";
import { ProviderHero } from "./provider-hero";

type NoticeContent = ComponentProps<typeof Notice>;

const SYSTEM_MODEL_NAME = Platform.OS === "android" ? "Gemini Nano" : "Apple Intelligence";
const LIMITS_NOTE =
	"It’s a small model: its answers are short, and in a long conversation it sees only the latest messages.";

const AVAILABILITY_NOTICES: Partial<Record<OnDeviceAvailability | "checking", NoticeContent>> = {
	// Only iOS reports this state.
	disabled: {
		tone: "warning",
		title: describeChatError("on_device_disabled").title,
		detail:
			"Go to the top of Settings, choose Apple Intelligence & Siri, and turn Apple Intelligence on. Then come back here.",
	},
	unsupported: describeChatError("on_device_unsupported"),
	downloadable: {
		icon: Download,
		title: "The model needs a download",
		detail: "Your phone’s system downloads it once. It’s large, so Wi-Fi is best.",
	},
	downloading: {
		icon: Download,
		title: "Your phone is downloading the model",
		detail: "Stay on Wi-Fi. This can take a while, and you can leave this screen.",
	},
};

const DOWNLOAD_FAILURE_NOTICE: NoticeContent = {
	tone: "error",
	title: "The download didn’t finish",
	detail: "Check your connection and free space, then try again.",
};

export function OnDeviceScreen(): ReactElement {
	const client = useClient();
	const { openSystemSettings } = useServices();
	const availability = useObservable(client.onDeviceAvailability);
	const { name, label, tone, isSelectable } = useProviderStatus("onDevice");
	const [downloadStatus, setDownloadStatus] = useState<"idle" | "running" | "failed">("idle");
	const notice =
		downloadStatus === "failed" && !isSelectable
			? DOWNLOAD_FAILURE_NOTICE
			: AVAILABILITY_NOTICES[availability];

	function downloadModel(): void {
		setDownloadStatus("running");
		client.downloadOnDeviceModel().then(
			() => setDownloadStatus("idle"),
			() => setDownloadStatus("failed"),
		);
	}

	function renderAction(): ReactElement | undefined {
		const isBusy = downloadStatus === "running";
		switch (availability) {
			case "available":
				return <OpenChatButton providerId="onDevice" />;
			case "disabled":
				return <Button label="Open Settings" size="large" onPress={() => openSystemSettings()} />;
			case "unsupported":
				return (
					<Button label="See other providers" size="large" onPress={() => router.dismissTo("/providers")} />
				);
			case "downloadable":
				return <Button label="Download model" size="large" onPress={downloadModel} />;
			case "downloading":
				// A second request joins a download that the system started, then refreshes the availability.
				return (
					<Button
						label={isBusy ? "Downloading" : "Check again"}
						variant="secondary"
						size="large"
						isBusy={isBusy}
						onPress={downloadModel}
					/>
				);
			case "checking":
				return undefined;
		}
	}

	return (
		<Screen title={name} footer={renderAction()}>
			<ProviderHero
				providerId="onDevice"
				title="Works offline"
				detail="On phones that have one, the system’s own model answers, even on a plane."
			/>
			<ListSection footer={isSelectable ? LIMITS_NOTE : undefined}>
				<ListRow icon={Cpu} title={SYSTEM_MODEL_NAME} subtitle={label} subtitleTone={tone} hasStatusDot />
				{isSelectable && <DefaultProviderRow providerId="onDevice" />}
			</ListSection>
			{notice && <Notice {...notice} />}
		</Screen>
	);
}
