import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { authenticateAsync } from "expo-local-authentication";
import { shareAsync } from "expo-sharing";
import { setPlatform } from "../../../../test/phone/set-platform";
import { createPrivacyServices } from "./create-privacy-services";

const mockCoverModule = { setEnabled: jest.fn() };

jest.mock("expo", () => ({
	...jest.requireActual("expo"),
	requireNativeModule: (name) => ({ AppSwitcherCover: mockCoverModule })[name],
}));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-local-authentication", () => ({ authenticateAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const OUTPUT_FILE = {
	name: "amble.md",
	mimeType: "text/markdown",
	chunks: [Buffer.from("Olá "), Buffer.from("mundo")],
};

beforeEach(() => {
	shareAsync.mockReset();
	jest.clearAllTimers();
});

function listCachedFileNames(directory = Paths.cache) {
	return directory
		.list()
		.flatMap((entry) => (entry instanceof Directory ? listCachedFileNames(entry) : entry.name));
}

function preparePickedCopy(directoryName) {
	const file = new File(Paths.cache, directoryName, "copy.json");
	file.create({ intermediates: true, overwrite: true });
	file.write("a".repeat(70_000));
	getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
}

describe("shareFile", () => {
	it("shares the complete file", async () => {
		const sharedFiles = [];
		shareAsync.mockImplementation(async (uri, { mimeType }) =>
			sharedFiles.push([mimeType, await new File(uri).text()]),
		);

		await createPrivacyServices().shareFile(OUTPUT_FILE);

		expect(sharedFiles).toEqual([["text/markdown", "Olá mundo"]]);
	});

	it.each([
		["ios", 0, []],
		["android", 599_999, ["amble.md"]],
		["android", 600_000, []],
	])("on %s, %i ms after sharing, leaves %j in the cache", async (platform, elapsedMs, expectedNames) => {
		setPlatform(platform);
		await createPrivacyServices().shareFile(OUTPUT_FILE);

		jest.advanceTimersByTime(elapsedMs);

		expect(listCachedFileNames()).toEqual(expectedNames);
	});

	it("has its copy deleted by the next launch", async () => {
		setPlatform("android");
		await createPrivacyServices().shareFile(OUTPUT_FILE);

		createPrivacyServices();

		expect(listCachedFileNames()).toEqual([]);
	});

	it("deletes its copy if sharing fails", async () => {
		setPlatform("android");
		shareAsync.mockRejectedValue(new Error("Failed to share the file"));

		await expect(createPrivacyServices().shareFile(OUTPUT_FILE)).rejects.toThrow("Failed to share the file");

		expect(listCachedFileNames()).toEqual([]);
	});
});

describe("pickFile", () => {
	it("reads the file in chunks", async () => {
		const services = createPrivacyServices();
		preparePickedCopy("DocumentPicker");

		const file = await services.pickFile();

		expect(Array.from(file.readChunks(), (chunk) => chunk.length)).toEqual([65_536, 4_464]);
	});

	it("has its copy deleted by deleteCachedFiles, in whichever directory the picker put it", async () => {
		const services = createPrivacyServices();
		preparePickedCopy("Inbox");
		await services.pickFile();

		services.deleteCachedFiles();

		expect(listCachedFileNames()).toEqual([]);
	});

	it("resolves with undefined if the user cancels", async () => {
		getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

		expect(await createPrivacyServices().pickFile()).toBeUndefined();
	});
});

describe("authenticateUser", () => {
	it.each([
		["ios", { success: true }, "authenticated"],
		["ios", { success: false, error: "system_cancel" }, "cancelled"],
		["ios", { success: false, error: "passcode_not_set" }, "notEnrolled"],
		["ios", { success: false, error: "not_enrolled" }, "failed"],
		["android", { success: false, error: "user_cancel" }, "cancelled"],
		["android", { success: false, error: "not_enrolled" }, "notEnrolled"],
		["android", { success: false, error: "lockout" }, "failed"],
	])("on %s, maps %j to %s", async (platform, nativeResult, expectedResult) => {
		setPlatform(platform);
		authenticateAsync.mockResolvedValue(nativeResult);

		expect(await createPrivacyServices().authenticateUser("Unlock")).toBe(expectedResult);
	});

	it("maps a rejection to failed", async () => {
		authenticateAsync.mockRejectedValue(new Error("The current activity is no longer available"));

		expect(await createPrivacyServices().authenticateUser("Unlock")).toBe("failed");
	});
});

it("hides the app through the AppSwitcherCover module", async () => {
	await createPrivacyServices().setHiddenInAppSwitcher(true);

	expect(mockCoverModule.setEnabled).toHaveBeenCalledWith(true);
});
