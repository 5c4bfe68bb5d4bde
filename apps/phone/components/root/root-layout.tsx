import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ClientContext } from "../../hooks/use-client";
import { useClientLifecycle } from "../../hooks/use-client-lifecycle";
import { useEraseAllData } from "../../hooks/use-erase-all-data";
import { useObservable } from "../../hooks/use-observable";
import { useAppearance } from "../../hooks/use-store";
import { useAppFonts } from "../../theme/fonts";
import { ThemeProvider } from "../../theme/theme-provider";
import { AppLock } from "../privacy/app-lock";
import { RecoveryScreen } from "../recovery/recovery-screen";
import { ToastHost } from "../ui/toast";
import { RootStack } from "./root-stack";
import { SystemAppearance } from "./system-appearance";

export function RootLayout(): ReactNode {
	const lifecycle = useClientLifecycle();
	const state = useObservable(lifecycle.state);
	const eraseAllData = useEraseAllData();
	const appearance = useAppearance(state.status === "open" ? state.client.database.store : undefined);
	const hasLoadedFonts = useAppFonts();
	const isReady = hasLoadedFonts && state.status !== "closed";

	useEffect(() => {
		if (isReady) SplashScreen.hide();
	}, [isReady]);

	if (!hasLoadedFonts) return null;
	return (
		<GestureHandlerRootView>
			<KeyboardProvider>
				<ThemeProvider appearance={appearance}>
					<SystemAppearance />
					{state.status === "needsRecovery" && (
						<RecoveryScreen reason={state.reason} onRetry={lifecycle.openClient} onErase={eraseAllData} />
					)}
					{state.status === "open" && (
						<ClientContext value={state.client}>
							<AppLock>
								<RootStack />
							</AppLock>
						</ClientContext>
					)}
					<ToastHost />
				</ThemeProvider>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
