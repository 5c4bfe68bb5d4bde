/** Returns "1 message" or "1,200 messages". `singularNoun` must have a regular plural. */
export function formatCount(count: number, singularNoun: string): string {
	return `${count.toLocaleString("en-US")} ${singularNoun}${count === 1 ? "" : "s"}`;
}
