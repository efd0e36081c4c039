import { createEmitter, type Emitter } from './createEmitter';

/** A value in the shape that React's useSyncExternalStore reads. */
export type Observable<Value> = { get: () => Value; subscribe: Emitter<Value>['subscribe'] };

export function createObservable<Value>(
  initialValue: Value,
): Observable<Value> & { set: (value: Value) => void } {
  const { emit, subscribe } = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    subscribe,
    set(value) {
      if (value === currentValue) return;
      currentValue = value;
      emit(value);
    },
  };
}
