import { encodePairingPayload, formatFingerprint, parsePairingPayload } from "./pairing-payload";

it("round-trips a payload with a host name, a MagicDNS name and a tailnet address", () => {
	const payload = {
		addresses: ["desk", "desk.example.ts.net", "100.84.12.7"],
		port: 8765,
		hostPublicKey: "ab".repeat(32),
		code: "012345",
	};

	expect(parsePairingPayload(encodePairingPayload(payload))).toEqual(payload);
});

it.each(["https://example.com", "amble-pairing/1:{", 'amble-pairing/1:{"code":"123456"}'])(
	"rejects the QR text %j",
	(text) => {
		expect(parsePairingPayload(text)).toBeUndefined();
	},
);

it("formats the first 80 bits of the key's SHA-256 as the fingerprint", () => {
	expect(formatFingerprint("00".repeat(32))).toBe("CSM7 NBFR CAYQ EV4F");
});
