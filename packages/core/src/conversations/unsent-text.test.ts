import { createTestStorageServices, openTestDatabase } from "../../../../test/support/test-database";
import { readUnsentText, saveUnsentText } from "./unsent-text";

it("reads the text after a restart", async () => {
	const services = createTestStorageServices();
	await saveUnsentText(await openTestDatabase(services), "conversation", "Typed text");

	expect(await readUnsentText(await openTestDatabase(services), "conversation")).toBe("Typed text");
});

it.each(["Later text", ""])("reads %j after its write has failed", async (text) => {
	const services = createTestStorageServices();
	const database = await openTestDatabase(services);
	await saveUnsentText(database, "conversation", "Earlier text");
	services.keyValueStorage.failWritesAfter(0);

	await saveUnsentText(database, "conversation", text).catch(() => undefined);

	expect(await readUnsentText(database, "conversation")).toBe(text);
});
