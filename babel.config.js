// The transforms that the release bundle gets. The default profile also rewrites classes, which is slower.
const presetOptions = { unstable_transformProfile: "hermes-stable" };

module.exports = {
	presets: [["babel-preset-expo", presetOptions]],
	// Jest cannot run the import() calls with which the desktop defers its large libraries.
	env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
	overrides: [
		{
			// Reanimated's mock imports the whole library, and uses a sixth of its 300 modules.
			test: "./node_modules/react-native-reanimated",
			presets: [["babel-preset-expo", { ...presetOptions, lazyImports: () => true }]],
		},
	],
};
