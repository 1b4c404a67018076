import {addCalendarDays, toCalendarDate} from './calendar';

test('puts 00:30 in Berlin on the local day, not the UTC day', () => {
  expect(toCalendarDate('2027-06-30T22:30:00Z', 'Europe/Berlin')).toBe(
    '2027-07-01',
  );
});

test('steps back across a year boundary', () => {
  expect(addCalendarDays('2027-01-01', -1)).toBe('2026-12-31');
});

test("uses the phone's time zone for one that it does not know", () => {
  const localNoon = new Date(2027, 6, 1, 12);

  expect(toCalendarDate(localNoon, 'Europe/Unknown')).toBe('2027-07-01');
});
