import type { ChatContext } from "@amble/core/chat/context";
import { createCloudProviders } from "@amble/core/providers/cloud/create-cloud-providers";
import type { CloudVendor } from "@amble/core/providers/provider-ids";
import { ACCEPTED_KEY } from "../../../dev/test-keys";
import { collectReply } from "../collect-reply";
import { createReplyEvents } from "./vendor-streams";

/** Splits events and multi-byte characters across reads. */
const READ_SIZE_BYTES = 3;

const TEST_CONTEXT: ChatContext = {
	system: "Be brief.",
	messages: [
		{ role: "user", text: "My locker is 4471" },
		{ role: "assistant", text: "Noted." },
		{ role: "user", text: "Which locker?" },
	],
};

/** With `connectionError`, the body fails after the last event and does not end. */
export function createEventResponse(events: object[], connectionError?: Error): Response {
	const bytes = new TextEncoder().encode(
		events.map((event) => `data: ${JSON.stringify(event)}\n\n`).join(""),
	);
	let offset = 0;
	const body = new ReadableStream({
		pull(controller) {
			if (offset < bytes.length) controller.enqueue(bytes.slice(offset, offset + READ_SIZE_BYTES));
			else if (connectionError) setImmediate(() => controller.error(connectionError));
			else controller.close();
			offset += READ_SIZE_BYTES;
		},
	});
	return new Response(body, { headers: { "content-type": "text/event-stream" } });
}

/** Connects the real adapter of `vendor` to a `fetch` that answers with `createResponse`. */
export function createVendorHarness(
	vendor: CloudVendor,
	createResponse: (init: RequestInit) => Response | Promise<Response> = () =>
		createEventResponse(createReplyEvents(vendor, ["4471"])),
) {
	const requests = [];
	const provider = createCloudProviders(async (url, init) => {
		requests.push({
			...init,
			url,
			headers: Object.fromEntries(init.headers),
			body: init.body && JSON.parse(init.body),
		});
		return createResponse(init);
	})[vendor];

	function readReply({
		model = provider.defaultModel,
		context = TEST_CONTEXT,
		signal = new AbortController().signal,
	} = {}) {
		return collectReply(provider.streamReply(ACCEPTED_KEY, { model, context, signal }));
	}

	return { provider, requests, readReply };
}
