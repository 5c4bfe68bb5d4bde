import { Model } from "slint-ui";
import { findChangedRange } from "./changed-range";

/** A Slint model that creates a row only when Slint shows it, and notifies only the rows that changed. */
export class ListModel<Item, Row> extends Model<Row> {
	private items: readonly Item[] = [];
	private readonly createRow: (item: Item) => Row | undefined;

	constructor(createRow: (item: Item) => Row | undefined) {
		super();
		this.createRow = createRow;
	}

	override rowCount(): number {
		return this.items.length;
	}

	override rowData(index: number): Row | undefined {
		const item = this.items[index];
		return item === undefined ? undefined : this.createRow(item);
	}

	getItems(): readonly Item[] {
		return this.items;
	}

	setItems(items: readonly Item[]): void {
		const { startIndex, removedCount, addedCount } = findChangedRange(this.items, items);
		const wasEmpty = this.items.length === 0;
		this.items = items;
		if (wasEmpty) {
			this.notifyReset();
			return;
		}
		const endIndex = startIndex + Math.min(removedCount, addedCount);
		if (removedCount > addedCount) this.notifyRowRemoved(endIndex, removedCount - addedCount);
		// ListView keeps its position only if an insertion ends above its first visible row, so rows are added singly.
		for (let count = removedCount; count < addedCount; count += 1) this.notifyRowAdded(endIndex, 1);
		for (let index = startIndex; index < endIndex; index += 1) this.notifyRowDataChanged(index);
	}

	refreshItem(item: Item): void {
		const index = this.items.lastIndexOf(item);
		if (index >= 0) this.notifyRowDataChanged(index);
	}

	refreshItems(): void {
		for (const index of this.items.keys()) this.notifyRowDataChanged(index);
	}
}
