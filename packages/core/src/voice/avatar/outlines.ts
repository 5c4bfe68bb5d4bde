export type Point = [x: number, y: number];

/** Every outline is drawn in a square of this side, with its origin at the top left. */
export const OUTLINE_SIZE = 200;

const SAMPLE_COUNT = 40;
export const SAMPLE_ANGLES = Array.from(
	{ length: SAMPLE_COUNT },
	(_, index) => (2 * Math.PI * index) / SAMPLE_COUNT,
);

/** Returns a unit superellipse. `exponent` 1 gives a circle, and 0 gives a square. */
export function sampleSuperellipse(exponent: number): Point[] {
	const applyExponent = (value: number): number => Math.sign(value) * Math.abs(value) ** exponent;
	return SAMPLE_ANGLES.map((angle) => [applyExponent(Math.cos(angle)), applyExponent(Math.sin(angle))]);
}

function formatPoint(x: number, y: number): string {
	"worklet";
	const tenthsPerUnit = (10 * OUTLINE_SIZE) / 2;
	return `${Math.round((x + 1) * tenthsPerUnit) / 10} ${Math.round((y + 1) * tenthsPerUnit) / 10}`;
}

/** Returns the SVG path of a closed quadratic spline whose control `points` lie between -1 and 1. */
export function buildOutlinePath(points: Point[]): string {
	"worklet";
	let curves = "";
	let midpoint = "";
	points.forEach(([x, y], index) => {
		const [nextX, nextY] = points[(index + 1) % points.length] ?? [x, y];
		midpoint = formatPoint((x + nextX) / 2, (y + nextY) / 2);
		curves += `Q${formatPoint(x, y)} ${midpoint}`;
	});
	return `M${midpoint}${curves}Z`;
}

export const CIRCLE_PATH = "M100 0A100 100 0 0 1 100 200A100 100 0 0 1 100 0Z";
export const LEFT_SEMICIRCLE_PATH = "M100 0A100 100 0 0 0 100 200Z";
export const RIGHT_SEMICIRCLE_PATH = "M100 0A100 100 0 0 1 100 200Z";
export const EYE_PATH = buildOutlinePath(sampleSuperellipse(0.8));
