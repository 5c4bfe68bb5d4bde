import type { ChatErrorCode } from "@amble/core/chat/chat-error";
import type { HostConnectionState } from "@amble/core/connection/host-connection";
import type { OnDeviceAvailability } from "@amble/core/providers/on-device/on-device-model";
import { getSendBlocker } from "@amble/core/providers/phone-chat-backend";
import { PROVIDER_NAMES, type ProviderId } from "@amble/core/providers/provider-ids";
import type { Tone } from "../theme/colors";
import { useClient } from "./use-client";
import { useObservable } from "./use-observable";
import { useServices } from "./use-services";
import { useHostPairing, useSetting, useStoreRow } from "./use-store";

interface StatusLabel {
	label: string;
	tone: Tone;
}

interface ProviderStatus extends StatusLabel {
	name: string;
	/** True if the provider is paired, is available on this phone, or has a key. */
	isSelectable: boolean;
	/** Empty for the on-device model, and for a desktop host that is not connected. */
	defaultModel: string;
	/** The selected model, or else `defaultModel`. */
	model: string;
}

const HOST_LABELS: Record<HostConnectionState["status"], StatusLabel> = {
	connected: { label: "Connected", tone: "success" },
	connecting: { label: "Connecting…", tone: "neutral" },
	unreachable: { label: "Unreachable", tone: "warning" },
	notPaired: { label: "Not paired", tone: "neutral" },
};

const ON_DEVICE_LABELS: Record<OnDeviceAvailability | "checking", StatusLabel> = {
	available: { label: "Available", tone: "success" },
	disabled: { label: "Disabled in settings", tone: "warning" },
	unsupported: { label: "Unsupported", tone: "neutral" },
	downloadable: { label: "Not downloaded", tone: "neutral" },
	downloading: { label: "Downloading…", tone: "neutral" },
	checking: { label: "Checking…", tone: "neutral" },
};

export function maskApiKey(last4: string): string {
	return `••••${last4}`;
}

export function useProviderStatus(providerId: ProviderId): ProviderStatus {
	const client = useClient();
	const { cloudProviders } = useServices();
	const connection = useObservable(client.hostConnection.state);
	const availability = useObservable(client.onDeviceAvailability);
	const hostPairing = useHostPairing();
	const apiKeyRef = useStoreRow("apiKeyRefs", providerId);
	const selectedModel = useStoreRow("providers", providerId)?.model;

	if (providerId === "onDevice") {
		const isSelectable = availability === "available";
		return {
			...ON_DEVICE_LABELS[availability],
			name: "On-device model",
			isSelectable,
			defaultModel: "",
			model: "",
		};
	}
	if (providerId === "desktopHost") {
		const defaultModel = connection.status === "connected" ? connection.hostStatus.defaultModel : "";
		return {
			...HOST_LABELS[connection.status],
			name: hostPairing?.hostName || PROVIDER_NAMES.desktopHost,
			isSelectable: connection.status !== "notPaired",
			defaultModel,
			model: selectedModel || defaultModel,
		};
	}
	const { defaultModel } = cloudProviders[providerId];
	return {
		label: apiKeyRef ? `Key ${maskApiKey(apiKeyRef.last4)}` : "No key",
		tone: apiKeyRef?.testedAt ? "success" : "neutral",
		name: PROVIDER_NAMES[providerId],
		isSelectable: apiKeyRef !== undefined,
		defaultModel,
		model: selectedModel || defaultModel,
	};
}

export function useCurrentProviderId(): ProviderId | undefined {
	return useSetting("currentProviderId") || undefined;
}

/** Returns the reason that no message can be sent now, or undefined if one can. */
export function useSendBlocker(): ChatErrorCode | undefined {
	const { isOnline, onDeviceAvailability } = useClient();
	return getSendBlocker(useCurrentProviderId(), useObservable(isOnline), useObservable(onDeviceAvailability));
}
