import {parseBarcode} from '../../models/barcode';
import {SAMPLE_FITTINGS} from './fittings';
import {createSampleProjects} from './projects';

const listWeldInputs = (nowMs: number) =>
  createSampleProjects(nowMs).flatMap(({welds}) =>
    welds.map(weld => weld.input),
  );

const WEEK_TIMES_MS = Array.from({length: 7}, (_, index) =>
  Date.UTC(2026, 6, 1 + index, index * 3, 10),
);

test.each(Object.entries(SAMPLE_FITTINGS))(
  'the barcode of the sample %s decodes to its fields',
  (_, {barcode, ...fields}) => {
    expect(parseBarcode(barcode)).toMatchObject(fields);
  },
);

test.each(WEEK_TIMES_MS)('no sample weld starts after %d', nowMs => {
  const timesMs = listWeldInputs(nowMs).map(input =>
    Date.parse(input.startedAt),
  );

  expect(Math.max(...timesMs)).toBeLessThan(nowMs);
});

test.each(WEEK_TIMES_MS)('no unit repeats a weld number at %d', nowMs => {
  const keys = listWeldInputs(nowMs).map(
    input => `${input.unitSerial}/${input.unitWeldNo}`,
  );

  expect(new Set(keys).size).toBe(keys.length);
});
