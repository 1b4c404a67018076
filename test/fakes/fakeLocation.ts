import type {Clock} from '../../services/device/clock';
import type {
  LocationError,
  LocationFix,
  LocationProvider,
} from '../../services/device/location';
import {createListeners} from './listeners';

export const DEFAULT_FIX = {lat: 48.4121, lng: 9.9876, accuracyM: 4};

/** Reports nothing until `emitFix` or `emitError` is called. */
export function createFakeLocation(clock: Clock) {
  const fixListeners = createListeners<LocationFix>();
  const errorListeners = createListeners<LocationError>();

  const location: LocationProvider = {
    watchLocation(onFix, onError) {
      const removeFixListener = fixListeners.addListener(onFix);
      const removeErrorListener = errorListeners.addListener(onError);
      return () => {
        removeFixListener();
        removeErrorListener();
      };
    },
  };

  return {
    ...location,
    /** Defaults to an accurate fix measured at the clock's current time. */
    emitFix(fix: Partial<LocationFix> = {}) {
      fixListeners.emitValue({
        ...DEFAULT_FIX,
        timestampMs: clock.getTimeMs(),
        ...fix,
      });
    },
    emitError: errorListeners.emitValue,
    getWatcherCount: fixListeners.getListenerCount,
  };
}
