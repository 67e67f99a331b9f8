export type Unsubscribe = () => void;

/** A value that changes outside React. Its shape fits `useSyncExternalStore`. */
export interface Observable<T> {
  getValue: () => T;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface WritableObservable<T> extends Observable<T> {
  /** Notifies the listeners if `value` differs from the current value. */
  setValue: (value: T) => void;
}

export function createObservable<T>(initialValue: T): WritableObservable<T> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
