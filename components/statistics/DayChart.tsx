import type {LucideIcon} from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {DayCount} from '../../models/api';
import {addCalendarDays} from '../../models/calendar';
import {fillDays} from '../../models/dayCounts';
import {TOUCH_TARGET} from '../../stylesheets/tokens';
import {useFormat} from '../../translation/useFormat';
import {useToday} from '../hooks/useToday';
import {useCurrentProject} from '../projects/ProjectProvider';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {SectionLabel} from '../ui/SectionLabel';
import {Text} from '../ui/Text';
import {DayBars} from './DayBars';

const DAY_COUNT = 14;
const CHART_HEIGHT = 132;

/** Two weeks of `days` at a time, starting with the last two that have welds. */
export function DayChart({days}: {days: DayCount[]}) {
  const {t} = useTranslation();
  const {formatShortCalendarDate} = useFormat();
  const today = useToday(useCurrentProject().timeZone);
  const [pageOffset, setPageOffset] = useState(0);

  const lastWeldDate = days[days.length - 1]?.date ?? today;
  const isRecent = lastWeldDate > addCalendarDays(today, -DAY_COUNT);
  const lastDate = addCalendarDays(
    isRecent ? today : lastWeldDate,
    -pageOffset * DAY_COUNT,
  );
  const firstDate = addCalendarDays(lastDate, 1 - DAY_COUNT);
  const hasEarlierDays = days.some(({date}) => date < firstDate);
  const visibleDays = fillDays(days, lastDate, DAY_COUNT);
  const formatDay = (date: string) =>
    date === today ? t('common.today') : formatShortCalendarDate(date);

  return (
    <View style={styles.chart}>
      <View style={styles.heading}>
        <View style={styles.title}>
          <SectionLabel title={t('statistics.weldsPerDay')} />
        </View>
        {(hasEarlierDays || pageOffset > 0) && (
          <>
            <PageButton
              icon={ChevronLeft}
              label={t('statistics.earlier')}
              isEnabled={hasEarlierDays}
              onPress={() => setPageOffset(pageOffset + 1)}
            />
            <PageButton
              icon={ChevronRight}
              label={t('statistics.later')}
              isEnabled={pageOffset > 0}
              onPress={() => setPageOffset(pageOffset - 1)}
            />
          </>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={visibleDays
          .map(day =>
            t('statistics.dayCounts', {
              date: formatDay(day.date),
              ok: day.okCount,
              failed: day.failedCount,
            }),
          )
          .join('; ')}
      >
        <DayBars hasTotals days={visibleDays} height={CHART_HEIGHT} />
      </View>
      <View style={styles.axis}>
        {[firstDate, addCalendarDays(lastDate, -DAY_COUNT / 2), lastDate].map(
          date => (
            <Text key={date} variant="detail" color="secondary">
              {formatDay(date)}
            </Text>
          ),
        )}
      </View>
    </View>
  );
}

type PageButtonProps = {
  icon: LucideIcon;
  label: string;
  isEnabled: boolean;
  onPress: () => void;
};

function PageButton({isEnabled, ...props}: PageButtonProps) {
  return isEnabled ? (
    <IconButton {...props} />
  ) : (
    <View style={styles.disabledButton}>
      <Icon icon={props.icon} color="separator" size={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: 4},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
  },
  title: {flex: 1},
  disabledButton: {width: TOUCH_TARGET, alignItems: 'center'},
  axis: {flexDirection: 'row', justifyContent: 'space-between'},
});
