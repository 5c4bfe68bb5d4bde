import { existsSync } from "node:fs";
import { cp, mkdtemp, readdir, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import phonePackage from "../../apps/phone/package.json";
import { PHONE_DIRECTORY, runExpo } from "../../scripts/expo-cli";

const NODE_MODULES_DIRECTORY = path.join(__dirname, "../../node_modules");
const PREBUILD_TIMEOUT_MS = 600_000;
const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

let projectDirectory: string;

beforeAll(async () => {
	projectDirectory = await mkdtemp(path.join(tmpdir(), "amble-prebuild-"));
	for (const name of ["app.json", "package.json", "assets", "plugins"]) {
		await cp(path.join(PHONE_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
	}
	await symlink(NODE_MODULES_DIRECTORY, path.join(projectDirectory, "node_modules"), "junction");
	await runExpo(["prebuild", "--no-install"], { projectDirectory, stdio: "ignore" });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rm(projectDirectory, { recursive: true }));

function readAppManifest() {
	return readAndroidManifestAsync(path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"));
}

async function readApplicationElement() {
	return getMainApplicationOrThrow(await readAppManifest());
}

/** Gradle merges these into the app's manifest. */
async function readLibraryManifests() {
	const modulesDirectory = path.join(PHONE_DIRECTORY, "modules");
	const libraryDirectories = [
		...Object.keys(phonePackage.dependencies).map((name) => path.join(NODE_MODULES_DIRECTORY, name)),
		...(await readdir(modulesDirectory)).map((name) => path.join(modulesDirectory, name)),
	];
	const manifestPaths = libraryDirectories.map((directory) =>
		path.join(directory, "android/src/main/AndroidManifest.xml"),
	);
	return Promise.all(manifestPaths.filter(existsSync).map(readAndroidManifestAsync));
}

async function listMergedPermissions() {
	const manifests = [await readAppManifest(), ...(await readLibraryManifests())];
	const elements = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
	const removedNames = listRemovedNames(elements);
	const names = elements.map(({ $ }) => $["android:name"]).filter((name) => !removedNames.includes(name));
	return [...new Set(names)].map((name) => name.replace("android.permission.", "")).sort();
}

function listRemovedNames(elements) {
	return elements.filter(({ $ }) => $["tools:node"] === "remove").map(({ $ }) => $["android:name"]);
}

async function readGradleProperties() {
	return (await readFile(path.join(projectDirectory, "android/gradle.properties"), "utf8")).split("\n");
}

async function readInfoPlist() {
	return plist.parse(await readFile(path.join(projectDirectory, "ios/Amble/Info.plist"), "utf8"));
}

describe("the Android project", () => {
	it("turns backup off", async () => {
		expect((await readApplicationElement()).$["android:allowBackup"]).toBe("false");
	});

	it("keeps the database and the secrets out of a device transfer", async () => {
		const { $: attributes } = await readApplicationElement();

		expect(attributes["android:dataExtractionRules"]).toBe("@xml/secure_store_data_extraction_rules");
	});

	it("removes the components that upload ML Kit's metrics", async () => {
		const { service, receiver } = await readApplicationElement();

		expect(listRemovedNames([...service, ...receiver])).toEqual([
			"com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
			"com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService",
			"com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver",
		]);
	});

	it("raises the AsyncStorage size limit", async () => {
		expect(await readGradleProperties()).toContain("AsyncStorage_db_size_in_MB=2048");
	});

	it("requires API level 26, as the on-device model does", async () => {
		expect(await readGradleProperties()).toContain("android.minSdkVersion=26");
	});

	it("allows ws:// connections to the host in release builds", async () => {
		expect((await readApplicationElement()).$["android:usesCleartextTraffic"]).toBe("true");
	});

	it("requests only the permissions that the app uses", async () => {
		expect(await listMergedPermissions()).toEqual([
			"ACCESS_NETWORK_STATE",
			"ACCESS_WIFI_STATE",
			"CAMERA",
			"FOREGROUND_SERVICE",
			"FOREGROUND_SERVICE_MICROPHONE",
			"INTERNET",
			"MODIFY_AUDIO_SETTINGS",
			"POST_NOTIFICATIONS",
			"RECORD_AUDIO",
			"USE_BIOMETRIC",
			"USE_FINGERPRINT",
			"VIBRATE",
			"WAKE_LOCK",
		]);
	});
});

describe("the iOS project", () => {
	// iOS ignores NSAllowsArbitraryLoads beside NSAllowsLocalNetworking, which covers no VPN address.
	it("allows ws:// connections to a host on a LAN, a VPN or a mesh VPN", async () => {
		expect((await readInfoPlist()).NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
	});

	it("declares audio as its only background mode", async () => {
		expect((await readInfoPlist()).UIBackgroundModes).toEqual(["audio"]);
	});

	it("does not share its files with the Files app", async () => {
		expect(await readInfoPlist()).not.toHaveProperty("UIFileSharingEnabled");
	});

	it("explains each permission in the app's own words", async () => {
		const entries = Object.entries(await readInfoPlist()).filter(([key]) => key.endsWith("UsageDescription"));
		const ownSentence = expect.stringMatching(/^Amble .+\.$/);

		expect(Object.fromEntries(entries)).toEqual({
			NSCameraUsageDescription: ownSentence,
			NSFaceIDUsageDescription: ownSentence,
			NSLocalNetworkUsageDescription: ownSentence,
			NSMicrophoneUsageDescription: ownSentence,
			NSSpeechRecognitionUsageDescription: ownSentence,
		});
	});
});
