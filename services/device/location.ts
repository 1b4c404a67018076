import type {Unsubscribe} from './subscription';

export type LocationFix = {
  lat: number;
  lng: number;
  accuracyM: number;
  /** When the fix was measured, in Unix milliseconds. It may be old. */
  timestampMs: number;
};

/** `unavailable` means that location services are switched off. */
export type LocationError = 'denied' | 'unavailable';

export interface LocationProvider {
  watchLocation(
    onFix: (fix: LocationFix) => void,
    onError: (error: LocationError) => void,
  ): Unsubscribe;
}
