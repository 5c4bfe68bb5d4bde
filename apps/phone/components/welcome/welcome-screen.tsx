import { type Href, router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import Monitor from "lucide-react-native/icons/monitor";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useClient } from "../../hooks/use-client";
import { useFocusedCallback } from "../../hooks/use-focused-callback";
import { GUTTER, SHORT_WINDOW_HEIGHT, SPACING } from "../../theme/tokens";
import { Avatar } from "../avatar/avatar";
import { Button } from "../ui/button";
import { DarkRoute } from "../ui/dark-route";
import { DuskGradient } from "../ui/dusk-gradient";
import { Text } from "../ui/text";
import { useBottomPadding } from "../ui/use-bottom-padding";
import { WelcomeOption } from "./welcome-option";

const OPTIONS = [
	{ href: "/pairing", icon: Monitor, title: "Pair your desktop", subtitle: "Use your computer’s models" },
	{
		href: "/providers/on-device",
		icon: Smartphone,
		title: "Use this phone’s model",
		subtitle: "Works with no connection",
	},
	{ href: "/providers", icon: KeyRound, title: "Add a cloud key", subtitle: "Optional, with your own key" },
] as const;

export function WelcomeScreen(): ReactElement {
	const { database } = useClient();
	const marginTop = useSafeAreaInsets().top;
	const paddingBottom = useBottomPadding();
	const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

	// Conversations becomes the root of the stack, with `setupRoute` above it.
	const completeFirstLaunch = useFocusedCallback((setupRoute?: Href) => {
		database.store.setValue("hasCompletedFirstLaunch", true);
		// After a failed write, the only effect is that this screen shows again at the next launch.
		database.saveSettings({ hasCompletedFirstLaunch: true }).catch(() => undefined);
		router.replace("/");
		if (setupRoute) router.push(setupRoute);
	});

	return (
		<DarkRoute>
			<DuskGradient opacity={1} centerPercent={isShortWindow ? 133 : 129} />
			<ScrollView
				alwaysBounceVertical={false}
				style={{ marginTop }}
				contentContainerStyle={[styles.content, { paddingBottom }]}
			>
				<View style={styles.introduction}>
					<Avatar size={isShortWindow ? 96 : 190} pose="idle" />
					<Text role="heading" variant="display" style={!isShortWindow && styles.largeWordmark}>
						Amble
					</Text>
					<Text
						variant={isShortWindow ? "secondary" : "body"}
						color="softText"
						isCentered
						style={styles.summary}
					>
						One conversation, at your desk or on a walk. It lives on your own devices. No account, no
						tracking.
					</Text>
				</View>
				{OPTIONS.map(({ href, ...option }) => (
					<WelcomeOption key={href} {...option} onPress={() => completeFirstLaunch(href)} />
				))}
				<Button label="Skip for now" variant="ghost" onPress={() => completeFirstLaunch()} />
			</ScrollView>
		</DarkRoute>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, gap: 10, paddingHorizontal: GUTTER },
	introduction: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingVertical: SPACING.xs },
	largeWordmark: { fontSize: 46, lineHeight: 54, letterSpacing: -1.6 },
	summary: { maxWidth: 300, marginTop: 6 },
});
