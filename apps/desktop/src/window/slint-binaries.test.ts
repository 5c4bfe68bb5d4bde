import { packages } from "../../../../package-lock.json";

// `npm update` can drop these entries. `npm ci` then succeeds, and the window fails to open on that platform.
it.each([
	["linux-x64-gnu", "linux", "x64"],
	["linux-arm64-gnu", "linux", "arm64"],
	["darwin-arm64", "darwin", "arm64"],
	["win32-x64-msvc", "win32", "x64"],
	["win32-arm64-msvc", "win32", "arm64"],
])("keeps the Slint binary %s in the lockfile", (target, os, cpu) => {
	expect(packages[`node_modules/@slint-ui/slint-ui-binary-${target}`]).toMatchObject({
		version: "1.18.1",
		os: [os],
		cpu: [cpu],
	});
});
