import { isDeepStrictEqual } from "node:util";
import type { WritableObservable } from "@amble/core/utilities/observable";

/** Compares by content, so that a poll with an unchanged result notifies no listener. */
export function publishIfChanged<Value>(observable: WritableObservable<Value>, value: NoInfer<Value>): void {
	if (!isDeepStrictEqual(observable.getValue(), value)) observable.setValue(value);
}
