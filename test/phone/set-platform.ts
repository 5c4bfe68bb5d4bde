import { Platform } from "react-native";

/** Overrides the Jest project's platform for the rest of the test file, or until the next call. */
export function setPlatform(name: "ios" | "android", version = name === "ios" ? "18.0" : 34) {
	Object.defineProperties(Platform, {
		OS: { value: name, configurable: true },
		Version: { value: version, configurable: true },
	});
}
