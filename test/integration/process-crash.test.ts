import { fork } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { openDesktopServices } from "../../apps/desktop/src/services/desktop-services";
import { openSecretFile } from "../../apps/desktop/src/services/secret-location";
import { closeAfterTest } from "../support/close-after-test";
import { createTemporaryDirectory } from "../support/temporary-directory";
import { openTestDatabase } from "../support/test-database";
import { readMessages } from "../support/test-rows";
import { waitUntil } from "../support/wait-until";

it("keeps every committed message when the desktop's process is killed while writing", async () => {
	const dataDirectory = createTemporaryDirectory();
	const conversationId = randomUUID();
	const committedIds = [];
	const writer = fork(require.resolve("./support/write-until-killed.ts"), [dataDirectory, conversationId], {
		execArgv: ["--import", "tsx"],
	}).on("message", (messageId) => committedIds.push(messageId));

	await waitUntil(() => committedIds.length >= 20, 60_000).finally(() => writer.kill("SIGKILL"));
	await once(writer, "exit");

	const services = await openDesktopServices(dataDirectory, openSecretFile);
	closeAfterTest({ close: services.closeStorage });
	const messages = await readMessages(await openTestDatabase(services), conversationId);
	expect(messages.map(({ id }) => id)).toEqual(expect.arrayContaining(committedIds));
});
