import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {filterPinsInRegion, type Pin} from '../../models/mapPins';
import {getZoom, getZoomedRegion} from '../../models/mapRegion';
import {
  clusterPins,
  findSplitZoom,
  type PinCluster,
} from '../../models/pinClusters';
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

  return useMemo(() => {
    const zoom = getZoom(region, width);

    function openCluster(cluster: PinCluster) {
      const splitZoom = findSplitZoom(cluster, zoom);
      if (splitZoom === null) {
        const weldIds = cluster.pins.map(({id}) => id);
        navigation.navigate('MapSpot', {projectId, weldIds});
      } else {
        moveToRegion(getZoomedRegion(cluster, splitZoom, width));
      }
    }

    const clusters = clusterPins(filterPinsInRegion(pins, region), zoom);
    const singlePins = clusters.flatMap(cluster =>
      cluster.pins.length === 1 ? cluster.pins : [],
    );
    const markers = [
      ...clusters
        .filter(cluster => cluster.pins.length > 1)
        .map(cluster => ({
          ...createClusterMarker(cluster, t),
          onPress: () => openCluster(cluster),
        })),
      ...singlePins.map(pin => ({
        ...createPinMarker(pin, t),
        onPress: () =>
          navigation.navigate('WeldDetail', {projectId, weldId: pin.id}),
      })),
    ];
    return {markers, circles: createAccuracyCircles(singlePins)};
  }, [pins, region, width, moveToRegion, navigation, projectId, t]);
}
