import {StyleSheet, View} from 'react-native';
import Svg, {G, Rect} from 'react-native-svg';

import type {DayCount} from '../../models/api';
import {useTheme} from '../../stylesheets/theme';
import {TYPOGRAPHY} from '../../stylesheets/tokens';
import {Text} from '../ui/Text';

const BAR_FRACTION = 0.76;
/** Keeps an empty day and a single failure visible beside a busy day. */
const MIN_BAR_HEIGHT = 2;
const SEGMENT_GAP = 1;

type Props = {
  days: DayCount[];
  height: number;
  /** Writes each day's total above its bar. */
  hasTotals?: boolean;
};

/** One bar a day: the ok welds, with the failed ones on top. It fills its parent's width. */
export function DayBars({days, height, hasTotals = false}: Props) {
  const {colors} = useTheme();
  const maxCount = Math.max(
    1,
    ...days.map(day => day.okCount + day.failedCount),
  );
  const labelHeight = hasTotals ? TYPOGRAPHY.caption.lineHeight : 0;
  const usableHeight = height - labelHeight - SEGMENT_GAP - MIN_BAR_HEIGHT;
  const getBarHeight = (count: number) =>
    Math.max(MIN_BAR_HEIGHT, (count / maxCount) * usableHeight);
  const slotPercent = 100 / days.length;

  const bars = days.map(({date, okCount, failedCount}, index) => {
    const okHeight = getBarHeight(okCount);
    const failedHeight = failedCount > 0 ? getBarHeight(failedCount) : 0;
    return {
      date,
      total: okCount + failedCount,
      okHeight,
      failedHeight,
      totalHeight: okHeight + SEGMENT_GAP + failedHeight,
      column: {
        x: `${(index + (1 - BAR_FRACTION) / 2) * slotPercent}%`,
        width: `${BAR_FRACTION * slotPercent}%`,
        rx: 2,
      },
    };
  });

  return (
    <View aria-hidden>
      <Svg width="100%" height={height}>
        {bars.map(bar => (
          <G key={bar.date}>
            <Rect
              {...bar.column}
              y={height - bar.okHeight}
              height={bar.okHeight}
              fill={colors.accent}
            />
            <Rect
              {...bar.column}
              y={height - bar.totalHeight}
              height={bar.failedHeight}
              fill={colors.failed}
            />
          </G>
        ))}
      </Svg>
      {hasTotals && (
        <View style={[StyleSheet.absoluteFill, styles.totals]}>
          {bars.map(bar => (
            <Text
              key={bar.date}
              variant="caption"
              color="secondary"
              align="center"
              allowFontScaling={false}
              adjustsFontSizeToFit
              numberOfLines={1}
              style={[styles.total, {marginBottom: bar.totalHeight}]}
            >
              {bar.total || ''}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {flexDirection: 'row', alignItems: 'flex-end'},
  total: {flex: 1},
});
