import { z } from "zod";

export const MAX_HOST_ADDRESS_COUNT = 16;

const hostNameSchema = z.hostname().refine((name) => !/^[\d.]+$/.test(name));
const hostAddressSchema = z.union([z.ipv4(), z.ipv6(), hostNameSchema]);

export const hostAddressListSchema = z.array(hostAddressSchema).max(MAX_HOST_ADDRESS_COUNT);
export const portSchema = z.int().min(1).max(65_535);

export interface HostEndpoint {
	address: string;
	port: number;
}

/** Returns undefined unless `input` is a whole number from 1 to 65535. */
export function parsePort(input: string): number | undefined {
	const digits = input.normalize("NFKC").trim();
	return /^\d+$/.test(digits) ? portSchema.safeParse(Number(digits)).data : undefined;
}

/**
 * Parses an IP address or host name as people type or paste it: with spaces around it, a scheme, a port, a
 * path, full-width digits, or the commas that some numeric keypads have instead of dots.
 */
export function parseHostAddress(input: string): { address: string; port?: number } | undefined {
	const authority = input
		.normalize("NFKC")
		.trim()
		.toLowerCase()
		.replace(/[,。]/g, ".")
		.replace(/^[a-z]+:\/\//, "")
		.replace(/\/.*$/, "");
	const match = /^\[(.+)\](?::(\d+))?$/.exec(authority) ?? /^([^:]+):(\d+)$/.exec(authority);
	const address = (match?.[1] ?? authority).replace(/\.$/, "");
	if (!hostAddressSchema.safeParse(address).success) return undefined;
	if (match?.[2] === undefined) return { address };
	const port = parsePort(match[2]);
	return port === undefined ? undefined : { address, port };
}

export function isLoopbackAddress(address: string): boolean {
	return address === "localhost" || address === "::1" || /^127(\.\d+){3}$/.test(address);
}

export function formatHostUrl({ address, port }: HostEndpoint): string {
	return address.includes(":") ? `ws://[${address}]:${port}` : `ws://${address}:${port}`;
}
