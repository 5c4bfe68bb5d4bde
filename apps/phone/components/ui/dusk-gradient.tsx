import { DUSK_STOPS } from "@amble/core/voice/avatar/gradients";
import { type ReactElement, useId } from "react";
import { Image, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import Svg, { Defs, Ellipse, RadialGradient, Stop } from "react-native-svg";
import { useTheme } from "../../theme/theme-provider";

/** Uniform noise in four grey levels: `convert -size 64x64 xc: +noise Random -channel G -separate -posterize 4`. */
const GRAIN_TILE = require("../../assets/grain.png");

const FAINT_OPACITY = { light: 0.16, dark: 0.3 };
const FADE_TIMING = { duration: 600 };

interface DuskGradientProps {
	/** From 0 to 1, animated on change. The default is the faint strength for the current scheme. */
	opacity?: number;
	/** The distance of the ellipse's centre from the top, as a percentage of the height. */
	centerPercent?: number;
}

/** Fills its parent, behind the siblings that follow it. */
export function DuskGradient({
	opacity,
	centerPercent = opacity === undefined ? 134 : 122,
}: DuskGradientProps): ReactElement {
	const gradientId = useId();
	const { scheme } = useTheme();
	const targetOpacity = opacity ?? FAINT_OPACITY[scheme];
	const animatedStyle = useAnimatedStyle(() => ({ opacity: withTiming(targetOpacity, FADE_TIMING) }));

	return (
		<Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, animatedStyle]}>
			<Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
				<Defs>
					<RadialGradient id={gradientId}>
						{DUSK_STOPS.map((stop) => (
							<Stop
								key={stop.offset}
								offset={stop.offset}
								stopColor={stop.color}
								stopOpacity={stop.opacity}
							/>
						))}
					</RadialGradient>
				</Defs>
				<Ellipse cx={50} cy={centerPercent} rx={190} ry={100} fill={`url(#${gradientId})`} />
			</Svg>
			<Image source={GRAIN_TILE} resizeMode="repeat" style={styles.grain} />
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	layer: { pointerEvents: "none" },
	grain: { position: "absolute", width: "100%", height: "100%", opacity: 0.025 },
});
