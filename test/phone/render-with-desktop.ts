import { listConversationIds } from "@amble/core/conversations/actions";
import type { Database } from "@amble/core/store/database";
import { startTestDesktop, type TestDesktop } from "../support/test-desktop";
import { readMessageTexts } from "../support/test-rows";
import { renderPhoneApp } from "./render-phone-app";

type RenderOptions = Parameters<typeof renderPhoneApp>[0];

let runningDesktop: TestDesktop | undefined;

afterEach(async () => {
	await runningDesktop?.close();
	runningDesktop = undefined;
});

/** Renders the phone beside a real desktop host whose runner always answers "Nice day for a walk." */
export async function renderWithDesktop(options: RenderOptions = {}) {
	const desktop = await startTestDesktop({ reply: "Nice day for a walk." });
	runningDesktop = desktop;
	return { desktop, phone: await renderPhoneApp(options) };
}

export async function renderPairedPhone(options: RenderOptions = {}) {
	const { desktop, phone } = await renderWithDesktop(options);
	await phone.client.pairHost(desktop.issuePairingPayload());
	return { desktop, phone };
}

/** Reads the most recent conversation, or nothing if there is none. */
export async function readLatestTexts(database: Database): Promise<string[]> {
	const [conversationId] = listConversationIds(database.store);
	return conversationId ? readMessageTexts(database, conversationId) : [];
}
