import { computeAvatarFrame } from "@amble/core/voice/avatar/frame";
import { DUSK_STOPS } from "@amble/core/voice/avatar/gradients";
import { AVATAR_BOUNDS, AVATAR_PARTS, type AvatarPart } from "@amble/core/voice/avatar/parts";
import { POSE_RIGS } from "@amble/core/voice/avatar/poses";
import { renderOutline, renderShadedParts, renderStops } from "./avatar-svg";

interface IconImage {
	/** Relative to the repository root. */
	outputPath: string;
	width: number;
	height: number;
	viewBox: string;
	content: string;
}

const BODY_PART_NAMES = ["groundShadow", "torso", "neckShadow", "chestLight", "leftHand", "rightHand"];
const HEAD_PARTS = AVATAR_PARTS.filter(({ name }) => !BODY_PART_NAMES.includes(name));
const HEAD_FRAME = computeAvatarFrame({
	...POSE_RIGS.idle,
	yaw: 0.2,
	pitch: -0.04,
	roll: -0.1,
	eyeOpenRatio: 1.2,
	mouthOpenRatio: 0.3,
	mouthWidth: 0.18,
});

/** White is opaque in the monochrome icon, and black is transparent. */
const MASK_FILLS: Partial<Record<AvatarPart["name"], string>> = {
	leftEarCup: "white",
	rightEarCup: "white",
	head: "white",
	bezel: "black",
	leftEye: "white",
	rightEye: "white",
	mouth: "white",
};

// A square icon is drawn from -50 to 50 on both axes.
function renderDuskTile(size: number, cornerRadius: number): string {
	const geometry = `x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}"`;
	return `<radialGradient id="dusk" cx="0.5" cy="1.22" r="1.75">${renderStops(DUSK_STOPS)}</radialGradient>
		<clipPath id="tile"><rect ${geometry} rx="${cornerRadius}"/></clipPath>
		<g clip-path="url(#tile)" style="isolation: isolate"><rect ${geometry} fill="#0B0820"/><rect ${geometry} fill="url(#dusk)"/></g>`;
}

/** Centres `content`, which is in model units, so that the head and its ear cups span `width`. */
function centerHead(content: string, width: number): string {
	const { head, leftEarCup, rightEarCup } = HEAD_FRAME;
	const headWidth = rightEarCup.centerX - leftEarCup.centerX + leftEarCup.width;
	return `<g transform="scale(${width / headWidth}) translate(${-head.centerX} ${-head.centerY})">${content}</g>`;
}

function renderHead(width: number): string {
	return `<filter id="shadow" height="140%"><feDropShadow dx="0" dy="${width / 30}" stdDeviation="${width / 30}" flood-color="#2A1440" flood-opacity="0.4"/></filter>
		<g filter="url(#shadow)">${centerHead(renderShadedParts(HEAD_PARTS, HEAD_FRAME), width)}</g>`;
}

function renderMonochromeHead(width: number): string {
	const outlines = HEAD_PARTS.map((part) => renderOutline(part, HEAD_FRAME, MASK_FILLS[part.name] ?? "none"));
	return `<mask id="head">${centerHead(outlines.join(""), width)}</mask>
		<rect x="-50" y="-50" width="100" height="100" fill="white" mask="url(#head)"/>`;
}

function createSquareIcon(outputPath: string, pixelSize: number, content: string): IconImage {
	return { outputPath, width: pixelSize, height: pixelSize, viewBox: "-50 -50 100 100", content };
}

/** Android's launchers may crop everything outside a circle of 61% of an adaptive icon. */
const ADAPTIVE_HEAD_WIDTH = 51;

export const ICON_IMAGES: IconImage[] = [
	createSquareIcon("apps/phone/assets/icon.png", 1024, renderDuskTile(100, 0) + renderHead(78)),
	createSquareIcon("apps/phone/assets/adaptive-icon.png", 1024, renderHead(ADAPTIVE_HEAD_WIDTH)),
	createSquareIcon("apps/phone/assets/adaptive-icon-background.png", 1024, renderDuskTile(100, 0)),
	createSquareIcon(
		"apps/phone/assets/adaptive-icon-monochrome.png",
		1024,
		renderMonochromeHead(ADAPTIVE_HEAD_WIDTH),
	),
	createSquareIcon("apps/phone/assets/splash-icon.png", 1024, renderDuskTile(100, 50) + renderHead(72)),
	createSquareIcon("apps/desktop/ui/assets/window-icon.png", 256, renderDuskTile(88, 20) + renderHead(69)),
	createSquareIcon("apps/desktop/ui/assets/tray-icon.png", 64, renderDuskTile(100, 24) + renderHead(90)),
	{
		outputPath: "apps/desktop/ui/assets/avatar.png",
		width: 350,
		height: 392,
		viewBox: `${AVATAR_BOUNDS.left} ${AVATAR_BOUNDS.top} ${AVATAR_BOUNDS.width} ${AVATAR_BOUNDS.height}`,
		content: renderShadedParts(AVATAR_PARTS, computeAvatarFrame(POSE_RIGS.listening)),
	},
];
