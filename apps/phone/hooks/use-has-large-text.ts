import { useWindowDimensions } from "react-native";
import { COMPACT_MAX_FONT_SCALE } from "../theme/typography";

/** Returns true at a system text size for which a layout must give its text more space. */
export function useHasLargeText(): boolean {
	return useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
}
