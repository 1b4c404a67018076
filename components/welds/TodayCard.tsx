import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {addWeldsToDays, fillDays} from '../../models/dayCounts';
import {getSummaryQuery} from '../../services/queries/welds';
import {useToday} from '../hooks/useToday';
import {useCurrentProject} from '../projects/ProjectProvider';
import {useServices} from '../ServicesContext';
import {useQueuedWelds} from '../sync/useQueuedWelds';
import {SummaryCard} from './SummaryCard';

const DAY_COUNT = 7;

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
  const {days, isKnown} = useRecentDays();
  const today = isKnown ? days[days.length - 1] : undefined;
  return (
    <SummaryCard
      title={t('common.today')}
      counts={today}
      days={days}
      aria-label={
        today
          ? t('welds.todaySummary', {
              ok: today.okCount,
              failed: today.failedCount,
            })
          : t('statistics.title')
      }
    />
  );
}
