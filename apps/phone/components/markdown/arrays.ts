interface Chunk<Item> {
	startIndex: number;
	items: Item[];
	isLast: boolean;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Chunk<Item>[] {
	const chunks: Chunk<Item>[] = [];
	for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
		const endIndex = startIndex + chunkSize;
		chunks.push({ startIndex, items: items.slice(startIndex, endIndex), isLast: endIndex >= items.length });
	}
	return chunks;
}

export function areItemsIdentical<Item>(left: readonly Item[], right: readonly Item[]): boolean {
	return left.length === right.length && left.every((item, index) => item === right[index]);
}
