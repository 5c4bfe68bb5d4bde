import { findChangedRange } from "./changed-range";

it.each([
	["abc", "abc", { startIndex: 3, removedCount: 0, addedCount: 0 }],
	["abc", "abcde", { startIndex: 3, removedCount: 0, addedCount: 2 }],
	["cd", "abcd", { startIndex: 0, removedCount: 0, addedCount: 2 }],
	["abc", "ac", { startIndex: 1, removedCount: 1, addedCount: 0 }],
	["abc", "abx", { startIndex: 2, removedCount: 1, addedCount: 1 }],
	["aa", "aaa", { startIndex: 2, removedCount: 0, addedCount: 1 }],
	["abc", "", { startIndex: 0, removedCount: 3, addedCount: 0 }],
])("finds the splice from %p to %p", (previousItems, items, expectedRange) => {
	expect(findChangedRange([...previousItems], [...items])).toEqual(expectedRange);
});
