export type Observable<Value> = { current(): Value; subscribe(listener: () => void): () => void };

/** A value that can be watched, as `useSyncExternalStore` takes it, and the way to replace it. */
export function observable<Value>(value: Value): [Observable<Value>, (next: Value) => void] {
  const listeners = new Set<() => void>();
  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  function replace(next: Value): void {
    value = next;
    listeners.forEach((listener) => listener());
  }
  return [{ current: () => value, subscribe }, replace];
}
