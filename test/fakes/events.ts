export function createEvents<Payload = void>() {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    listeners,
    emit: (payload: Payload) => [...listeners].forEach(listener => listener(payload)),
    subscribe(listener: (payload: Payload) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
