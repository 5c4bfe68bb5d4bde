import { createThemedStyles } from "../../theme/themed-styles";
import { RADIUS, SPACING } from "../../theme/tokens";

const BUBBLE = { paddingHorizontal: SPACING.lg, paddingVertical: 11, borderRadius: RADIUS.bubble };

export const useBubbleStyles = createThemedStyles(({ colors }) => ({
	question: { ...BUBBLE, borderBottomRightRadius: RADIUS.bubbleCorner, backgroundColor: colors.primary },
	reply: { ...BUBBLE, borderBottomLeftRadius: RADIUS.bubbleCorner, backgroundColor: colors.card },
}));
