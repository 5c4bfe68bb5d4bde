import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { PHONE_DIRECTORY } from "../../scripts/expo-cli";

async function listLinkedPackages(platform: string) {
	const cliArguments = [require.resolve("expo/bin/autolinking"), "resolve", "--platform", platform, "--json"];
	const { stdout } = await promisify(execFile)(process.execPath, cliArguments, { cwd: PHONE_DIRECTORY });
	return JSON.parse(stdout).modules.map(({ packageName }) => packageName);
}

it.each(["apple", "android"])("links the app's own native modules on %s", async (platform) => {
	expect(await listLinkedPackages(platform)).toEqual(
		expect.arrayContaining(["app-switcher-cover", "on-device-model", "walk-session"]),
	);
});
