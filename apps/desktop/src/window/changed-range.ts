interface ChangedRange {
	startIndex: number;
	removedCount: number;
	addedCount: number;
}

/** Returns the smallest splice that turns `previousItems` into `items`, comparing items by identity. */
export function findChangedRange<Item>(previousItems: readonly Item[], items: readonly Item[]): ChangedRange {
	const sharedLength = Math.min(previousItems.length, items.length);
	let prefixLength = 0;
	while (prefixLength < sharedLength && previousItems[prefixLength] === items[prefixLength])
		prefixLength += 1;
	let suffixLength = 0;
	while (
		prefixLength + suffixLength < sharedLength &&
		previousItems.at(-1 - suffixLength) === items.at(-1 - suffixLength)
	) {
		suffixLength += 1;
	}
	return {
		startIndex: prefixLength,
		removedCount: previousItems.length - prefixLength - suffixLength,
		addedCount: items.length - prefixLength - suffixLength,
	};
}
