import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {filterPins, type Pin} from '../../models/mapPins';
import {fitRegion} from '../../models/mapRegion';
import type {
  MapCamera,
  MapRegion,
  MapViewProps,
} from '../../services/device/mapView';
import {useTheme} from '../../stylesheets/theme';
import {ChipRow} from '../ui/ChipRow';
import {IconButton} from '../ui/IconButton';
import {Notice} from '../ui/Notice';
import {createOwnPositionMarker} from './markers';
import {useLocateAction} from './useLocateAction';
import {usePinMarkers} from './usePinMarkers';

const FILTERS = ['all', 'ok', 'failed', 'invalid'] as const;

type Props = {
  MapView: ComponentType<MapViewProps>;
  /** Must not be empty. */
  pins: Pin[];
  footer: ReactNode;
};

export function PinMap({MapView, pins, footer}: Props) {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const camera = useRef<MapCamera>(null);
  const [initialRegion] = useState(() => fitRegion(pins));
  const [region, setRegion] = useState(initialRegion);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [isSatellite, setIsSatellite] = useState(false);
  const filteredPins = useMemo(() => filterPins(pins, filter), [pins, filter]);
  const moveToRegion = useCallback(
    (target: MapRegion) => camera.current?.moveToRegion(target),
    [],
  );
  const {markers, circles} = usePinMarkers(filteredPins, region, moveToRegion);
  const {fix, locatePhone} = useLocateAction(moveToRegion);

  return (
    <View style={styles.fill}>
      <MapView
        ref={camera}
        initialRegion={initialRegion}
        markers={fix ? [...markers, createOwnPositionMarker(fix, t)] : markers}
        circles={circles}
        isSatellite={isSatellite}
        isDark={isDark}
        isInteractive
        onRegionChange={setRegion}
      />
      <View style={styles.top}>
        <ChipRow
          isScrollable
          label={t('map.filterLabel')}
          values={FILTERS}
          selectedValue={filter}
          getLabel={value => t(`map.filters.${value}`)}
          onSelect={setFilter}
        />
        {filteredPins.length === 0 && (
          <View style={styles.notice}>
            <Notice tone="neutral" icon={SearchX} message={t('map.noMatch')} />
          </View>
        )}
      </View>
      <View style={styles.bottom}>
        <IconButton
          variant="floating"
          icon={Layers}
          label={isSatellite ? t('map.showStandard') : t('map.showSatellite')}
          onPress={() => setIsSatellite(!isSatellite)}
        />
        <IconButton
          variant="floating"
          icon={Maximize}
          label={t('map.showAll')}
          onPress={() =>
            moveToRegion(
              fitRegion(filteredPins.length > 0 ? filteredPins : pins),
            )
          }
        />
        <IconButton
          variant="floating"
          icon={LocateFixed}
          label={t('map.showOwnPosition')}
          onPress={locatePhone}
        />
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  top: {
    position: 'absolute',
    top: 8,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  notice: {paddingHorizontal: 16, paddingTop: 4},
  // Google's terms require its logo, in the bottom left corner, to stay visible.
  bottom: {
    position: 'absolute',
    left: 12,
    right: 12,
    bottom: 32,
    alignItems: 'flex-end',
    gap: 10,
    pointerEvents: 'box-none',
  },
});
