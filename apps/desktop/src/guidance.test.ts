import { getRunnerGuidance } from "./guidance";

const READY_STATE = {
	runner: "primary",
	status: "ready",
	models: ["llama3.2:latest"],
	defaultModel: "llama3.2",
};

it.each([
	[{}, undefined],
	[{ status: "checking" }, undefined],
	[{ status: "unavailable" }, "Start Ollama"],
	[{ status: "unavailable", runner: "alternative" }, "Start LM Studio’s server"],
	[{ status: "unauthorized", runner: "alternative" }, "LM Studio needs a valid access token"],
	[{ status: "noModel" }, "Add a chat model to Ollama"],
	[{ defaultModel: "removed" }, "Ollama doesn’t have the default model"],
])("getRunnerGuidance gives the change %j the title %s", (changes, expectedTitle) => {
	expect(getRunnerGuidance({ ...READY_STATE, ...changes })?.title).toBe(expectedTitle);
});
