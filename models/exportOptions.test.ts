import {
  createExportOptions,
  hasInvalidDelimiter,
  toExportInput,
} from './exportOptions';

const TODAY = '2027-01-13';

const buildOptions = overrides => ({
  ...createExportOptions(TODAY),
  ...overrides,
});

const buildDsvOptions = customSeparator =>
  buildOptions({format: 'dsv', separator: 'other', customSeparator});

test.each([
  ['2027-01-11', '2027-01-11'],
  ['2027-01-17', '2027-01-11'],
  ['2027-01-01', '2026-12-28'],
])('starts the week of %s on Monday %s', (today, from) => {
  const input = toExportInput(buildOptions({datePreset: 'week'}), today);

  expect(input).toMatchObject({from, to: today});
});

test('requests photos only for a PDF', () => {
  const options = buildOptions({format: 'xls', includePhotos: true});

  expect(toExportInput(options, TODAY).includePhotos).toBe(false);
});

test('ignores spaces around a typed separator', () => {
  expect(toExportInput(buildDsvOptions(' # '), TODAY).delimiter).toBe('#');
});

test.each(['#', ':', '\\', '-', '\t'])('accepts the separator %j', text => {
  expect(hasInvalidDelimiter(buildDsvOptions(text))).toBe(false);
});

test.each(['', ' ', '"', "'", '”', 'a', '7', '\n', '||'])(
  'rejects the separator %j',
  text => {
    expect(hasInvalidDelimiter(buildDsvOptions(text))).toBe(true);
  },
);

test('ignores an unusable separator in another format', () => {
  const options = {...buildDsvOptions('a'), format: 'csv'};

  expect(hasInvalidDelimiter(options)).toBe(false);
});
