import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {fitRegion} from '../../models/mapRegion';
import type {MapRegion} from '../../services/device/mapView';
import {showBanner} from '../ui/showBanner';
import {useOwnPosition} from './useOwnPosition';

/** `locatePhone` moves the map to the phone as soon as there is a fix, or says why there is none. */
export function useLocateAction(moveToRegion: (region: MapRegion) => void) {
  const {t} = useTranslation();
  const {fix, error, requestPosition} = useOwnPosition(useIsFocused());
  const [isLocating, setIsLocating] = useState(false);

  useEffect(() => {
    if (isLocating && error) {
      showBanner({
        tone: 'warning',
        message:
          error === 'denied'
            ? t('map.locationDenied')
            : t('map.locationUnavailable'),
      });
      setIsLocating(false);
    } else if (isLocating && fix) {
      moveToRegion(fitRegion([fix]));
      setIsLocating(false);
    }
  }, [isLocating, fix, error, moveToRegion, t]);

  return {
    fix,
    locatePhone: () => requestPosition().then(() => setIsLocating(true)),
  };
}
