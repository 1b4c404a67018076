import {useTranslation} from 'react-i18next';

import {createDateTimeFormat, type Instant} from '../models/calendar';

const DATE: Intl.DateTimeFormatOptions = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
};
const SHORT_DATE: Intl.DateTimeFormatOptions = {day: 'numeric', month: 'short'};
const TIME: Intl.DateTimeFormatOptions = {hour: 'numeric', minute: '2-digit'};
const WEEKDAY: Intl.DateTimeFormatOptions = {weekday: 'long'};

function createFormat(locale: string, timeZone: string | undefined) {
  const createInstantFormat = (options: Intl.DateTimeFormatOptions) => {
    const format = createDateTimeFormat(locale, {timeZone, ...options});
    return (instant: Instant) => format.format(new Date(instant));
  };
  // `new Date('yyyy-MM-dd')` is midnight in UTC.
  const createCalendarFormat = (options: Intl.DateTimeFormatOptions) =>
    createInstantFormat({...options, timeZone: 'UTC'});
  const numberFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 1,
  });
  const percentFormat = new Intl.NumberFormat(locale, {
    style: 'percent',
    maximumFractionDigits: 1,
  });

  return {
    /** Rounds to at most one decimal. */
    formatNumber: (value: number) => numberFormat.format(value),
    formatPercent: (fraction: number) => percentFormat.format(fraction),
    formatTime: createInstantFormat(TIME),
    formatDate: createInstantFormat(DATE),
    formatDateTime: createInstantFormat({...DATE, ...TIME}),
    formatWeekday: createInstantFormat(WEEKDAY),
    /** These three take a `yyyy-MM-dd` day instead of an instant. */
    formatCalendarDate: createCalendarFormat(DATE),
    formatShortCalendarDate: createCalendarFormat(SHORT_DATE),
    formatLongCalendarDate: createCalendarFormat({...WEEKDAY, ...DATE}),
  };
}

export type Format = ReturnType<typeof createFormat>;

// Creating an Intl formatter is too slow to repeat for each list row.
const formats = new Map<string, Format>();

/** Formats in the user's locale. Pass the project's `timeZone` for weld times. */
export function useFormat(timeZone?: string): Format {
  const {language} = useTranslation().i18n;
  const key = `${language} ${timeZone}`;
  let format = formats.get(key);
  if (!format) {
    format = createFormat(language, timeZone);
    formats.set(key, format);
  }
  return format;
}
