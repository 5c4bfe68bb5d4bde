const { projects, testTimeout } = require("../../jest.config");

module.exports = {
	...projects.find(({ displayName }) => displayName === "node"),
	displayName: "contract",
	rootDir: "../..",
	testMatch: ["<rootDir>/test/contract/*.test.ts"],
	testTimeout,
};
