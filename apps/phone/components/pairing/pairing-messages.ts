import type { PairingFailure } from "@amble/core/connection/pair-with-host";

export const PAIRING_FAILURE_MESSAGES: Record<PairingFailure, string> = {
	unreachable:
		"Your desktop didn’t answer. Check that its server is on under Host, and that both devices are on the same Wi-Fi or VPN.",
	loopbackAddress:
		"That address means this phone itself. Use your desktop’s network address, shown under Host.",
	invalidCode: "That code isn’t right. Check the one on your desktop.",
	expiredCode: "That code has expired. Use the new one on your desktop.",
	locked: "Too many wrong codes. Wait a minute, then use the new code on your desktop.",
	storageFailed: "This phone couldn’t save the pairing. Free up some space, then use a new code.",
	hostStorageFailed: "Your desktop couldn’t save the pairing. Free up some space on it, then use a new code.",
};

export const INVALID_ADDRESS_MESSAGE = "Enter an address like 192.168.1.24, or your desktop’s network name.";
