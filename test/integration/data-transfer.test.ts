import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { createTemporaryDirectory } from "../support/temporary-directory";

const TEST_TIMEOUT_MS = 300_000;

it(
	"moves 100,000 messages from a phone's storage to the desktop's LevelDB and back to a new phone",
	async () => {
		// In Jest's sandbox each read of a global is slow, and the JSON parser reads one for each character.
		const args = [
			"--import",
			"tsx",
			require.resolve("./support/transfer-history.ts"),
			createTemporaryDirectory(),
		];

		const { stdout } = await promisify(execFile)(process.execPath, args);

		expect(JSON.parse(stdout)).toMatchObject({
			status: "imported",
			conversationCount: 100,
			messageCount: 100_000,
			differingConversationIds: [],
		});
	},
	TEST_TIMEOUT_MS,
);
