import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {fillDays} from '../../models/dayCounts';
import {getStatisticsQuery} from '../../services/queries/welds';
import {useCurrentProject} from '../projects/ProjectProvider';
import {useServices} from '../ServicesContext';
import {SummaryCard} from './SummaryCard';

const DAY_COUNT = 7;

/** A completed project's counts, with its last week of work. */
export function TotalsCard() {
  const {t} = useTranslation();
  const {api} = useServices();
  const {data: statistics} = useQuery(
    getStatisticsQuery(api, useCurrentProject().id),
  );
  const days = statistics?.days ?? [];
  const lastDay = days[days.length - 1];
  return (
    <SummaryCard
      title={t('statistics.title')}
      counts={statistics}
      days={lastDay ? fillDays(days, lastDay.date, DAY_COUNT) : []}
    />
  );
}
