import { createHash } from "node:crypto";
import type { Database } from "@amble/core/store/database";
import { type AppStore, type TableRow, toCellText } from "@amble/core/store/schema";
import { collapseWhitespace } from "@amble/core/utilities/text";

const TOKEN_BYTES = 32;

/** A token has 256 random bits, so it needs neither a salt nor a slow hash. */
function hashToken(deviceToken: string): string {
	return createHash("sha256").update(deviceToken).digest("hex");
}

/** Removes control characters, because the name is also printed to a terminal. */
export function normalizeDeviceName(deviceName: string): string {
	return toCellText(collapseWhitespace(deviceName.replace(/\p{Cc}/gu, " "))) || "Phone";
}

/** Returns the new device token, of which only the hash is stored. Replaces an earlier pairing of `deviceId`. */
export async function addPairedDevice(database: Database, deviceId: string, name: string): Promise<string> {
	const deviceToken = Buffer.from(database.getRandomBytes(TOKEN_BYTES)).toString("hex");
	await database.saveRow("pairedDevices", deviceId, {
		name,
		tokenHash: hashToken(deviceToken),
		pairedAt: database.getTimestamp(),
		revoked: false,
	});
	return deviceToken;
}

/** Returns undefined for an unknown or revoked token. */
export function findDeviceIdByToken(store: AppStore, deviceToken: string): string | undefined {
	const tokenHash = hashToken(deviceToken);
	return store.getRowIds("pairedDevices").find((deviceId) => {
		const device = store.getRow("pairedDevices", deviceId);
		return device.tokenHash === tokenHash && !device.revoked;
	});
}

/** Does nothing for an unknown `deviceId`. */
export function updatePairedDevice(
	database: Database,
	deviceId: string,
	changes: Partial<TableRow<"pairedDevices">>,
): Promise<void> {
	return database.updateTable("pairedDevices", (store) => {
		if (store.hasRow("pairedDevices", deviceId)) store.setPartialRow("pairedDevices", deviceId, changes);
	});
}
