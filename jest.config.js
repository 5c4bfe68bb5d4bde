const { availableParallelism } = require("node:os");

const esmPackages = "tinybase|@noble|@scure|uuid|marked";
const nativePackages =
	"react-native|@react-native|expo|@expo|standard-navigation|@legendapp|github-slugger|lucide-react-native";

function createPhoneProject(platform) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ["<rootDir>/{apps/phone,test/phone,test/acceptance}/**/*.test.{ts,tsx}"],
		transformIgnorePatterns: [
			`/node_modules/(?!(${nativePackages}|${esmPackages}))`,
			"/node_modules/react-native-(reanimated|worklets)/plugin/",
			"/node_modules/@react-native/babel-preset/",
		],
		transform: { "\\.mjs$": "babel-jest" },
		setupFilesAfterEnv: ["<rootDir>/test/phone/setup.ts"],
	};
}

const nodeProject = {
	displayName: "node",
	testEnvironment: "node",
	testMatch: ["<rootDir>/{packages,apps/desktop,dev,test/integration,test/prebuild}/**/*.test.ts"],
	transformIgnorePatterns: [`/node_modules/(?!(${esmPackages}))`],
};

module.exports = {
	// The first test of a cold run includes the transformation of React Native.
	testTimeout: 120_000,
	// The default leaves one core unused, and the tests spend a quarter of their time waiting on timers and sockets.
	maxWorkers: Math.min(availableParallelism(), 8),
	// A worker retains about 100 MB for each phone test file.
	workerIdleMemoryLimit: "800MB",
	projects: [nodeProject, createPhoneProject("ios"), createPhoneProject("android")],
};
