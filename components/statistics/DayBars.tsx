import {View} from 'react-native';
import Svg, {G, Rect} from 'react-native-svg';

import type {DayCount} from '../../models/api';
import {useTheme} from '../../stylesheets/theme';

const BAR_FRACTION = 0.76;
/** Keeps an empty day and a single failure visible beside a busy day. */
const MIN_BAR_HEIGHT = 2;
const SEGMENT_GAP = 1;

type Props = {days: DayCount[]; height: number};

/** One bar a day: the ok welds, with the failed ones on top. It fills its parent's width. */
export function DayBars({days, height}: Props) {
  const {colors} = useTheme();
  const maxCount = Math.max(
    1,
    ...days.map(day => day.okCount + day.failedCount),
  );
  const usableHeight = height - SEGMENT_GAP - MIN_BAR_HEIGHT;
  const getBarHeight = (count: number) =>
    Math.max(MIN_BAR_HEIGHT, (count / maxCount) * usableHeight);
  const slotPercent = 100 / days.length;

  return (
    <View aria-hidden>
      <Svg width="100%" height={height}>
        {days.map(({date, okCount, failedCount}, index) => {
          const bar = {
            x: `${(index + (1 - BAR_FRACTION) / 2) * slotPercent}%`,
            width: `${BAR_FRACTION * slotPercent}%`,
            rx: 2,
          };
          const okHeight = getBarHeight(okCount);
          const failedHeight = getBarHeight(failedCount);
          return (
            <G key={date}>
              <Rect
                {...bar}
                y={height - okHeight}
                height={okHeight}
                fill={colors.accent}
              />
              {failedCount > 0 && (
                <Rect
                  {...bar}
                  y={height - okHeight - SEGMENT_GAP - failedHeight}
                  height={failedHeight}
                  fill={colors.failed}
                />
              )}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
