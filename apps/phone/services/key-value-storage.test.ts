import { NativeModules } from "react-native";

const nativeModule = { multiGet: jest.fn() };
NativeModules.RNCAsyncStorage = nativeModule;
const { keyValueStorage } = require("./key-value-storage");

it("returns values in the order of the keys, although Android lists missing keys last", async () => {
	nativeModule.multiGet.mockImplementation((_keys, callback) =>
		callback(null, Object.entries({ a: "first", c: "third", b: null })),
	);

	expect(await keyValueStorage.getItems(["c", "b", "a"])).toEqual(["third", null, "first"]);
});

it("rejects a failed read instead of reporting a missing value", async () => {
	nativeModule.multiGet.mockImplementation((_keys, callback) =>
		callback({ message: "Database Error" }, null),
	);

	await expect(keyValueStorage.getItems(["a"])).rejects.toThrow("Database Error");
});
