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
