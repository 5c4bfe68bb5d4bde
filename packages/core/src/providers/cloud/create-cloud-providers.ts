import type { CloudVendor } from "../provider-ids";
import { type CloudProviders, DEFAULT_MODELS, mapCloudVendors } from "./cloud-provider";
import type { VendorClient } from "./vendor-client";

/** An inline `require` defers the evaluation of the AI SDK from start-up to the first cloud request. */
function loadVendorClient(vendor: CloudVendor, fetch: typeof globalThis.fetch): VendorClient {
	const { createVendorClient }: typeof import("./vendor-client") = require("./vendor-client");
	return createVendorClient(vendor, fetch);
}

export function createCloudProviders(fetch: typeof globalThis.fetch): CloudProviders {
	return mapCloudVendors((vendor) => ({
		defaultModel: DEFAULT_MODELS[vendor],
		streamReply: (apiKey, request) => loadVendorClient(vendor, fetch).streamReply(apiKey, request),
		testKey: (apiKey, model) => loadVendorClient(vendor, fetch).testKey(apiKey, model),
		listModels: (apiKey) => loadVendorClient(vendor, fetch).listModels(apiKey),
	}));
}
