import { createCloudProviders } from "./create-cloud-providers";

jest.mock("ai", () => {
	throw new Error("The module ai was evaluated");
});

it("provides the default models without evaluating the AI SDK", () => {
	expect(createCloudProviders(jest.fn()).mistral.defaultModel).toBe("mistral-small-latest");
});
