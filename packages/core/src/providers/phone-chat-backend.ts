import type { ChatBackend, ReplyTarget } from "../chat/chat-backend";
import { ChatError, type ChatErrorCode } from "../chat/chat-error";
import { MAX_CONTEXT_TOKEN_COUNT } from "../chat/context";
import type { ReplyGenerator } from "../chat/reply-generator";
import type { ReplyRequest } from "../connection/events";
import type { HostConnection } from "../connection/host-connection";
import type { Database } from "../store/database";
import type { Message } from "../store/entities";
import type { Observable } from "../utilities/observable";
import type { CloudProviders } from "./cloud/cloud-provider";
import { createVendorChatProvider } from "./cloud/vendor-chat-provider";
import { isVendorConsentRequired } from "./cloud/vendor-disclosure";
import type { HostReplies } from "./host-replies";
import {
	MAX_ON_DEVICE_CONTEXT_TOKEN_COUNT,
	type OnDeviceAvailability,
	type OnDeviceModel,
} from "./on-device/on-device-model";
import { isCloudVendor, type ProviderId } from "./provider-ids";
import { getCurrentProviderId, getSelectedModel } from "./provider-settings";

interface PhoneChatBackendDependencies {
	database: Database;
	hostConnection: HostConnection;
	hostReplies: HostReplies;
	replyGenerator: ReplyGenerator;
	cloudProviders: CloudProviders;
	onDeviceModel: OnDeviceModel;
	isOnline: Observable<boolean>;
	onDeviceAvailability: Observable<OnDeviceAvailability | "checking">;
}

/** Returns the reason that no message can be sent with `providerId`, or undefined if one can. */
export function getSendBlocker(
	providerId: ProviderId | undefined,
	isOnline: boolean,
	onDeviceAvailability: OnDeviceAvailability | "checking",
): ChatErrorCode | undefined {
	if (isOnline) return providerId ? undefined : "no_provider";
	if (onDeviceAvailability !== "available") return "offline_no_provider";
	return providerId === "onDevice" ? undefined : "offline_switch_required";
}

/** Routes each request to the current provider. It never falls back to another one. */
export function createPhoneChatBackend(dependencies: PhoneChatBackendDependencies): ChatBackend {
	const { database, hostConnection, hostReplies, replyGenerator, cloudProviders, onDeviceModel } =
		dependencies;
	const { store } = database;

	function getModel(providerId: ProviderId): string {
		if (providerId === "onDevice") return "";
		const connection = hostConnection.state.getValue();
		const hostDefaultModel = connection.status === "connected" ? connection.hostStatus.defaultModel : "";
		const defaultModel =
			providerId === "desktopHost" ? hostDefaultModel : cloudProviders[providerId].defaultModel;
		return getSelectedModel(store, providerId) ?? defaultModel;
	}

	function startReply(providerId: ProviderId, request: ReplyRequest): void {
		if (providerId === "desktopHost") {
			hostReplies.startReply(request);
			// The provider can change while the rows are stored, and nothing is sent to the host after that.
			if (getCurrentProviderId(store) !== "desktopHost") hostReplies.stopReply(request.reply.id);
			return;
		}
		const provider =
			providerId === "onDevice"
				? onDeviceModel
				: createVendorChatProvider(database, providerId, cloudProviders[providerId]);
		replyGenerator.startReply(request.reply, request.context, provider);
	}

	function selectTarget(conversationId: string, earlierMessages: readonly Message[]): ReplyTarget {
		const { isOnline, onDeviceAvailability } = dependencies;
		const providerId = getCurrentProviderId(store);
		const blocker = getSendBlocker(providerId, isOnline.getValue(), onDeviceAvailability.getValue());
		if (blocker || !providerId) throw new ChatError(blocker ?? "no_provider");
		if (
			isCloudVendor(providerId) &&
			isVendorConsentRequired(store, conversationId, providerId, earlierMessages)
		) {
			throw new ChatError("consent_required");
		}
		return {
			providerId,
			model: getModel(providerId),
			maxContextTokenCount:
				providerId === "onDevice" ? MAX_ON_DEVICE_CONTEXT_TOKEN_COUNT : MAX_CONTEXT_TOKEN_COUNT,
			startReply: (request) => startReply(providerId, request),
		};
	}

	return {
		selectTarget,
		stopReply(replyId) {
			replyGenerator.stopReply(replyId);
			hostReplies.stopReply(replyId);
		},
		getPreparationModel: () =>
			getCurrentProviderId(store) === "desktopHost" ? getModel("desktopHost") : undefined,
		prepareReply(preparation) {
			const connection = hostConnection.state.getValue();
			if (connection.status !== "connected" || getCurrentProviderId(store) !== "desktopHost") return;
			connection.channel.sendEvent("chat:prepare", preparation);
		},
	};
}
