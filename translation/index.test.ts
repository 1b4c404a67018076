import i18next from 'i18next';

import {initTranslation, selectLanguageTag} from '.';

test('keeps the region of the first supported language', () => {
  expect(selectLanguageTag(['pl-PL', 'de-CH', 'en-GB'])).toBe('de-CH');
});

test('falls back to English when no language is supported', () => {
  expect(selectLanguageTag(['pl-PL'])).toBe('en');
});

test('formats different counts with one number format', () => {
  initTranslation(['de-DE']);
  i18next.t('common.weldCount', {count: 2});
  const createFormat = jest.spyOn(Intl, 'NumberFormat');

  expect(i18next.t('common.weldCount', {count: 10_000})).toMatch(/^10\.000 /);
  expect(createFormat).not.toHaveBeenCalled();
  createFormat.mockRestore();
});

test.each([
  ['fr-FR', 0, '0 soudure'],
  ['es-ES', 0, '0 soldaduras'],
  ['it-IT', 1_000_000, '1.000.000 di saldature'],
  ['nl-BE', 1200, '1.200 lassen'],
])('in %s, counts %d welds as "%s"', (languageTag, count, expected) => {
  initTranslation([languageTag]);

  expect(i18next.t('common.weldCount', {count})).toBe(expected);
});
