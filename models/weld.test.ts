import {
  getCoolingEndMs,
  getCountedOutcome,
  getOkRate,
  getOutcome,
  getPosition,
  isPositionInaccurate,
} from './weld';

test('an invalidation overrides the result', () => {
  expect(getOutcome({result: 'ok', status: 'invalid'})).toBe('invalid');
});

test('an aborted weld keeps its label but counts as failed', () => {
  const weld = {result: 'aborted', status: 'valid'} as const;

  expect([getOutcome(weld), getCountedOutcome(weld)]).toEqual([
    'aborted',
    'failed',
  ]);
});

test.each([
  [25, false],
  [25.1, true],
  [null, false],
])('an accuracy of %s m is inaccurate: %s', (accuracyM, expected) => {
  expect(isPositionInaccurate(accuracyM)).toBe(expected);
});

test('a coordinate of zero is a position', () => {
  expect(getPosition({lat: 51.5, lng: 0})).toEqual({lat: 51.5, lng: 0});
});

test('cooling starts when the fusion ends', () => {
  const endMs = getCoolingEndMs({
    startedAt: '2026-07-01T10:00:00Z',
    durationS: 120,
    coolingTimeS: 600,
  });

  expect(endMs).toBe(Date.parse('2026-07-01T10:12:00Z'));
});

test.each([
  [
    'ignores invalid welds',
    {okCount: 3, failedCount: 1, invalidCount: 9},
    0.75,
  ],
  [
    'stays below 100% with one failure',
    {okCount: 9999, failedCount: 1, invalidCount: 0},
    0.999,
  ],
  [
    'is null without valid welds',
    {okCount: 0, failedCount: 0, invalidCount: 2},
    null,
  ],
])('the ok rate %s', (_, counts, expected) => {
  expect(getOkRate(counts)).toBe(expected);
});
