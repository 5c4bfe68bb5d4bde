import { createEmitter, type Unsubscribe } from "./emitter";

/** The current state of a state machine, in the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> {
	getValue(): Value;
	subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface WritableObservable<Value> extends Observable<Value> {
	setValue(value: Value): void;
}

export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
	const changes = createEmitter<Value>();
	let currentValue = initialValue;
	return {
		getValue: () => currentValue,
		subscribe: changes.subscribe,
		setValue(value) {
			if (value === currentValue) return;
			currentValue = value;
			changes.emit(value);
		},
	};
}
