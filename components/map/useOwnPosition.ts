import {useEffect, useState} from 'react';

import type {LocationError, LocationFix} from '../../services/device/location';
import type {PermissionStatus} from '../../services/device/permissions';
import {useServices} from '../ServicesContext';

const isGranted = (status: PermissionStatus) =>
  status === 'granted' || status === 'approximate';

/** Follows the phone's position while `isActive`. Only `requestPosition` prompts for the permission. */
export function useOwnPosition(isActive: boolean) {
  const {location, permissions} = useServices().device;
  const [isPermitted, setIsPermitted] = useState(false);
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [error, setError] = useState<LocationError | null>(null);

  useEffect(() => {
    if (isActive) {
      permissions.checkPermission('location').then(
        status => setIsPermitted(isGranted(status)),
        () => setIsPermitted(false),
      );
    }
  }, [isActive, permissions]);

  useEffect(() => {
    if (isActive && isPermitted) {
      const stopWatching = location.watchLocation(nextFix => {
        setFix(nextFix);
        setError(null);
      }, setError);
      return () => {
        stopWatching();
        // The phone may have moved by the time that the watch starts again.
        setFix(null);
      };
    }
  }, [isActive, isPermitted, location]);

  async function requestPosition() {
    const status = await permissions
      .requestPermission('location')
      .catch(() => 'blocked' as const);
    setIsPermitted(isGranted(status));
    if (!isGranted(status)) {
      setError('denied');
    } else if (error === 'denied') {
      setError(null);
    }
  }

  return {fix, error, requestPosition};
}
