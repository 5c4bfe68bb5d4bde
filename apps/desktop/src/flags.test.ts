import { homedir } from "node:os";
import { resolve } from "node:path";
import { parseFlags } from "./flags";

describe("parseFlags", () => {
	it("overrides nothing by default", () => {
		expect(parseFlags([], {})).toEqual({
			isHelpRequested: false,
			isHeadless: false,
			dataDirectory: expect.stringContaining("amble"),
			serverOverrides: {},
			runnerChanges: {},
		});
	});

	it.each([
		[["--listen-address", "localhost"], { listenAddress: "127.0.0.1" }],
		[["--listen-address=[::1]"], { listenAddress: "::1" }],
		[["--port", "9000"], { port: 9000 }],
		[["--port=0"], { port: 0 }],
	])("reads %j", (args, serverOverrides) => {
		expect(parseFlags(args, {}).serverOverrides).toEqual(serverOverrides);
	});

	it("reads the runner's settings", () => {
		const args = ["--runner", "LM Studio", "--runner-url", "localhost", "--model", "gemma"];

		expect(parseFlags(args, { AMBLE_RUNNER_TOKEN: "secret\n" }).runnerChanges).toEqual({
			runner: "alternative",
			url: "localhost",
			model: "gemma",
			token: "secret",
		});
	});

	it.each([
		["data", resolve("/projects/data")],
		["~/data", resolve(homedir(), "data")],
	])("resolves the data directory %s as the user's shell would", (input, expectedDirectory) => {
		expect(parseFlags([`--data-directory=${input}`], { INIT_CWD: "/projects" }).dataDirectory).toBe(
			expectedDirectory,
		);
	});

	it.each([
		["--port=65536", '--port must be between 0 and 65535, received "65536"'],
		["--listen-address=desk", '--listen-address must be an IP address without a port, received "desk"'],
		["--runner=other", '--runner must be ollama or lm-studio, received "other"'],
		["--runner-url=ftp://desk", "--runner-url must be an http or https URL"],
		["--data-directory=", '--data-directory must be a path, received ""'],
		["--unknown", "Unknown option '--unknown'"],
	])("refuses %s", (arg, expectedMessage) => {
		expect(() => parseFlags([arg], {})).toThrow(expectedMessage);
	});
});
