import type {Connectivity} from '../../services/device/connectivity';
import {createListeners} from './listeners';

export function createFakeConnectivity(isInitiallyOnline = true) {
  const listeners = createListeners<boolean>();
  let isOnline = isInitiallyOnline;

  const connectivity: Connectivity = {
    watchOnline(listener) {
      const unsubscribe = listeners.addListener(listener);
      listener(isOnline);
      return unsubscribe;
    },
  };

  return {
    ...connectivity,
    setOnline(newIsOnline: boolean) {
      if (newIsOnline !== isOnline) {
        isOnline = newIsOnline;
        listeners.emitValue(isOnline);
      }
    },
  };
}
