import type { ErrorBoundaryProps } from "expo-router";
import { StatusBar } from "expo-status-bar";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { ThemeProvider } from "../../theme/theme-provider";
import { Button } from "../ui/button";
import { HeroIcon } from "../ui/hero-icon";
import { StatusScreen } from "../ui/status-screen";
import { Text } from "../ui/text";

/** Replaces the root layout, so it has neither the client nor the stored appearance. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
	return (
		<ThemeProvider appearance="system">
			<StatusBar style="auto" />
			<StatusScreen
				illustration={<HeroIcon icon={TriangleAlert} tone="error" />}
				title="Something went wrong"
				detail="Amble couldn’t show this screen. Your saved conversations are safe, and no report was sent."
				actions={<Button label="Try again" size="large" onPress={retry} />}
			>
				<Text variant="code" color="mutedText" numberOfLines={4} selectable isCentered>
					{String(error)}
				</Text>
			</StatusScreen>
		</ThemeProvider>
	);
}
