export type Signal<Value> = {
  emit(value: Value): void;
  /** Returns the function that stops listening. */
  on(listener: (value: Value) => void): () => void;
};

/** Lets a lower layer tell a higher one that something happened, without importing it. */
export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    on(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
