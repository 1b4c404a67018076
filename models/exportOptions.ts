import {getISODay} from 'date-fns/getISODay';
import {parseISO} from 'date-fns/parseISO';

import type {ExportCount, ExportFormat, ExportInput, ResultFilter} from './api';
import {addCalendarDays} from './calendar';

export const SEPARATORS = ['semicolon', 'bar', 'tab', 'other'] as const;
export const DATE_PRESETS = ['all', 'today', 'week', 'custom'] as const;
export const RESULT_FILTERS: readonly ResultFilter[] = ['all', 'ok', 'failed'];

const PRESET_DELIMITERS = {semicolon: ';', bar: '|', tab: '\t'};
/** A tab, or ASCII punctuation other than the three quotes. */
const DELIMITER_PATTERN = /^[\t!#$%&()*+,\-./:;<=>?@[\\\]^_{|}~]$/;

/** What the Export screen shows. Dates are `yyyy-MM-dd` in the project's time zone. */
export type ExportOptions = {
  format: ExportFormat;
  includePhotos: boolean;
  separator: (typeof SEPARATORS)[number];
  customSeparator: string;
  datePreset: (typeof DATE_PRESETS)[number];
  customFrom: string;
  customTo: string;
  resultFilter: ResultFilter;
};

export type ExportFilter = Pick<ExportInput, 'from' | 'to' | 'resultFilter'>;

export function createExportOptions(today: string): ExportOptions {
  return {
    format: 'pdf',
    includePhotos: false,
    separator: 'semicolon',
    customSeparator: '',
    datePreset: 'all',
    customFrom: addCalendarDays(today, -7),
    customTo: today,
    resultFilter: 'all',
  };
}

function getDateRange(options: ExportOptions, today: string) {
  switch (options.datePreset) {
    case 'all':
      return {};
    case 'today':
      return {from: today, to: today};
    case 'week':
      return {
        from: addCalendarDays(today, 1 - getISODay(parseISO(today))),
        to: today,
      };
    case 'custom':
      return {from: options.customFrom, to: options.customTo};
  }
}

function getDelimiter({separator, customSeparator}: ExportOptions): string {
  // Keyboards append a space after punctuation.
  return separator === 'other'
    ? customSeparator.replace(/ /g, '')
    : PRESET_DELIMITERS[separator];
}

export function toExportInput(
  options: ExportOptions,
  today: string,
): ExportInput {
  return {
    ...getDateRange(options, today),
    format: options.format,
    delimiter: getDelimiter(options),
    includePhotos: options.format === 'pdf' && options.includePhotos,
    resultFilter: options.resultFilter,
  };
}

export function hasInvalidDelimiter(options: ExportOptions): boolean {
  return (
    options.format === 'dsv' && !DELIMITER_PATTERN.test(getDelimiter(options))
  );
}

export function hasReversedDates(options: ExportOptions): boolean {
  return (
    options.datePreset === 'custom' && options.customFrom > options.customTo
  );
}

/** Returns the weld limit that `input` exceeds, or null. */
export function findExceededLimit(
  input: ExportInput,
  count: ExportCount,
): number | null {
  const limit = input.includePhotos
    ? count.maxWeldCountWithPhotos
    : count.maxWeldCount;
  return count.weldCount > limit ? limit : null;
}
