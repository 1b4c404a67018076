import type {
  Component,
  DayCount,
  StatisticsGroup,
  Weld,
} from '../../../models/api';
import {matchesCode} from '../../../models/weldList';
import type {
  ComponentListQuery,
  WeldListQuery,
  WeldsApi,
} from '../../../services/api/endpoints/welds';
import {type MemoryServer, paginate, requireProject} from '../memoryServer';

const DAY_MS = 86_400_000;
const SUMMARY_DAY_COUNT = 7;

type WeldReports = Pick<
  WeldsApi,
  'getPins' | 'getStatistics' | 'getSummary' | 'listComponents' | 'listWelds'
>;

const getPinOutcome = ({result, status}: Weld) =>
  status === 'invalid' ? 'invalid' : result;

function getCountedOutcome(weld: Weld) {
  const outcome = getPinOutcome(weld);
  return outcome === 'aborted' ? 'failed' : outcome;
}

function countOutcomes(welds: Weld[]) {
  const countOutcome = (outcome: string) =>
    welds.filter(weld => getCountedOutcome(weld) === outcome).length;
  return {
    okCount: countOutcome('ok'),
    failedCount: countOutcome('failed'),
    invalidCount: countOutcome('invalid'),
  };
}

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

function matchesWeld(weld: Weld, query: WeldListQuery): boolean {
  if (
    query.traceabilityCode &&
    !matchesCode(weld.traceabilityCode, query.traceabilityCode)
  ) {
    return false;
  }
  return [
    [query.outcome, getCountedOutcome(weld)],
    [query.componentId, weld.componentId],
    [query.welderId, weld.welderId],
    [query.componentType, weld.componentType],
    [query.diameterMm, weld.diameterMm],
    [query.unitSerial, weld.unitSerial],
    [query.hasPosition, weld.lat !== null],
  ].every(([expected, actual]) => (expected ?? actual) === actual);
}

function matchesSearch(weld: Weld, query: ComponentListQuery): boolean {
  const types = query.componentType ?? [];
  const search = query.search?.toLowerCase();
  if (!search) {
    return types.length === 0 || types.includes(weld.componentType);
  }
  return (
    types.includes(weld.componentType) ||
    [weld.barcode, weld.traceabilityCode].some(code =>
      code?.toLowerCase().includes(search),
    )
  );
}

function findComponents(welds: Weld[], query: ComponentListQuery): Component[] {
  return [...groupWelds(welds, weld => weld.componentId)]
    .filter(([, group]) => group.some(weld => matchesSearch(weld, query)))
    .map(([id, group]) => {
      const [{barcode, componentType, diameterMm, manufacturerCode}] = group;
      const product = {barcode, componentType, diameterMm, manufacturerCode};
      return {id, ...product, ...countOutcomes(group)};
    });
}

// The `en-CA` locale formats a date as yyyy-MM-dd.
const createDateFormat = (timeZone: string) =>
  new Intl.DateTimeFormat('en-CA', {timeZone});

function countDays(welds: Weld[], timeZone: string): DayCount[] {
  const {format} = createDateFormat(timeZone);
  return [...groupWelds(welds, weld => format(Date.parse(weld.startedAt)))]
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
        const matches = welds.filter(weld => matchesWeld(weld, query));
        const isAscending = query.order === 'oldest';
        return paginate(isAscending ? matches.reverse() : matches, query);
      }),
    listComponents: (projectId, query = {}) =>
      handleReport(projectId, welds => {
        const all = findComponents(welds, query);
        const ok = all.filter(({okCount}) => okCount > 0);
        const failed = all.filter(({failedCount}) => failedCount > 0);
        const invalid = all.filter(({invalidCount}) => invalidCount > 0);
        const matches = {all, ok, failed, invalid}[query.outcome ?? 'all'];
        return {
          ...paginate(matches, query),
          counts: {
            all: all.length,
            ok: ok.length,
            failed: failed.length,
            invalid: invalid.length,
          },
        };
      }),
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
          outcomes: pins.map(getPinOutcome),
          barcodeIndexes: pins.map(pin => barcodes.indexOf(pin.barcode)),
          withoutPositionIds: welds
            .filter(({lat}) => lat === null)
            .map(({id}) => id),
        };
      }),
    getSummary: projectId =>
      handleReport(projectId, (welds, timeZone) => {
        const today = createDateFormat(timeZone).format(
          Date.parse(getTimestamp()),
        );
        const counted = countDays(welds, timeZone);
        const days = Array.from({length: SUMMARY_DAY_COUNT}, (_, index) => {
          const timeMs = Date.parse(today) - index * DAY_MS;
          const date = new Date(timeMs).toISOString().slice(0, 10);
          const day = counted.find(other => other.date === date);
          return day ?? {date, okCount: 0, failedCount: 0};
        });
        return {days: days.reverse()};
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
