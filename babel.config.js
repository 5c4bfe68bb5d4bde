module.exports = {
	presets: ["babel-preset-expo"],
	// Jest cannot run the import() calls with which the desktop defers its large libraries.
	env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
