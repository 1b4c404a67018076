import type {ScannedCode} from '../services/device/cameraViews';
import {createScanFilter} from './barcodeScan';

const COUPLER = '950107321103408521803377';
const ELBOW = '920706310633403104065539';
const WRONG_DIGIT = '950107321103408521803977';
const TRACEABILITY_CODE = '01070311040826014521130417';

const buildItfRead = (value: string): ScannedCode => ({
  symbology: 'itf',
  value,
});
const buildOtherRead = (value: string): ScannedCode => ({
  symbology: 'other',
  value,
});

function scanItfValues(values: string[]) {
  const filterScan = createScanFilter();
  return values.map(value => filterScan([buildItfRead(value)]).barcode);
}

it('accepts only the right code after a partial and a wrong read', () => {
  expect(
    scanItfValues([COUPLER.slice(2), WRONG_DIGIT, COUPLER, COUPLER]),
  ).toEqual([null, null, null, COUPLER]);
});

it.each([COUPLER.slice(2), WRONG_DIGIT, TRACEABILITY_CODE])(
  'rejects the repeated Interleaved 2 of 5 read %s',
  value => {
    expect(scanItfValues([value, value])).toEqual([null, null]);
  },
);

it('needs the two equal reads in a row', () => {
  expect(scanItfValues([COUPLER, ELBOW, COUPLER])).toEqual([null, null, null]);
});

it('puts the 24-digit and the 26-digit label of one frame in their own fields', () => {
  const filterScan = createScanFilter();
  const frame = [buildOtherRead(TRACEABILITY_CODE), buildItfRead(COUPLER)];
  filterScan(frame);

  expect(filterScan(frame)).toEqual({
    barcode: COUPLER,
    traceabilityCode: TRACEABILITY_CODE,
  });
});

it('accepts neither of two fittings in one frame', () => {
  const filterScan = createScanFilter();
  const frame = [buildItfRead(COUPLER), buildItfRead(ELBOW)];
  filterScan(frame);

  expect(filterScan(frame).barcode).toBeNull();
});

it('never takes a traceability code for the barcode', () => {
  expect(createScanFilter()([buildOtherRead(TRACEABILITY_CODE)])).toEqual({
    barcode: null,
    traceabilityCode: TRACEABILITY_CODE,
  });
});

it('takes another code of 24 to 40 characters as a raw barcode', () => {
  const value = 'PE100-SDR11-D110-COUPLER-7';

  expect(createScanFilter()([buildOtherRead(value)])).toEqual({
    barcode: value,
    traceabilityCode: null,
  });
});

it('ignores a label of more than 200 characters', () => {
  expect(
    createScanFilter()([buildOtherRead('A'.repeat(201))]).traceabilityCode,
  ).toBeNull();
});
