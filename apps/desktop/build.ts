// Bundles the app into dist/. Loading the sources through tsx doubles the time to the first frame and adds 45 MB.
import { build } from "esbuild";

void build({
	absWorkingDir: __dirname,
	entryPoints: {
		main: "src/main.ts",
		"recognition/recognition-main": "src/services/audio/recognition/recognition-main.ts",
	},
	outdir: "dist",
	bundle: true,
	minifyWhitespace: true,
	platform: "node",
	// These packages load native addons.
	external: [
		"@napi-rs/keyring",
		"@picovoice/pvrecorder-node",
		"classic-level",
		"node-web-audio-api",
		"sherpa-onnx-node",
		"slint-ui",
	],
});
