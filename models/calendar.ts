import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

export type Instant = string | number | Date;

/**
 * Uses the phone's time zone if it does not know `options.timeZone`. A project's
 * zone comes from another phone, and Hermes accepts only the system's names:
 * an older Android lacks `Europe/Kyiv`, for example.
 */
export function createDateTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(locale, options);
  } catch {
    return new Intl.DateTimeFormat(locale, {...options, timeZone: undefined});
  }
}

const dayFormats = new Map<string, Intl.DateTimeFormat>();

function getDayFormat(timeZone: string): Intl.DateTimeFormat {
  let format = dayFormats.get(timeZone);
  if (!format) {
    format = createDateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    dayFormats.set(timeZone, format);
  }
  return format;
}

/** Returns the `yyyy-MM-dd` day on which `instant` falls in `timeZone`. */
export function toCalendarDate(instant: Instant, timeZone: string): string {
  const [month, day, year] = getDayFormat(timeZone)
    .format(new Date(instant))
    .split('/');
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}
