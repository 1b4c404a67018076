import type {LocationProvider} from '../../../services/device/location';
import {useSimulation} from '../simulation';

const FIX_INTERVAL_MS = 1000;
const ACCURACIES_M = {accurate: 4, inaccurate: 60, approximate: 2000};

export const location: LocationProvider = {
  watchLocation(onFix, onError) {
    function reportLocation() {
      const {location: permission, gps, lat, lng} = useSimulation.getState();
      if (permission === 'blocked' || permission === 'requestable') {
        onError('denied');
      } else if (gps === 'off') {
        onError('unavailable');
      } else if (gps !== 'noFix') {
        const accuracyM =
          ACCURACIES_M[permission === 'approximate' ? permission : gps];
        onFix({lat, lng, accuracyM, timestampMs: Date.now()});
      }
    }

    const intervalId = setInterval(reportLocation, FIX_INTERVAL_MS);
    return () => clearInterval(intervalId);
  },
};
