import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { closeAfterTest } from "./close-after-test";

/** Returns an empty directory that is removed after the test. */
export function createTemporaryDirectory(): string {
	const directory = mkdtempSync(join(tmpdir(), "amble-test-"));
	closeAfterTest({ close: () => rmSync(directory, { recursive: true, force: true }) });
	return directory;
}
