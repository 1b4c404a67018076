import type {
  Component,
  DayCount,
  StatisticsGroup,
  Weld,
} from '../../../models/api';
import {toCalendarDate} from '../../../models/calendar';
import {fillDays} from '../../../models/dayCounts';
import {getOutcome} from '../../../models/weld';
import {countOutcomes, matchesFilter} from '../../../models/weldList';
import type {WeldsApi} from '../../../services/api/endpoints/welds';
import {type MemoryServer, paginate, requireProject} from '../memoryServer';

const SUMMARY_DAY_COUNT = 7;

type WeldReports = Pick<
  WeldsApi,
  'getPins' | 'getStatistics' | 'getSummary' | 'listComponents' | 'listWelds'
>;

function groupWelds<Key>(welds: Weld[], getKey: (weld: Weld) => Key) {
  const groups = new Map<Key, [Weld, ...Weld[]]>();
  for (const weld of welds) {
    const key = getKey(weld);
    if (!groups.get(key)?.push(weld)) {
      groups.set(key, [weld]);
    }
  }
  return groups;
}

function findComponents(welds: Weld[], search = ''): Component[] {
  const matchesSearch = ({barcode, traceabilityCode}: Weld) =>
    [barcode, traceabilityCode].some(code =>
      code?.toLowerCase().includes(search.toLowerCase()),
    );
  return [...groupWelds(welds, weld => weld.componentId)]
    .filter(([, group]) => group.some(matchesSearch))
    .map(([id, group]) => {
      const [{barcode, componentType, diameterMm, manufacturerCode}] = group;
      const product = {barcode, componentType, diameterMm, manufacturerCode};
      return {id, ...product, ...countOutcomes(group)};
    });
}

function countDays(welds: Weld[], timeZone: string): DayCount[] {
  return [
    ...groupWelds(welds, weld => toCalendarDate(weld.startedAt, timeZone)),
  ]
    .map(([date, group]) => {
      const {okCount, failedCount} = countOutcomes(group);
      return {date, okCount, failedCount};
    })
    .reverse();
}

function countGroups(
  welds: Weld[],
  field: 'componentType' | 'diameterMm' | 'unitSerial' | 'welderId',
): StatisticsGroup[] {
  return [...groupWelds(welds, weld => weld[field])]
    .map(([key, group]) => ({
      key: key === null ? null : String(key),
      label: field === 'welderId' ? group[0].welderName : null,
      weldCount: group.length,
      failedCount: countOutcomes(group).failedCount,
    }))
    .sort((a, b) => b.weldCount - a.weldCount);
}

export function createMemoryWeldReports({
  state,
  getTimestamp,
  handle,
}: MemoryServer): WeldReports {
  /** Passes the project's welds, newest first. */
  function handleReport<Result>(
    projectId: string,
    createReport: (welds: Weld[], timeZone: string) => Result,
  ) {
    return handle(user => {
      const {project} = requireProject(state, projectId, user);
      const welds = state.welds
        .filter(weld => weld.projectId === projectId)
        .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
      return createReport(welds, project.timeZone);
    });
  }

  return {
    listWelds: (projectId, query = {}) =>
      handleReport(projectId, welds => {
        const matches = welds.filter(weld => matchesFilter(weld, query));
        const isAscending = query.order === 'oldest';
        return paginate(isAscending ? matches.reverse() : matches, query);
      }),
    listComponents: (projectId, query = {}) =>
      handleReport(projectId, welds =>
        paginate(findComponents(welds, query.search), query),
      ),
    getPins: projectId =>
      handleReport(projectId, welds => {
        const pins = welds.flatMap(({lat, lng, ...weld}) =>
          lat === null || lng === null ? [] : [{...weld, lat, lng}],
        );
        const barcodes = [...new Set(pins.map(pin => pin.barcode))];
        return {
          barcodes,
          ids: pins.map(pin => pin.id),
          lats: pins.map(pin => pin.lat),
          lngs: pins.map(pin => pin.lng),
          accuraciesM: pins.map(pin => pin.gpsAccuracyM),
          outcomes: pins.map(getOutcome),
          barcodeIndexes: pins.map(pin => barcodes.indexOf(pin.barcode)),
          withoutPositionIds: welds
            .filter(({lat}) => lat === null)
            .map(({id}) => id),
        };
      }),
    getSummary: projectId =>
      handleReport(projectId, (welds, timeZone) => {
        const today = toCalendarDate(getTimestamp(), timeZone);
        const days = countDays(welds, timeZone);
        return {days: fillDays(days, today, SUMMARY_DAY_COUNT)};
      }),
    getStatistics: projectId =>
      handleReport(projectId, (welds, timeZone) => ({
        weldCount: welds.length,
        ...countOutcomes(welds),
        totalDurationS: welds.reduce((sum, weld) => sum + weld.durationS, 0),
        days: countDays(welds, timeZone),
        byWelder: countGroups(welds, 'welderId'),
        byType: countGroups(welds, 'componentType'),
        byDiameter: countGroups(welds, 'diameterMm'),
        byUnit: countGroups(welds, 'unitSerial'),
      })),
  };
}
