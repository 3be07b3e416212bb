export function createEmitter() {
  const handlers = new Set();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emit: (value?) => [...handlers].forEach((handler) => handler(value)),
  };
}
