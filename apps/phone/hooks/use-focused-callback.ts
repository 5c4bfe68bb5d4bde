import { useNavigation } from "expo-router";

/**
 * Returns a function that calls `callback` only while this screen has focus. A screen still receives touches
 * during its transition, so a double tap on a control that leaves it would otherwise navigate twice.
 */
export function useFocusedCallback<Arguments extends unknown[]>(
	callback: (...callArguments: Arguments) => void,
): (...callArguments: Arguments) => void {
	const navigation = useNavigation();
	return (...callArguments) => {
		if (navigation.isFocused()) callback(...callArguments);
	};
}
