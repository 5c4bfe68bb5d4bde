import { router } from "expo-router";
import type { ReactElement } from "react";
import { Avatar } from "../avatar/avatar";
import { Button } from "../ui/button";
import { StatusScreen } from "../ui/status-screen";

export function NotFoundScreen(): ReactElement {
	return (
		<StatusScreen
			illustration={<Avatar size={150} pose="thinking" />}
			title="There’s nothing here"
			detail="That link doesn’t lead anywhere in Amble."
			actions={<Button label="Go to conversations" size="large" onPress={() => router.dismissTo("/")} />}
		/>
	);
}
