import { getRandomValues } from "expo-crypto";

/** expo-crypto's own `getRandomBytes` uses `Math.random` while a debugger is attached. */
export function getRandomBytes(byteCount: number): Uint8Array {
	return getRandomValues(new Uint8Array(byteCount));
}
