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
      void permissions
        .checkPermission('location')
        .then(status => setIsPermitted(isGranted(status)));
    }
  }, [isActive, permissions]);

  useEffect(() => {
    if (isActive && isPermitted) {
      return location.watchLocation(nextFix => {
        setFix(nextFix);
        setError(null);
      }, setError);
    }
  }, [isActive, isPermitted, location]);

  async function requestPosition() {
    const status = await permissions.requestPermission('location');
    setIsPermitted(isGranted(status));
    if (!isGranted(status)) {
      setError('denied');
    } else if (error === 'denied') {
      setError(null);
    }
  }

  return {fix, error, requestPosition};
}
