import type {Unsubscribe} from '../../services/device/subscription';

export function createListeners<Value>() {
  const listeners = new Set<(value: Value) => void>();

  return {
    addListener(listener: (value: Value) => void): Unsubscribe {
      // The wrapper lets the same function subscribe twice.
      const entry = (value: Value) => listener(value);
      listeners.add(entry);
      return () => {
        listeners.delete(entry);
      };
    },
    emitValue(value: Value) {
      [...listeners].forEach(listener => listener(value));
    },
    getListenerCount: () => listeners.size,
  };
}
