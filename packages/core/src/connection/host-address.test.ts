import { formatHostUrl, parseHostAddress, parsePort } from "./host-address";

it.each([
	[" 192.168.1.24 ", { address: "192.168.1.24" }],
	["192,168,1,24", { address: "192.168.1.24" }],
	["１９２．１６８．１．２４", { address: "192.168.1.24" }],
	["100.84.12.7:9000", { address: "100.84.12.7", port: 9000 }],
	["http://Desk:8765/", { address: "desk", port: 8765 }],
	["desk.example.ts.net.", { address: "desk.example.ts.net" }],
	["fd7a:115c::1", { address: "fd7a:115c::1" }],
	["[fd7a:115c::1]:8765", { address: "fd7a:115c::1", port: 8765 }],
])("parses the address %j", (input, expectedResult) => {
	expect(parseHostAddress(input)).toEqual(expectedResult);
});

it.each(["", "192.168.1", "192.168.1.256", "my desk", "user@desk", "desk:70000"])(
	"rejects the address %j",
	(input) => {
		expect(parseHostAddress(input)).toBeUndefined();
	},
);

it.each([
	[" 8765 ", 8765],
	["0", undefined],
	["65536", undefined],
	["87.65", undefined],
])("parses the port %j as %p", (input, expectedPort) => {
	expect(parsePort(input)).toBe(expectedPort);
});

it("puts an IPv6 address in brackets in a URL", () => {
	expect(formatHostUrl({ address: "fd7a::1", port: 8765 })).toBe("ws://[fd7a::1]:8765");
});
