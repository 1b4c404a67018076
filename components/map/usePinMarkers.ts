import {useNavigation} from '@react-navigation/native';
import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import type {Pin} from '../../models/mapPins';
import {getZoom, getZoomedRegion} from '../../models/mapRegion';
import {
  getSplitZoom,
  listClusterPins,
  listVisiblePins,
  updatePinIndex,
  type PinCluster,
  type PinIndex,
} from '../../models/pinIndex';
import type {MapRegion} from '../../services/device/mapView';
import {useCurrentProject} from '../projects/ProjectProvider';
import {
  createAccuracyCircles,
  createClusterMarker,
  createPinMarker,
} from './markers';

/** Returns the markers and circles in `region`, with what a tap on each does. */
export function usePinMarkers(
  pins: Pin[],
  region: MapRegion,
  moveToRegion: (region: MapRegion) => void,
) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const projectId = useCurrentProject().id;
  const {width} = useWindowDimensions();
  const lastIndex = useRef<PinIndex | null>(null);
  const index = useMemo(() => {
    lastIndex.current = updatePinIndex(lastIndex.current, pins);
    return lastIndex.current;
  }, [pins]);

  return useMemo(() => {
    function openCluster(cluster: PinCluster) {
      const zoom = getSplitZoom(index, cluster);
      if (zoom === null) {
        const weldIds = listClusterPins(index, cluster).map(({id}) => id);
        navigation.navigate('MapSpot', {projectId, weldIds});
      } else {
        moveToRegion(getZoomedRegion(cluster, zoom, width));
      }
    }

    const visible = listVisiblePins(index, region, getZoom(region, width));
    const markers = [
      ...visible.clusters.map(cluster => ({
        ...createClusterMarker(cluster, t),
        onPress: () => openCluster(cluster),
      })),
      ...visible.pins.map(pin => ({
        ...createPinMarker(pin, t),
        onPress: () =>
          navigation.navigate('WeldDetail', {projectId, weldId: pin.id}),
      })),
    ];
    return {markers, circles: createAccuracyCircles(visible.pins)};
  }, [index, region, width, moveToRegion, navigation, projectId, t]);
}
