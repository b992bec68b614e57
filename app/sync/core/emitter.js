export function createEmitter() {
  const listeners = new Map();
  return {
    /** Gives the function that stops listening. */
    on(type, listener) {
      if (!listeners.has(type)) listeners.set(type, new Set());
      listeners.get(type).add(listener);
      return () => void listeners.get(type).delete(listener);
    },
    /** Gives what the listeners returned, so that a caller can wait for them. */
    emit: (type, ...values) => [...(listeners.get(type) ?? [])].map((listener) => listener(...values)),
  };
}
