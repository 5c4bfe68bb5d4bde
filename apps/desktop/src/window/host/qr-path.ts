import { create as createQrCode } from "qrcode";

/** Returns SVG path commands that fill each dark module, in units of one module. */
export function createQrPath(text: string): { commands: string; moduleCount: number } {
	const { data, size } = createQrCode(text, { errorCorrectionLevel: "L" }).modules;
	const squares = Array.from(data, (isDark, index) =>
		isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : "",
	);
	return { commands: squares.join(""), moduleCount: size };
}
