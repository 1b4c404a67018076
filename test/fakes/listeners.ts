import type {Unsubscribe} from '../../services/device/subscription';

export function createListeners<Value>() {
  const listeners = new Set<(value: Value) => void>();

  return {
    addListener(listener: (value: Value) => void): Unsubscribe {
      // The wrapper lets the same function subscribe twice.
      const forwardValue = (value: Value) => listener(value);
      listeners.add(forwardValue);
      return () => {
        listeners.delete(forwardValue);
      };
    },
    emitValue(value: Value) {
      [...listeners].forEach(listener => listener(value));
    },
    getListenerCount: () => listeners.size,
  };
}
