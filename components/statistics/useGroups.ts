import {useTranslation} from 'react-i18next';

import type {
  ComponentType,
  Statistics,
  StatisticsGroup,
} from '../../models/api';
import {COUNTED_OUTCOMES} from '../../models/weld';
import type {WeldFilter} from '../../models/weldList';

export const GROUPINGS = [
  'welder',
  'type',
  'diameter',
  'unit',
  'result',
] as const;
export type Grouping = (typeof GROUPINGS)[number];

export type Group = {
  key: string | null;
  title: string;
  weldCount: number;
  /** Omitted where the title already tells the result. */
  failedCount?: number;
  /** Null if no filter selects the group. */
  filter: WeldFilter | null;
};

/** The rows of one grouping, each with the filter that lists its welds. */
export function useGroups(statistics: Statistics, grouping: Grouping): Group[] {
  const {t} = useTranslation();

  function describeGroups(
    groups: StatisticsGroup[],
    describeKey: (
      key: string,
      label: string | null,
    ) => Pick<Group, 'filter' | 'title'>,
  ): Group[] {
    return groups.map(({label, ...group}) => ({
      ...group,
      ...(group.key === null
        ? {title: t('weldDetail.unknown'), filter: null}
        : describeKey(group.key, label)),
    }));
  }

  switch (grouping) {
    case 'welder':
      return describeGroups(statistics.byWelder, (welderId, name) => ({
        title: name ?? t('common.formerMember'),
        filter: {welderId},
      }));
    case 'type':
      return describeGroups(statistics.byType, key => {
        // The API types the keys of all groupings as strings.
        const componentType = key as ComponentType;
        return {
          title: t(`welds.types.${componentType}`),
          filter: {componentType},
        };
      });
    case 'diameter':
      return describeGroups(statistics.byDiameter, key => ({
        title: `Ø ${key} mm`,
        filter: {diameterMm: Number(key)},
      }));
    case 'unit':
      return describeGroups(statistics.byUnit, unitSerial => ({
        title: unitSerial,
        filter: {unitSerial},
      }));
    case 'result':
      return COUNTED_OUTCOMES.map(outcome => ({
        key: outcome,
        title:
          outcome === 'failed'
            ? t('statistics.failed')
            : t(`welds.outcomes.${outcome}`),
        weldCount: statistics[`${outcome}Count`],
        filter: {outcome},
      }));
  }
}
