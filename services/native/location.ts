import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';

import type {
  LocationError,
  LocationFix,
  LocationProvider,
} from '../device/location';
import type {Permissions} from '../device/permissions';

type Listener = {
  onFix: (fix: LocationFix) => void;
  onError: (error: LocationError) => void;
};

function startNativeWatch(isPrecise: boolean, {onFix, onError}: Listener) {
  const isAndroid = Platform.OS === 'android';
  return Geolocation.watchPosition(
    ({coords, timestamp}) => {
      // iOS marks an invalid coordinate with a negative accuracy.
      if (coords.accuracy < 0) {
        return;
      }
      onFix({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        // Android's GPS provider sends only live fixes, but stamps them with
        // satellite time. Callers compare timestampMs with the phone's clock.
        timestampMs: isAndroid && isPrecise ? Date.now() : timestamp,
      });
    },
    error => {
      if (error.code === error.PERMISSION_DENIED) {
        // The permission is granted, so iOS means that location services are off.
        onError(isAndroid ? 'denied' : 'unavailable');
      } else if (isAndroid) {
        onError('unavailable');
      }
      // Any other iOS error means "no fix yet", and the watch continues.
    },
    {
      // With approximate permission, Android refuses the GPS provider.
      enableHighAccuracy: isPrecise,
      maximumAge: 0,
      distanceFilter: 0,
      interval: 1000,
    },
  );
}

export function createLocationProvider(
  permissions: Permissions,
): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    // Play services report a lost signal and disabled services with one error code.
    locationProvider: 'android',
  });

  // Callers share one native watch: the library reuses the ids of overlapping ones.
  const listeners = new Set<Listener>();
  const broadcast: Listener = {
    onFix: fix => listeners.forEach(listener => listener.onFix(fix)),
    onError: error => listeners.forEach(listener => listener.onError(error)),
  };
  let watchId: number | null = null;

  function stopWatch() {
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  /** A restart picks up a changed permission or location setting. */
  async function restartWatch() {
    const status = await permissions.checkPermission('location');
    stopWatch();
    if (status !== 'granted' && status !== 'approximate') {
      broadcast.onError('denied');
    } else if (listeners.size > 0) {
      watchId = startNativeWatch(status === 'granted', broadcast);
    }
  }

  return {
    watchLocation(onFix, onError) {
      const listener = {onFix, onError};
      listeners.add(listener);
      restartWatch().catch(() => broadcast.onError('unavailable'));
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          stopWatch();
        }
      };
    },
  };
}
