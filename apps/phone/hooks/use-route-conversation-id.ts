import { conversationSchema } from "@amble/core/store/entities";
import { useLocalSearchParams } from "expo-router";

/** Returns undefined unless the route's `conversationId` is a UUID: the host rejects rows with any other id. */
export function useRouteConversationId(): string | undefined {
	return conversationSchema.shape.id.safeParse(useLocalSearchParams().conversationId).data;
}
