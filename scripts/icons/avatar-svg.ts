import type { AvatarFrame } from "@amble/core/voice/avatar/frame";
import type { GradientStop } from "@amble/core/voice/avatar/gradients";
import { OUTLINE_SIZE } from "@amble/core/voice/avatar/outlines";
import type { AvatarPart } from "@amble/core/voice/avatar/parts";

export function renderStops(stops: GradientStop[]): string {
	return stops
		.map(
			({ offset, color, opacity }) =>
				`<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
		)
		.join("");
}

/** Returns the SVG element of one part, in model units. */
export function renderOutline(part: AvatarPart, frame: AvatarFrame, fill: string): string {
	const { centerX, centerY, width, height, rotation, opacity, path = part.path } = frame[part.name];
	const transform = [
		`translate(${centerX} ${centerY})`,
		`rotate(${(rotation * 180) / Math.PI})`,
		`scale(${width / OUTLINE_SIZE} ${height / OUTLINE_SIZE})`,
		`translate(${-OUTLINE_SIZE / 2} ${-OUTLINE_SIZE / 2})`,
	].join(" ");
	return `<path d="${path}" fill="${fill}" opacity="${opacity}" transform="${transform}"/>`;
}

export function renderShadedParts(parts: AvatarPart[], frame: AvatarFrame): string {
	return parts
		.map((part) => {
			const { centerX, centerY, radius, stops } = part.gradient;
			const geometry = `cx="${centerX * OUTLINE_SIZE}" cy="${centerY * OUTLINE_SIZE}" r="${radius * OUTLINE_SIZE}"`;
			const gradient = `<radialGradient id="${part.name}" gradientUnits="userSpaceOnUse" ${geometry}>${renderStops(stops)}</radialGradient>`;
			return gradient + renderOutline(part, frame, `url(#${part.name})`);
		})
		.join("");
}
