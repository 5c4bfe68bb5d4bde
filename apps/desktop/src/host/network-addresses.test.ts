import { listListenAddresses, listServerAddresses } from "./network-addresses";

function createEntry(address) {
	return { address, family: "IPv4", internal: false };
}

const INTERFACES = {
	lo: [{ address: "127.0.0.1", family: "IPv4", internal: true }],
	"Ethernet 2": [createEntry("100.84.12.7")],
	wg0: [createEntry("10.8.0.2")],
	en0: [createEntry("192.168.1.24"), { address: "fe80::1", family: "IPv6", internal: false }],
	en1: [createEntry("169.254.3.4")],
	docker0: [createEntry("172.17.0.1")],
};

describe("listServerAddresses", () => {
	it("lists the home network, then the VPNs, without link-local or container addresses", () => {
		expect(listServerAddresses(INTERFACES, "0.0.0.0")).toEqual([
			{ address: "192.168.1.24", label: "Home" },
			{ address: "100.84.12.7", label: "VPN" },
			{ address: "10.8.0.2", label: "VPN" },
		]);
	});

	it("lists only a chosen listen address", () => {
		expect(listServerAddresses(INTERFACES, "10.8.0.2")).toEqual([{ address: "10.8.0.2", label: "VPN" }]);
	});

	it("lists loopback on a computer with no network", () => {
		expect(listServerAddresses({}, "0.0.0.0")).toEqual([{ address: "127.0.0.1", label: "This computer" }]);
	});
});

describe("listListenAddresses", () => {
	it("includes a current address that the computer no longer has", () => {
		expect(listListenAddresses({ en0: INTERFACES.en0 }, "10.8.0.2")).toEqual([
			{ address: "0.0.0.0", label: "All networks" },
			{ address: "192.168.1.24", label: "Home" },
			{ address: "127.0.0.1", label: "This computer" },
			{ address: "10.8.0.2", label: "Unavailable" },
		]);
	});
});
