/** The listeners of one stand-in event. `emit` resolves once they have all finished. */
export function createListeners() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => Promise.all([...listeners].map((listener) => listener(value))),
    isEmpty: () => listeners.size === 0,
  };
}
