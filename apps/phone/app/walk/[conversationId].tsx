import { conversationSchema } from "@amble/core/store/entities";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { WalkScreen } from "../../components/walk/walk-screen";

export default function WalkRoute(): ReactElement {
	const conversationId = conversationSchema.shape.id.safeParse(useLocalSearchParams().conversationId).data;
	if (!conversationId) return <Redirect href="/" />;
	return <WalkScreen key={conversationId} conversationId={conversationId} />;
}
