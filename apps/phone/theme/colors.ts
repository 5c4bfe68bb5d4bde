const LIGHT_COLORS = {
	background: "#FFFFFF",
	text: "#000000",
	softText: "#3F3F46",
	mutedText: "#6B6B74",
	card: "#F2F2F7",
	raised: "#FFFFFF",
	sheet: "#F7F7FA",
	/** A surface over the dusk gradient. */
	translucent: "rgba(255, 255, 255, 0.7)",
	/** A fill that shows on any surface: tracks, handles and inline code. */
	fill: "rgba(120, 120, 128, 0.16)",
	/** The colour that a list fades into at the bottom edge. It matches the faint dusk gradient in the dark. */
	edgeFade: "#FFFFFF",
	primary: "#18181B",
	onPrimary: "#FFFFFF",
	hairline: "rgba(0, 0, 0, 0.1)",
	backdrop: "rgba(0, 0, 0, 0.36)",
	success: "#1B7F37",
	warning: "#A85500",
	error: "#D12A20",
	successSurface: "#EFF8F1",
	warningSurface: "#FDF5EA",
	errorSurface: "#FDF2F1",
	highlight: "rgba(255, 164, 94, 0.36)",
	link: "#0A5FD0",
	accent: "#D9622B",
	onAccent: "#26101C",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = "light" | "dark";

const DARK_COLORS: Colors = {
	background: "#000000",
	text: "#FFFFFF",
	softText: "#D9D7E0",
	mutedText: "#A1A1AA",
	card: "#1C1C1E",
	raised: "#2C2C2E",
	sheet: "#111113",
	translucent: "rgba(12, 8, 28, 0.62)",
	fill: "rgba(255, 255, 255, 0.14)",
	edgeFade: "#1C1030",
	primary: "#F4F4F5",
	onPrimary: "#18181B",
	hairline: "rgba(255, 255, 255, 0.1)",
	backdrop: "rgba(0, 0, 0, 0.64)",
	success: "#30D158",
	warning: "#FF9F0A",
	error: "#FF6961",
	successSurface: "#0B1F11",
	warningSurface: "#261A06",
	errorSurface: "#26110F",
	highlight: "rgba(255, 143, 112, 0.32)",
	link: "#6CB6FF",
	accent: "#FF9A6E",
	onAccent: "#26101C",
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The light sheet is nearly the colour of a card, so cards and fields inside an overlay are white. */
export const OVERLAY_COLORS: Record<ColorScheme, Colors> = {
	light: { ...LIGHT_COLORS, card: LIGHT_COLORS.raised, raised: LIGHT_COLORS.card },
	dark: DARK_COLORS,
};

export const ACCENT_GRADIENT_COLORS = ["#FFCB80", "#FF8F70", "#F9709F"] as const;

export const SHADOWS = {
	floating: "0 8px 28px rgba(0, 0, 0, 0.18)",
	accentGlow: "0 0 0 1px rgba(255, 107, 126, 0.26), 0 0 18px rgba(255, 107, 126, 0.22)",
} as const;

export type Tone = "neutral" | "success" | "warning" | "error";

export const TONE_COLOR_NAMES: Record<Tone, { foreground: ColorName; surface: ColorName }> = {
	neutral: { foreground: "mutedText", surface: "card" },
	success: { foreground: "success", surface: "successSurface" },
	warning: { foreground: "warning", surface: "warningSurface" },
	error: { foreground: "error", surface: "errorSurface" },
};
