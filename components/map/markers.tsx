import type {TFunction} from 'i18next';

import type {Pin} from '../../models/mapPins';
import {countPins, type PinCluster} from '../../models/pinClusters';
import {isPositionInaccurate, toCountedOutcome} from '../../models/weld';
import type {LocationFix} from '../../services/device/location';
import type {MapCircle, MapMarker} from '../../services/device/mapView';
import {ACCURACY_FILL_COLOR, SOLID_COLORS} from '../../stylesheets/tokens';
import {CLUSTER_SIZE, ClusterIcon} from './ClusterIcon';
import {OwnPositionIcon, PIN_SIZE, PinIcon} from './PinIcon';

/** Where markers overlap, a failure lies on top. */
const Z_INDEXES = {ownPosition: 0, other: 1, failure: 2};

export function createPinMarker(pin: Pin, t: TFunction): MapMarker {
  const {id, lat, lng, outcome} = pin;
  const isInaccurate = isPositionInaccurate(pin.accuracyM);
  const label = t(`map.pins.${outcome}`);
  return {
    key: `${id} ${outcome}`,
    lat,
    lng,
    icon: <PinIcon outcome={outcome} isInaccurate={isInaccurate} />,
    size: PIN_SIZE,
    zIndex:
      toCountedOutcome(outcome) === 'failed'
        ? Z_INDEXES.failure
        : Z_INDEXES.other,
    accessibilityLabel: isInaccurate ? t('map.inaccuratePin', {label}) : label,
  };
}

export function createClusterMarker(
  {lat, lng, pins}: PinCluster,
  t: TFunction,
): MapMarker {
  const counts = countPins(pins);
  const failedCount = counts.failed + counts.aborted;
  return {
    key: [pins[0].id, ...Object.values(counts)].join(' '),
    lat,
    lng,
    icon: <ClusterIcon {...counts} />,
    size: CLUSTER_SIZE,
    zIndex: failedCount > 0 ? Z_INDEXES.failure : Z_INDEXES.other,
    accessibilityLabel: t('map.cluster', {pinCount: pins.length, failedCount}),
  };
}

export function createOwnPositionMarker(
  {lat, lng}: LocationFix,
  t: TFunction,
): MapMarker {
  return {
    key: 'own position',
    lat,
    lng,
    icon: <OwnPositionIcon />,
    size: PIN_SIZE,
    zIndex: Z_INDEXES.ownPosition,
    accessibilityLabel: t('map.ownPosition'),
  };
}

export function createAccuracyCircles(pins: Pin[]): MapCircle[] {
  return pins
    .filter(pin => isPositionInaccurate(pin.accuracyM))
    .map(({id, lat, lng, accuracyM}) => ({
      key: id,
      lat,
      lng,
      radiusM: accuracyM ?? 0,
      strokeColor: SOLID_COLORS.warning,
      fillColor: ACCURACY_FILL_COLOR,
    }));
}
