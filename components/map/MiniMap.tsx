import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Weld} from '../../models/api';
import {toPin} from '../../models/mapPins';
import {fitRegion} from '../../models/mapRegion';
import {createStyles, useTheme} from '../../stylesheets/theme';
import {RADIUS} from '../../stylesheets/tokens';
import {useServices} from '../ServicesContext';
import {createAccuracyCircles, createPinMarker} from './markers';

/** A still map around one weld. It is absent without a position or a Maps key. */
export function MiniMap({weld}: {weld: Weld}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isDark} = useTheme();
  const {MapView} = useServices().device;
  const pin = toPin(weld);
  if (!MapView || !pin) {
    return null;
  }
  return (
    <View aria-hidden style={styles.frame}>
      <MapView
        key={pin.id}
        initialRegion={fitRegion([pin])}
        markers={[createPinMarker(pin, t)]}
        circles={createAccuracyCircles([pin])}
        isSatellite={false}
        isDark={isDark}
        isInteractive={false}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  frame: {
    height: 160,
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
