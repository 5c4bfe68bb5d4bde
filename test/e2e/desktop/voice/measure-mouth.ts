import path from "node:path";
import { AVATAR_BOUNDS } from "@amble/core/voice/avatar/parts";
import type { Desktop } from "../fixtures";
import { runProgram } from "../support/processes";

/** The part of the visor below the eyes, in model units. */
const MOUTH_REGION = { left: -0.3, top: 0.24, width: 0.8, height: 0.28 };
const IS_CREAM_PIXEL = "r > 0.9 && g > 0.75 && g - b > 0.03";

/** Returns the percentage of `MOUTH_REGION` that the avatar's mouth covers in a screenshot. */
export async function measureMouthCoverage(desktop: Desktop) {
	const [avatarX, avatarY, avatarWidth] = await desktop.readBounds("Amble’s avatar");
	const convertToPixels = (length: number) => Math.round((length * avatarWidth) / AVATAR_BOUNDS.width);
	const x = avatarX + convertToPixels(MOUTH_REGION.left - AVATAR_BOUNDS.left);
	const y = avatarY + convertToPixels(MOUTH_REGION.top - AVATAR_BOUNDS.top);
	const geometry = `${convertToPixels(MOUTH_REGION.width)}x${convertToPixels(MOUTH_REGION.height)}+${x}+${y}`;

	const screenshotPath = path.join(desktop.workDirectory, "avatar.bmp");
	await desktop.saveScreenshot(screenshotPath);
	const parameters = [
		screenshotPath,
		"-crop",
		geometry,
		"-fx",
		IS_CREAM_PIXEL,
		"-format",
		"%[fx:100*mean]",
		"info:",
	];
	return Number(await runProgram("convert", parameters, process.env));
}
