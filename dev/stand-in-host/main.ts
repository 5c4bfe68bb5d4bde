import { createInterface } from "node:readline";
import { parseArgs } from "node:util";
import { formatFingerprint } from "@amble/core/connection/pairing-payload";
import { STAND_IN_BEHAVIORS, startStandInHost } from "./stand-in-host";

const PROMPT = `Type a behavior and press Enter: ${STAND_IN_BEHAVIORS.join(", ")}`;

async function runStandInHost(): Promise<void> {
	const { values } = parseArgs({ options: { port: { type: "string", default: "0" } } });
	const host = await startStandInHost(Number(values.port));
	const { addresses, port, code, hostPublicKey } = host.issuePairingPayload();
	console.log(`Pair by hand: address ${addresses[0]}, port ${port}, code ${code}`);
	console.log(`Fingerprint: ${formatFingerprint(hostPublicKey)}\n${PROMPT}`);

	for await (const line of createInterface({ input: process.stdin })) {
		const behavior = STAND_IN_BEHAVIORS.find((name) => name === line.trim());
		if (behavior) host.setBehavior(behavior);
		console.log(behavior ? `The behavior is now ${behavior}.` : PROMPT);
	}
}

void runStandInHost();
