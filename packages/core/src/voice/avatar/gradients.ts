export interface GradientStop {
	offset: number;
	color: string;
	opacity: number;
}

/** The centre and radius are fractions of the bounding box of the filled shape. */
export interface RadialGradientFill {
	centerX: number;
	centerY: number;
	radius: number;
	stops: GradientStop[];
}

function createGradient(
	[centerX, centerY]: [number, number],
	radius: number,
	stops: [offset: number, color: string, opacity?: number][],
): RadialGradientFill {
	return {
		centerX,
		centerY,
		radius,
		stops: stops.map(([offset, color, opacity = 1]) => ({ offset, color, opacity })),
	};
}

// biome-ignore format: one gradient a line
export const AVATAR_GRADIENTS = {
	shell: createGradient([0.36, 0.24], 0.86, [[0, "#FFFFFF"], [0.42, "#F6F0F6"], [0.74, "#CDC2DE"], [0.9, "#D9A9C4"], [1, "#FFB48F"]]),
	accent: createGradient([0.35, 0.22], 0.9, [[0, "#FFC877"], [0.45, "#FF7A6B"], [1, "#B23A86"]]),
	bezel: createGradient([0.5, 1], 1.1, [[0, "#FFFFFF"], [1, "#B9AECF"]]),
	visor: createGradient([0.38, 0.1], 1, [[0, "#373163"], [0.5, "#15132E"], [1, "#090816"]]),
	gloss: createGradient([0.5, 0.4], 0.52, [[0, "#FFFFFF", 0.26], [1, "#FFFFFF", 0]]),
	emissive: createGradient([0.5, 0.25], 0.9, [[0, "#FFFDF5"], [1, "#FFD08A"]]),
	halo: createGradient([0.5, 0.5], 0.5, [[0, "#FFB45E", 0.42], [1, "#FFB45E", 0]]),
	blush: createGradient([0.5, 0.5], 0.5, [[0, "#FF6B8B", 0.6], [1, "#FF6B8B", 0]]),
	shadow: createGradient([0.5, 0.5], 0.5, [[0, "#2A1440", 0.5], [1, "#2A1440", 0]]),
};

/** The backdrop of the avatar, from the centre of the ellipse outward. */
export const DUSK_STOPS: GradientStop[] = [
	{ offset: 0, color: "#FFC877", opacity: 1 },
	{ offset: 0.2, color: "#FFA45E", opacity: 1 },
	{ offset: 0.29, color: "#FF6B7E", opacity: 1 },
	{ offset: 0.38, color: "#A24BB4", opacity: 0.9 },
	{ offset: 0.52, color: "#3D35A0", opacity: 0.7 },
	{ offset: 0.88, color: "#3D35A0", opacity: 0 },
];
