import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {addWeldsToDays, fillDays} from '../../models/dayCounts';
import {getSummaryQuery} from '../../services/queries/welds';
import {type ColorName, PAGE_MARGIN} from '../../stylesheets/tokens';
import {useFormat} from '../../translation/useFormat';
import {useCurrentProject} from '../projects/ProjectProvider';
import {useServices} from '../ServicesContext';
import {DayBars} from '../statistics/DayBars';
import {useQueuedWelds} from '../sync/useQueuedWelds';
import {Card} from '../ui/Card';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {useToday} from './useToday';

const DAY_COUNT = 7;
const CHART_HEIGHT = 40;

/** The last week's counts, with the welds that are only on this phone. */
function useRecentDays() {
  const {api} = useServices();
  const {id, timeZone} = useCurrentProject();
  const today = useToday(timeZone);
  const {data: summary} = useQuery(getSummaryQuery(api, id));
  const queuedWelds = useQueuedWelds(id);
  const days = useMemo(
    () =>
      addWeldsToDays(
        fillDays(summary?.days ?? [], today, DAY_COUNT),
        queuedWelds.filter(({serverWeld}) => !serverWeld).map(({weld}) => weld),
        timeZone,
      ),
    [summary, today, queuedWelds, timeZone],
  );
  return {days, isKnown: summary !== undefined};
}

export function TodayCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const project = useCurrentProject();
  const {days, isKnown} = useRecentDays();
  const today = isKnown ? days[days.length - 1] : undefined;
  return (
    <Touchable
      aria-label={
        today
          ? t('welds.todaySummary', {
              ok: today.okCount,
              failed: today.failedCount,
            })
          : t('statistics.title')
      }
      onPress={() => navigation.navigate('Statistics', {projectId: project.id})}
      style={styles.target}
    >
      <Card style={styles.card}>
        <View style={styles.texts}>
          <Text variant="captionStrong" color="accent">
            {t('common.today')}
          </Text>
          <View style={styles.counts}>
            <Count
              count={today?.okCount}
              color="ok"
              label={t('welds.todayOk')}
            />
            <Count
              count={today?.failedCount}
              color="failed"
              label={t('welds.todayFailed')}
            />
          </View>
        </View>
        <View style={styles.chart}>
          <DayBars days={days} height={CHART_HEIGHT} />
        </View>
        <Icon icon={ChevronRight} color="secondary" size={20} />
      </Card>
    </Touchable>
  );
}

type CountProps = {count: number | undefined; color: ColorName; label: string};

function Count({count, color, label}: CountProps) {
  const {formatNumber} = useFormat();
  return (
    <View style={styles.count}>
      <Text variant="display" color={count ? color : 'secondary'}>
        {count === undefined ? '–' : formatNumber(count)}
      </Text>
      <Text variant="detail" color="secondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {marginHorizontal: PAGE_MARGIN, marginTop: 14},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 12,
  },
  texts: {flex: 1},
  counts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 14},
  count: {flexDirection: 'row', alignItems: 'baseline', gap: 5},
  chart: {width: '26%', maxWidth: 140},
});
