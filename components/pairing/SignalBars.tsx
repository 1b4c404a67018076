import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyles} from '../../stylesheets/theme';

const THRESHOLDS_DBM = [-Infinity, -85, -72, -60];

export function SignalBars({rssi}: {rssi: number}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const level = THRESHOLDS_DBM.filter(threshold => rssi >= threshold).length;
  return (
    <View
      accessible
      role="img"
      aria-label={t('pairing.signal', {level})}
      style={styles.bars}
    >
      {THRESHOLDS_DBM.map((threshold, index) => (
        <View
          key={threshold}
          style={[
            styles.bar,
            index < level && styles.filled,
            {height: 4 * (index + 1)},
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 2},
  bar: {width: 3, borderRadius: 2, backgroundColor: colors.separator},
  filled: {backgroundColor: colors.secondary},
}));
