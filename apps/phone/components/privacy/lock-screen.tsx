import { StatusBar } from "expo-status-bar";
import LockOpen from "lucide-react-native/icons/lock-open";
import { type ReactElement, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useAndroidBack } from "../../hooks/use-android-back";
import { ThemeProvider } from "../../theme/theme-provider";
import { Avatar } from "../avatar/avatar";
import { Button } from "../ui/button";
import { StatusScreen } from "../ui/status-screen";

interface LockScreenProps {
	hasFailed: boolean;
	onUnlock: () => void;
}

export function LockScreen({ hasFailed, onUnlock }: LockScreenProps): ReactElement {
	// The back button would otherwise navigate the covered screens.
	useAndroidBack(true, onUnlock);

	useEffect(() => {
		Keyboard.dismiss();
	}, []);

	return (
		<View style={StyleSheet.absoluteFill}>
			<StatusBar style="light" />
			<ThemeProvider appearance="dark">
				<StatusScreen
					illustration={<Avatar size={170} pose="paused" />}
					title="Amble is locked"
					detail={
						hasFailed
							? "Your phone couldn’t confirm that it’s you. Wait a moment, then try again."
							: "Unlock with your face, fingerprint or passcode."
					}
					duskOpacity={1}
					actions={<Button label="Unlock" size="large" icon={LockOpen} onPress={onUnlock} />}
				/>
			</ThemeProvider>
		</View>
	);
}
