import {selectLanguageTag} from '.';

test('keeps the region of the first supported language', () => {
  expect(selectLanguageTag(['pl-PL', 'de-CH', 'en-GB'])).toBe('de-CH');
});

test('falls back to English when no language is supported', () => {
  expect(selectLanguageTag(['pl-PL'])).toBe('en');
});
