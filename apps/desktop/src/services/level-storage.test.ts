import { readdirSync } from "node:fs";
import { ClassicLevel } from "classic-level";
import { closeAfterTest } from "../../../../test/support/close-after-test";
import { createTemporaryDirectory } from "../../../../test/support/temporary-directory";
import { createLevelStorage } from "./level-storage";

async function createStorageWithItems() {
	const directory = createTemporaryDirectory();
	const storage = closeAfterTest(createLevelStorage(directory));
	await storage.setItem("index/0", "first");
	await storage.setItem("settings", "second");
	return { directory, storage };
}

function findLogFileName(directory) {
	return readdirSync(directory).find((fileName) => fileName.endsWith(".log"));
}

afterEach(() => jest.restoreAllMocks());

describe("the LevelDB storage", () => {
	it("returns values in the order of their keys, with null for a missing key", async () => {
		const { storage } = await createStorageWithItems();

		expect(await storage.getItems(["settings", "missing", "index/0"])).toEqual(["second", null, "first"]);
	});

	it("does not list a removed key", async () => {
		const { storage } = await createStorageWithItems();

		await storage.removeItem("settings");

		expect(await storage.getKeys()).toEqual(["index/0"]);
	});

	it("does not append to the log of a failed write", async () => {
		const { directory, storage } = await createStorageWithItems();
		const firstLogFileName = findLogFileName(directory);
		jest.spyOn(ClassicLevel.prototype, "batch").mockRejectedValueOnce(new Error("No space left on device"));
		await expect(storage.setItem("settings", "lost")).rejects.toThrow("No space left on device");

		await storage.setItem("settings", "third");

		expect(findLogFileName(directory)).not.toBe(firstLogFileName);
	});
});
