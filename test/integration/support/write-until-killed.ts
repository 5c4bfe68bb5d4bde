import { openDesktopServices } from "../../../apps/desktop/src/services/desktop-services";
import { openSecretFile } from "../../../apps/desktop/src/services/secret-location";
import { openTestDatabase } from "../../support/test-database";
import { createTestMessage } from "../../support/test-rows";

/** Stores messages without end, and sends the id of each durable one to the parent process. */
async function writeMessages(dataDirectory: string, conversationId: string): Promise<void> {
	const { history } = await openTestDatabase(await openDesktopServices(dataDirectory, openSecretFile));
	while (process.connected) {
		const message = createTestMessage({ conversationId, text: "x".repeat(4_000) });
		await history.mergeRows([message], "local");
		process.send(message.id);
	}
}

void writeMessages(process.argv[2], process.argv[3]);
