import type { Observable } from "@amble/core/utilities/observable";

export type PairingState =
	| { status: "idle" }
	| { status: "active"; code: string; qrPayload: string; expiresAtMs: number }
	| { status: "expired" }
	/** After the lock, a code that has not expired is active again. */
	| { status: "locked"; unlocksAtMs: number }
	| { status: "paired"; deviceName: string };

export interface PairingService {
	state: Observable<PairingState>;
	/** Replaces any earlier code. Does nothing unless the server is listening. */
	issueCode(): void;
	cancelCode(): void;
}
