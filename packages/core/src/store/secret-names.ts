import { CLOUD_VENDORS, type CloudVendor, RUNNER_KINDS, type RunnerKind } from "../providers/provider-ids";

export const STORAGE_KEY_SECRET_NAME = "storage-key";
export const DEVICE_TOKEN_SECRET_NAME = "device-token";
export const HOST_KEY_SECRET_NAME = "host-key";

export function getApiKeySecretName(vendor: CloudVendor): string {
	return `api-key.${vendor}`;
}

export function getRunnerTokenSecretName(runner: RunnerKind): string {
	return `runner-token.${runner}`;
}

/** Secure storage cannot be enumerated, so erasing it needs every name. */
export const SECRET_NAMES = [
	STORAGE_KEY_SECRET_NAME,
	DEVICE_TOKEN_SECRET_NAME,
	HOST_KEY_SECRET_NAME,
	...CLOUD_VENDORS.map(getApiKeySecretName),
	...RUNNER_KINDS.map(getRunnerTokenSecretName),
];
