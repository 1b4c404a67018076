import type {DayCount, Weld} from './api';
import {addCalendarDays} from './calendar';
import {getCountedOutcome, getStartDate} from './weld';

/** The `dayCount` days that end with `lastDate`, oldest first, with zeros for absent days. */
export function fillDays(
  days: DayCount[],
  lastDate: string,
  dayCount: number,
): DayCount[] {
  const daysByDate = new Map(days.map(day => [day.date, day]));
  return Array.from({length: dayCount}, (_, index) => {
    const date = addCalendarDays(lastDate, index + 1 - dayCount);
    return daysByDate.get(date) ?? {date, okCount: 0, failedCount: 0};
  });
}

/** Adds the `welds` that the server has not counted yet to their days. */
export function addWeldsToDays(
  days: DayCount[],
  welds: Weld[],
  timeZone: string,
): DayCount[] {
  const totals = new Map(days.map(day => [day.date, {...day}]));
  for (const weld of welds) {
    const day = totals.get(getStartDate(weld, timeZone));
    const outcome = getCountedOutcome(weld);
    if (day && outcome !== 'invalid') {
      day[`${outcome}Count`]++;
    }
  }
  return [...totals.values()];
}
