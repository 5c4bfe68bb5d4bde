import type { Settings } from "@amble/core/store/schema";
import type { LabelledAddress } from "./network-addresses";

export type ServerSettings = Pick<Settings, "isServerEnabled" | "listenAddress" | "port">;

export type ServerFailure = "portInUse" | "portForbidden" | "addressUnavailable" | "unknown";

export type ServerState =
	| { status: "off" }
	| { status: "starting" }
	/** `addresses` is never empty. `port` is the bound port, which differs from a port setting of 0. */
	| { status: "listening"; addresses: LabelledAddress[]; port: number }
	/** The server keeps trying, so this state ends by itself once the cause is gone. */
	| { status: "failed"; reason: ServerFailure };
