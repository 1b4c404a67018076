import type {ComponentType, Page, Weld} from './api';
import {
  type CountedOutcome,
  getCountedOutcome,
  getStartDate,
  getStartMs,
  isOlderCopy,
  type OutcomeCounts,
} from './weld';

/** Selects and orders the welds of a list. The empty filter is the live feed. */
export type WeldFilter = {
  order?: 'oldest';
  outcome?: CountedOutcome;
  componentId?: string;
  welderId?: string;
  componentType?: ComponentType;
  diameterMm?: number;
  unitSerial?: string;
  hasPosition?: boolean;
  traceabilityCode?: string;
};

const normalizeCode = (code: string) =>
  code.replace(/[\s-]/g, '').toLowerCase();

/** Matches a part of `code` in any case, ignoring the spaces and dashes that group it. */
export function matchesCode(code: string | null, search: string): boolean {
  return (
    code !== null &&
    normalizeCode(code).includes(normalizeCode(search) || search)
  );
}

export function matchesFilter(weld: Weld, filter: WeldFilter): boolean {
  const hasEqualValues = [
    [filter.outcome, getCountedOutcome(weld)],
    [filter.componentId, weld.componentId],
    [filter.welderId, weld.welderId],
    [filter.componentType, weld.componentType],
    [filter.diameterMm, weld.diameterMm],
    [filter.unitSerial, weld.unitSerial],
    [filter.hasPosition, weld.lat !== null],
  ].every(
    ([expected, actual]) => expected === undefined || expected === actual,
  );
  return (
    hasEqualValues &&
    (filter.traceabilityCode === undefined ||
      matchesCode(weld.traceabilityCode, filter.traceabilityCode))
  );
}

/** The server's order: by start time, then by id. */
function compareWelds(first: Weld, second: Weld, {order}: WeldFilter): number {
  const ascending =
    getStartMs(first) - getStartMs(second) || (first.id < second.id ? -1 : 1);
  return order === 'oldest' ? ascending : -ascending;
}

/**
 * Returns `pages` with `weld` replaced, inserted or removed. A weld that sorts
 * after the loaded pages is left for a later page to deliver.
 */
export function upsertWeld(
  pages: Page<Weld>[],
  weld: Weld,
  filter: WeldFilter,
): Page<Weld>[] {
  const isSameWeld = (other: Weld) => other.id === weld.id;
  const isLater = (other: Weld) => compareWelds(weld, other, filter) < 0;
  const isMatch = matchesFilter(weld, filter);
  const targetPage =
    pages.find(({items}) => items.some(isSameWeld)) ??
    pages.find(({items, nextCursor}) => !nextCursor || items.some(isLater));
  const cachedWeld = targetPage?.items.find(isSameWeld);
  if (!targetPage || (cachedWeld ? isOlderCopy(weld, cachedWeld) : !isMatch)) {
    return pages;
  }

  const items = targetPage.items.filter(other => !isSameWeld(other));
  if (isMatch) {
    const index = items.findIndex(isLater);
    items.splice(index === -1 ? items.length : index, 0, weld);
  }
  return pages.map(page => (page === targetPage ? {...page, items} : page));
}

/** Adds this phone's unsent welds to the server's, in order and without duplicates. */
export function mergeUnsentWelds(
  serverWelds: Weld[],
  unsentWelds: Weld[],
  filter: WeldFilter,
): Weld[] {
  const serverIds = new Set(serverWelds.map(({id}) => id));
  const additions = unsentWelds
    .filter(weld => !serverIds.has(weld.id) && matchesFilter(weld, filter))
    .sort((first, second) => compareWelds(first, second, filter));

  const merged: Weld[] = [];
  for (const serverWeld of serverWelds) {
    while (additions[0] && compareWelds(additions[0], serverWeld, filter) < 0) {
      merged.push(...additions.splice(0, 1));
    }
    merged.push(serverWeld);
  }
  return [...merged, ...additions];
}

/** A `yyyy-MM-dd` day stands for the heading above that day's welds. */
export type WeldListItem = Weld | string;

export function insertDayHeadings(
  welds: Weld[],
  timeZone: string,
): WeldListItem[] {
  const items: WeldListItem[] = [];
  let previousDate: string | undefined;
  for (const weld of welds) {
    const date = getStartDate(weld, timeZone);
    if (date !== previousDate) {
      items.push(date);
      previousDate = date;
    }
    items.push(weld);
  }
  return items;
}

export function countOutcomes(welds: Weld[]): OutcomeCounts {
  const counts = {okCount: 0, failedCount: 0, invalidCount: 0};
  for (const weld of welds) {
    counts[`${getCountedOutcome(weld)}Count`]++;
  }
  return counts;
}
