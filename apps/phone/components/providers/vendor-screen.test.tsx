import { screen } from "@testing-library/react-native";
import { ACCEPTED_KEY, getRefusalKey, OTHER_ACCEPTED_KEY } from "../../../../dev/test-keys";
import { saveAnthropicKey, selectOption, submitApiKey } from "../../../../test/phone/provider-steps";
import { renderPhoneApp } from "../../../../test/phone/render-phone-app";
import { enterText, pressButton, sendMessage } from "../../../../test/phone/user-steps";

function renderVendorScreen(options = {}) {
	return renderPhoneApp({ initialUrl: "/providers/anthropic", ...options });
}

function renderWithStoredKey(deviceState = {}) {
	return renderVendorScreen({ prepareDatabase: saveAnthropicKey, deviceState });
}

describe("adding a key", () => {
	it("trims a pasted key", async () => {
		const { services } = await renderVendorScreen();

		await submitApiKey(`  ${ACCEPTED_KEY}\n`);

		await screen.findByText("Your key works");
		expect(services.secretStorage.secrets.get("api-key.anthropic")).toBe(ACCEPTED_KEY);
	});

	it.each([
		[" ", "Paste your key first."],
		["sk-ant-...7Qx2", "That’s only part of a key. Copy the whole key, then paste it again."],
		["xai-example", "That key is from xAI. Add it there instead."],
	])("explains the input %j and sends nothing", async (input, message) => {
		const { device } = await renderVendorScreen();

		await submitApiKey(input);

		expect(await screen.findByRole("alert")).toHaveTextContent(message);
		expect(device.cloudVendors.requests).toEqual([]);
	});

	it("keeps a refused key in the field, beside its error", async () => {
		await renderVendorScreen();

		await submitApiKey(getRefusalKey("key_refused"));

		expect(await screen.findByRole("alert")).toHaveTextContent(/^Anthropic refused your key/);
		expect(screen.getByLabelText("API key")).toHaveDisplayValue(getRefusalKey("key_refused"));
	});

	it("saves a key that has no credit, and says so", async () => {
		await renderVendorScreen();

		await submitApiKey(getRefusalKey("no_credit"));

		expect(await screen.findByText("Anthropic says you’re out of credit")).toBeOnTheScreen();
		expect(screen.getByText("••••edit")).toBeOnTheScreen();
	});

	it("reports a full storage", async () => {
		const { services } = await renderVendorScreen();
		services.keyValueStorage.failWritesAfter(0);

		await submitApiKey(ACCEPTED_KEY);

		expect(await screen.findByRole("alert")).toHaveTextContent(/^Couldn’t save/);
	});

	it("warns about Google's free tier before a key is entered", async () => {
		await renderVendorScreen({ initialUrl: "/providers/gemini" });

		expect(await screen.findByText(/free tier, your prompts may be used for training/)).toBeOnTheScreen();
	});
});

describe("a stored key", () => {
	it("causes no request until the user asks for one", async () => {
		const { device } = await renderWithStoredKey();

		await screen.findByText("••••7Qx2");

		expect(device.cloudVendors.requests).toEqual([]);
	});

	it("is marked as tested after Test", async () => {
		await renderWithStoredKey();

		await pressButton("Test");

		expect(await screen.findByText("Tested today")).toBeOnTheScreen();
	});

	it("cannot be tested offline", async () => {
		await renderWithStoredKey({ isAirplaneModeOn: true });

		await pressButton("Test");

		expect(await screen.findByText("Anthropic can’t be reached")).toBeOnTheScreen();
	});

	it("can be replaced", async () => {
		await renderWithStoredKey();
		await pressButton("Replace key");

		await submitApiKey(OTHER_ACCEPTED_KEY);

		expect(await screen.findByText("••••Lm94")).toBeOnTheScreen();
	});

	it("is removed after a confirmation", async () => {
		const { services } = await renderWithStoredKey();
		await pressButton("Remove key");

		await pressButton("Remove");

		await screen.findByText("Use your own key");
		expect(services.secretStorage.secrets.has("api-key.anthropic")).toBe(false);
	});
});

describe("the model sheet", () => {
	it("finds a model by words in any case", async () => {
		await renderWithStoredKey();
		await pressButton(/^Model/);

		await enterText("Search models", "Claude Opus ");

		expect(await screen.findByRole("radio", { name: /^claude/ })).toHaveAccessibleName("claude-opus-4-5");
	});

	it("sets the model of the next request", async () => {
		const { device } = await renderWithStoredKey();
		await pressButton(/^Model/);
		await selectOption("claude-sonnet-4-5");
		await pressButton("Chat with Anthropic");

		await sendMessage("Hello");

		await screen.findByLabelText("Retry reply");
		expect(device.cloudVendors.requests.at(-1)).toMatchObject({ type: "reply", model: "claude-sonnet-4-5" });
	});

	it("accepts a typed name while the list cannot be loaded", async () => {
		await renderWithStoredKey({ isAirplaneModeOn: true });
		await pressButton(/^Model/);
		await enterText("Search models", " claude-next ");

		await pressButton(/^Use “claude-next”/);

		expect(await screen.findByLabelText("Model, claude-next")).toBeOnTheScreen();
	});

	it("refuses a name of more than 256 characters", async () => {
		await renderWithStoredKey();
		await pressButton(/^Model/);

		await enterText("Search models", "m".repeat(257));

		expect(await screen.findByRole("alert")).toHaveTextContent("A model name has at most 256 characters.");
	});

	it("loads the list again after a failure", async () => {
		const { device } = await renderWithStoredKey({ isAirplaneModeOn: true });
		await pressButton(/^Model/);
		await screen.findByText("Anthropic can’t be reached");
		device.updateState({ isAirplaneModeOn: false });

		await pressButton("Try again");

		expect(await screen.findByRole("radio", { name: "claude-opus-4-5" })).toBeOnTheScreen();
	});
});
