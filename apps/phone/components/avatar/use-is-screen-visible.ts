import { NavigationContext } from "expo-router/react-navigation";
import { use, useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";

/**
 * Returns whether the app is in the foreground and the enclosing screen is focused. Unlike `useIsFocused`, it
 * also works outside a navigator, where the lock and recovery screens are.
 */
export function useIsScreenVisible(): boolean {
	const navigation = use(NavigationContext);
	const subscribe = useCallback(
		(onChange: () => void) => {
			const appStateSubscription = AppState.addEventListener("change", onChange);
			const removeFocusListener = navigation?.addListener("focus", onChange);
			const removeBlurListener = navigation?.addListener("blur", onChange);
			return (): void => {
				appStateSubscription.remove();
				removeFocusListener?.();
				removeBlurListener?.();
			};
		},
		[navigation],
	);
	return useSyncExternalStore(
		subscribe,
		() => AppState.currentState !== "background" && (navigation?.isFocused() ?? true),
	);
}
