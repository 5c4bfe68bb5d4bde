import { normalizeDeviceName } from "./paired-devices";

it.each([
	["  Work’s  iPhone ", "Work’s iPhone"],
	["Pixel\u001b[2J\r\n9", "Pixel [2J 9"],
	["\uFFFD", "Phone"],
])("normalizeDeviceName turns %j into %j", (deviceName, expectedName) => {
	expect(normalizeDeviceName(deviceName)).toBe(expectedName);
});
