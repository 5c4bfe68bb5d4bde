import type { Observable } from "@amble/core/utilities/observable";
import { useSyncExternalStore } from "react";

export function useObservable<Value>(observable: Observable<Value>): Value {
	return useSyncExternalStore(observable.subscribe, observable.getValue);
}
