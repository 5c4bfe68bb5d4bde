import { parseApiKey } from "./parse-api-key";

it.each([
	"example_key-1",
	"  example_key-1\n",
	"\u00A0example_key-1\r\n",
	"\u200Bexample_\u00ADkey-1\u200E",
	'"example_key-1"',
	"“example_key-1”",
	"`example_key-1`",
	"Bearer example_key-1",
	"Authorization: Bearer example_key-1",
	"MISTRAL_API_KEY=example_key-1",
	"export MISTRAL_API_KEY='example_key-1'",
])("extracts the key from %j", (input) => {
	expect(parseApiKey(input, "mistral")).toEqual({ status: "valid", apiKey: "example_key-1" });
});

it.each([
	[" \n", "empty"],
	["7Qx2", "incomplete"],
	["example-...7Qx2", "incomplete"],
	["example-••••7Qx2", "incomplete"],
	["example key 1", "invalidCharacters"],
	["example\nkey-1", "invalidCharacters"],
	["example–key-1", "invalidCharacters"],
])("refuses %j as %s", (input, status) => {
	expect(parseApiKey(input, "mistral")).toEqual({ status });
});

it("refuses more than 512 characters", () => {
	expect(parseApiKey("k".repeat(513), "mistral")).toEqual({ status: "tooLong" });
});

describe.each([
	["sk-proj-example", "openai"],
	["sk-ant-example", "anthropic"],
	["AIza-example", "gemini"],
	["xai-example", "xai"],
])("the key %s", (apiKey, vendor) => {
	it(`is valid for ${vendor}`, () => {
		expect(parseApiKey(apiKey, vendor)).toEqual({ status: "valid", apiKey });
	});

	it("is refused for another vendor", () => {
		expect(parseApiKey(apiKey, "mistral")).toEqual({ status: "otherVendor", vendor });
	});
});
