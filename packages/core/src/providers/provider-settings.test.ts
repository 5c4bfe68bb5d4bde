import { openTestDatabase } from "../../../../test/support/test-database";
import {
	enableProvider,
	getCurrentProviderId,
	getSelectedModel,
	setDefaultProvider,
	setProviderModel,
} from "./provider-settings";

it("keeps one default provider", async () => {
	const database = await openTestDatabase();
	await enableProvider(database, "onDevice");

	await setDefaultProvider(database, "openai");

	expect(database.store.getTable("providers")).toMatchObject({
		onDevice: { isDefault: false },
		openai: { isDefault: true },
	});
});

it("keeps the current provider when a second one is set up", async () => {
	const database = await openTestDatabase();
	await enableProvider(database, "onDevice");

	await enableProvider(database, "openai");

	expect(getCurrentProviderId(database.store)).toBe("onDevice");
});

describe("setProviderModel", () => {
	it.each([
		[" o3\n", "o3"],
		[" ", undefined],
	])("stores %j as %j", async (input, expectedModel) => {
		const database = await openTestDatabase();

		await setProviderModel(database, "openai", input);

		expect(getSelectedModel(database.store, "openai")).toBe(expectedModel);
	});

	it("rejects 257 characters", async () => {
		await expect(setProviderModel(await openTestDatabase(), "openai", "m".repeat(257))).rejects.toThrow(
			"model must have at most 256 characters, received 257",
		);
	});
});
