import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyles} from '../../stylesheets/theme';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {Tile} from './Tile';

/** Grey rows in the shape of a list that is loading. */
export function SkeletonRows({rowCount = 6}: {rowCount?: number}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={[styles.row, {opacity: 1 - index / rowCount}]}>
          <Tile />
          <View style={styles.lines}>
            <View style={[styles.line, styles.long]} />
            <View style={[styles.line, styles.short]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  list: {flexShrink: 1, overflow: 'hidden'},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
  },
  lines: {flex: 1, gap: 10},
  line: {height: 14, borderRadius: 7, backgroundColor: colors.surface},
  long: {width: '70%'},
  short: {width: '45%'},
}));
