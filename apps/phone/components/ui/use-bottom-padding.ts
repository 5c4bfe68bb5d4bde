import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, SPACING } from "../../theme/tokens";

/** Returns the padding that keeps the lowest control clear of the home indicator or the screen's edge. */
export function useBottomPadding(): number {
	return Math.max(useSafeAreaInsets().bottom + SPACING.sm, GUTTER);
}
