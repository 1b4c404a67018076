import {buildWeld} from '../test/factories';
import type {Page, Weld} from './api';
import {
  insertDayHeadings,
  matchesCode,
  mergeUnsentWelds,
  upsertWeld,
} from './weldList';

const buildWeldAt = (hour: number, overrides: Partial<Weld> = {}) =>
  buildWeld({startedAt: `2026-07-01T${hour}:00:00Z`, ...overrides});
const [newest, middle, oldest] = [
  buildWeldAt(14),
  buildWeldAt(12),
  buildWeldAt(10),
];
const getWelds = (pages: Page<Weld>[]) => pages.flatMap(page => page.items);

describe('upsertWeld', () => {
  test('inserts a weld that was uploaded late by its start time', () => {
    const pages = [
      {items: [newest], nextCursor: 'cursor'},
      {items: [oldest], nextCursor: null},
    ];

    expect(getWelds(upsertWeld(pages, middle, {}))).toEqual([
      newest,
      middle,
      oldest,
    ]);
  });

  test('leaves a weld beyond the loaded pages to the next page', () => {
    const pages = [{items: [newest], nextCursor: 'cursor'}];

    expect(upsertWeld(pages, oldest, {})).toBe(pages);
  });

  test('appends a new weld to a complete list that starts with the oldest', () => {
    const pages = [{items: [oldest], nextCursor: null}];

    expect(getWelds(upsertWeld(pages, newest, {order: 'oldest'}))).toEqual([
      oldest,
      newest,
    ]);
  });

  test('removes an invalidated weld from the ok list', () => {
    const pages = [{items: [newest, oldest], nextCursor: null}];

    const updated = upsertWeld(
      pages,
      {...newest, status: 'invalid'},
      {outcome: 'ok'},
    );

    expect(getWelds(updated)).toEqual([oldest]);
  });

  test('ignores a copy with fewer photos than the cached one', () => {
    const pages = [{items: [newest], nextCursor: null}];

    expect(upsertWeld(pages, {...newest, receivedPhotoCount: 0}, {})).toBe(
      pages,
    );
  });
});

describe('mergeUnsentWelds', () => {
  test('sorts unsent welds between those of the server', () => {
    expect(mergeUnsentWelds([middle], [oldest, newest], {})).toEqual([
      newest,
      middle,
      oldest,
    ]);
  });

  test('lists a weld once while its photos are still queued', () => {
    expect(mergeUnsentWelds([middle], [{...middle}], {})).toEqual([middle]);
  });

  test('omits unsent welds that do not match the filter', () => {
    expect(mergeUnsentWelds([], [middle], {outcome: 'failed'})).toEqual([]);
  });
});

test('starts a new day at midnight in the time zone of the project', () => {
  const [afterMidnight, beforeMidnight] = [buildWeldAt(22), buildWeldAt(21)];

  expect(
    insertDayHeadings([afterMidnight, beforeMidnight], 'Europe/Berlin'),
  ).toEqual(['2026-07-02', afterMidnight, '2026-07-01', beforeMidnight]);
});

test.each([
  ['0732 1103', true],
  ['0732-1103\n', true],
  ['-', false],
  ['0733', false],
])('the search %j matches a barcode: %s', (search, expected) => {
  expect(matchesCode('950107321103408521803377', search)).toBe(expected);
});
