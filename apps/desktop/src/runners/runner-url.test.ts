import { normalizeRunnerUrl } from "./runner-url";

describe("normalizeRunnerUrl", () => {
	it.each([
		["http://localhost:11434/", "http://localhost:11434"],
		["localhost", "http://localhost:11434"],
		[" localhost:11434 ", "http://localhost:11434"],
		["localhost:11434/api", "http://localhost:11434"],
		["localhost:11434//api/chat?stream=1", "http://localhost:11434"],
		["[::1]:11434", "http://[::1]:11434"],
		["[::1]", "http://[::1]:11434"],
		["HTTP://LocalHost", "http://localhost:11434"],
		["localhost：１１４３４", "http://localhost:11434"],
		["localhost:80", "http://localhost:80"],
		["0.0.0.0:11434", "http://127.0.0.1:11434"],
		[":11500", "http://127.0.0.1:11500"],
		["11500", "http://127.0.0.1:11500"],
		["https://ai.example", "https://ai.example"],
		["https://ai.example/ollama/api/", "https://ai.example/ollama"],
		["http://ai.example/ollama", "http://ai.example/ollama"],
		["https://ai.example/api/ollama", "https://ai.example/api/ollama"],
		["", "http://127.0.0.1:11434"],
	])("turns Ollama's %j into %s, which it leaves unchanged", (input, expectedUrl) => {
		expect(normalizeRunnerUrl(input, "primary")).toBe(expectedUrl);
		expect(normalizeRunnerUrl(expectedUrl, "primary")).toBe(expectedUrl);
	});

	it.each([
		"localhost",
		"http://localhost:1234",
		"http://localhost:1234/v1",
		"http://localhost:1234/v1/",
		"http://localhost:1234/v1/v1",
		"http://localhost:1234/api/v1/models",
		"http://localhost:1234/v1/chat/completions",
	])("turns LM Studio's %j into its base URL", (input) => {
		expect(normalizeRunnerUrl(input, "alternative")).toBe("http://localhost:1234");
	});

	it.each([
		"ftp://localhost",
		"file:///models",
		"http://",
		"http:/localhost",
		"http//localhost:11434",
		"local host",
		"localhost:99999",
		"localhost:port",
		"http://user:password@localhost",
		"/api",
	])("refuses %j", (input) => {
		expect(normalizeRunnerUrl(input, "primary")).toBeUndefined();
	});
});
