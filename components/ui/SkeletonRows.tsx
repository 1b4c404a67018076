import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyles} from '../../stylesheets/theme';
import {PAGE_MARGIN, RADIUS} from '../../stylesheets/tokens';
import {Tile} from './Tile';

type Props = {
  /** The heights of the cards above the rows. */
  cardHeights?: number[];
  rowCount?: number;
};

/** Grey cards and rows in the shape of a screen that is loading. */
export function SkeletonRows({cardHeights = [], rowCount = 6}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {cardHeights.map((height, index) => (
        <View key={index} style={[styles.card, {height}]} />
      ))}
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
  card: {
    marginHorizontal: PAGE_MARGIN,
    marginTop: 14,
    marginBottom: 2,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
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
