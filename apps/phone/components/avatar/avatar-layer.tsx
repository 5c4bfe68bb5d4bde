import type { AvatarFrame } from "@amble/core/voice/avatar/frame";
import { OUTLINE_SIZE } from "@amble/core/voice/avatar/outlines";
import { AVATAR_BOUNDS, type AvatarPart } from "@amble/core/voice/avatar/parts";
import { memo, type ReactElement, useId } from "react";
import { StyleSheet } from "react-native";
import Animated, { type DerivedValue, useAnimatedProps, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Defs, Path, RadialGradient, Stop } from "react-native-svg";

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface AnimatedOutlineProps {
	name: AvatarPart["name"];
	frame: DerivedValue<AvatarFrame>;
	fill: string;
}

function AnimatedOutline({ name, frame, fill }: AnimatedOutlineProps): ReactElement {
	const animatedProps = useAnimatedProps(() => ({ d: frame.get()[name].path }));
	return <AnimatedPath animatedProps={animatedProps} fill={fill} />;
}

interface AvatarLayerProps {
	part: AvatarPart;
	frame: DerivedValue<AvatarFrame>;
	pointsPerUnit: number;
}

/** One part in its own `Svg`, moved by a view transform: Android redraws a whole `Svg` on the CPU at any change. */
export const AvatarLayer = memo(function AvatarLayer({
	part,
	frame,
	pointsPerUnit,
}: AvatarLayerProps): ReactElement {
	const { name, gradient, path } = part;
	const gradientId = useId();
	const fill = `url(#${gradientId})`;
	const layerSize = Math.ceil(part.rasterSize * pointsPerUnit);
	const centeredOnOrigin = {
		left: -AVATAR_BOUNDS.left * pointsPerUnit - layerSize / 2,
		top: -AVATAR_BOUNDS.top * pointsPerUnit - layerSize / 2,
	};
	const placementStyle = useAnimatedStyle(() => {
		const placement = frame.get()[name];
		return {
			opacity: placement.opacity,
			transform: [
				{ translateX: placement.centerX * pointsPerUnit },
				{ translateY: placement.centerY * pointsPerUnit },
				{ rotate: `${placement.rotation.toFixed(4)}rad` },
				{ scaleX: (placement.width * pointsPerUnit) / layerSize },
				{ scaleY: (placement.height * pointsPerUnit) / layerSize },
			],
		};
	});

	return (
		<Animated.View testID={`avatar-${name}`} style={[styles.layer, centeredOnOrigin, placementStyle]}>
			<Svg width={layerSize} height={layerSize} viewBox={`0 0 ${OUTLINE_SIZE} ${OUTLINE_SIZE}`}>
				<Defs>
					<RadialGradient
						id={gradientId}
						gradientUnits="userSpaceOnUse"
						cx={gradient.centerX * OUTLINE_SIZE}
						cy={gradient.centerY * OUTLINE_SIZE}
						r={gradient.radius * OUTLINE_SIZE}
					>
						{gradient.stops.map(({ offset, color, opacity }) => (
							<Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
						))}
					</RadialGradient>
				</Defs>
				{path ? <Path d={path} fill={fill} /> : <AnimatedOutline name={name} frame={frame} fill={fill} />}
			</Svg>
		</Animated.View>
	);
});

const styles = StyleSheet.create({
	layer: { position: "absolute" },
});
