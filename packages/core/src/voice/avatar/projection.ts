// Model space: x points right, y down and z toward the viewer. One unit is the depth radius of the head.
import { buildOutlinePath, type Point } from "./outlines";

type Vector = [x: number, y: number, z: number];

/** The position and orientation of the head or the body. */
export interface Joint {
	origin: Vector;
	yaw: number;
	pitch: number;
	roll: number;
}

/** The rotated rectangle into which the outline of a part is scaled, in model units. */
export interface PartPlacement {
	centerX: number;
	centerY: number;
	width: number;
	height: number;
	/** Clockwise, in radians. */
	rotation: number;
	opacity: number;
	/** Present for a part whose outline changes between frames. */
	path?: string;
}

export const HEAD_RADII: Vector = [1.14, 0.96, 1];
const CAMERA_DISTANCE = 9;

function rotateVector([x, y, z]: Vector, { yaw, pitch, roll }: Joint): Vector {
	"worklet";
	const yawedX = x * Math.cos(yaw) + z * Math.sin(yaw);
	const yawedZ = z * Math.cos(yaw) - x * Math.sin(yaw);
	const pitchedY = y * Math.cos(pitch) + yawedZ * Math.sin(pitch);
	return [
		yawedX * Math.cos(roll) - pitchedY * Math.sin(roll),
		yawedX * Math.sin(roll) + pitchedY * Math.cos(roll),
		yawedZ * Math.cos(pitch) - y * Math.sin(pitch),
	];
}

function getPerspectiveScale(depth: number): number {
	"worklet";
	return CAMERA_DISTANCE / (CAMERA_DISTANCE - depth);
}

/** Returns the screen position and the depth of `point`, which is relative to `joint`. */
function projectPoint(point: Vector, joint: Joint): Vector {
	"worklet";
	const [x, y, z] = rotateVector(point, joint);
	const [originX, originY, originZ] = joint.origin;
	const scale = getPerspectiveScale(originZ);
	return [originX + scale * x, originY + scale * y, originZ + z];
}

function projectHeadSurface(longitude: number, latitude: number, head: Joint): Vector {
	"worklet";
	return projectPoint(
		[
			HEAD_RADII[0] * Math.sin(longitude) * Math.cos(latitude),
			HEAD_RADII[1] * Math.sin(latitude),
			HEAD_RADII[2] * Math.cos(longitude) * Math.cos(latitude),
		],
		head,
	);
}

/** Returns the silhouette of an ellipsoid, without its shear: Android views cannot be skewed. */
export function projectEllipsoid(center: Vector, radii: Vector, joint: Joint): PartPlacement {
	"worklet";
	const [radiusX, radiusY, radiusZ] = radii;
	const { yaw, pitch, roll } = joint;
	const [centerX, centerY, depth] = projectPoint(center, joint);
	const diameterScale = 2 * getPerspectiveScale(depth);
	const yawedRadiusZ = Math.hypot(radiusX * Math.sin(yaw), radiusZ * Math.cos(yaw));
	return {
		centerX,
		centerY,
		width: diameterScale * Math.hypot(radiusX * Math.cos(yaw), radiusZ * Math.sin(yaw)),
		height: diameterScale * Math.hypot(radiusY * Math.cos(pitch), yawedRadiusZ * Math.sin(pitch)),
		rotation: roll,
		opacity: 1,
	};
}

/** Places a small, flat decal on the head. `center` and `radii` are longitude and latitude in radians. */
export function projectFlatDecal(center: Point, radii: Point, head: Joint): PartPlacement {
	"worklet";
	const [longitude, latitude] = center;
	const [leftX, leftY] = projectHeadSurface(longitude - radii[0], latitude, head);
	const [rightX, rightY] = projectHeadSurface(longitude + radii[0], latitude, head);
	const [topX, topY] = projectHeadSurface(longitude, latitude - radii[1], head);
	const [bottomX, bottomY] = projectHeadSurface(longitude, latitude + radii[1], head);
	return {
		centerX: (leftX + rightX) / 2,
		centerY: (leftY + rightY) / 2,
		width: Math.hypot(rightX - leftX, rightY - leftY),
		height: Math.hypot(bottomX - topX, bottomY - topY),
		rotation: Math.atan2(rightY - leftY, rightX - leftX),
		opacity: 1,
	};
}

/** Wraps a closed `outline` of longitudes and latitudes around the head. */
export function projectCurvedDecal(outline: Point[], head: Joint): PartPlacement {
	"worklet";
	const points = outline.map(([longitude, latitude]) => projectHeadSurface(longitude, latitude, head));
	const xValues = points.map(([x]) => x);
	const yValues = points.map(([, y]) => y);
	const width = Math.max(...xValues) - Math.min(...xValues);
	const height = Math.max(...yValues) - Math.min(...yValues);
	const centerX = Math.min(...xValues) + width / 2;
	const centerY = Math.min(...yValues) + height / 2;
	const path = buildOutlinePath(
		points.map(([x, y]) => [(2 * (x - centerX)) / width, (2 * (y - centerY)) / height]),
	);
	return { centerX, centerY, width, height, rotation: 0, opacity: 1, path };
}
