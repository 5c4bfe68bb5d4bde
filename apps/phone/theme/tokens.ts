export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = {
	bubbleCorner: 8,
	tile: 12,
	block: 16,
	bubble: 22,
	card: 26,
	sheet: 32,
	pill: 999,
} as const;

export const GUTTER = 16;
export const CONTROL_HEIGHT = 48;
export const MIN_TOUCH_SIZE = 44;
export const ICON_STROKE_WIDTH = 1.9;
/** Below this height, illustrations shrink so that a screen's controls stay in view. */
export const SHORT_WINDOW_HEIGHT = 700;

/** Reanimated skips each of these animations while the system's reduced motion setting is on. */
export const MOTION = {
	spring: { damping: 34, stiffness: 420, mass: 0.9 },
	fade: { duration: 180 },
} as const;
