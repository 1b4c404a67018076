import fc from 'fast-check';

import {encodeRecord} from '../../test/fakes/unitPayloads';
import {createFrameDecoder, encodeFrames} from './frames';
import {
  decodeInformation,
  decodeRecord,
  decodeStatus,
  encodeWeldNo,
  MessageType,
} from './profile';

// The example of docs/unit-profile.md.
const REQUEST_FRAME = '04 07 01 04 00 00 04 e0 da 5b';
const RESPONSE_FRAMES = [
  '04 07 03 0e 01 07 00 00 04 e0 00 be 01 90 00 02 d8 16 a6 c5',
  '04 07 13 0e ff e7 03 84 6a 44 e5 20 00 00 00 c8 45 32 b5 d2',
  '04 07 23 01 31 03 f2',
];
const RECORD = {
  weldNo: 1248,
  result: 'failed',
  errorCode: 'E21',
  durationS: 190,
  nominalVoltageV: 40,
  energyKJ: 186.39,
  ambientTempC: -2.5,
  coolingTimeS: 900,
  unitStartedAtS: 1782900000,
  ageS: 200,
} as const;

const parseHex = (text: string) =>
  Uint8Array.from(text.split(' '), pair => parseInt(pair, 16));

it('encodes the documented request', () => {
  expect(
    encodeFrames({
      type: MessageType.recordByNumber,
      id: 7,
      payload: encodeWeldNo(1248),
    }),
  ).toEqual([parseHex(REQUEST_FRAME)]);
});

it('decodes the documented response', () => {
  const message = RESPONSE_FRAMES.map(parseHex).map(createFrameDecoder()).pop();

  expect(message && decodeRecord(message.payload)).toEqual(RECORD);
});

it.each([0, null])('keeps %s as the value of the optional fields', value => {
  const record = {
    ...RECORD,
    energyKJ: value,
    ambientTempC: value,
    coolingTimeS: value,
  };

  expect(decodeRecord(encodeRecord(record))).toEqual(record);
});

it('decodes the largest value of every field', () => {
  const record = {
    ...RECORD,
    weldNo: 0xffffffff,
    errorCode: 'E'.repeat(16),
    durationS: 0xffff,
    nominalVoltageV: 6553.5,
    energyKJ: 4294967.295,
    ambientTempC: 3276.7,
    coolingTimeS: 0xffff,
    unitStartedAtS: 0xffffffff,
    ageS: 0xffffffff,
  };

  expect(decodeRecord(encodeRecord(record))).toEqual(record);
});

it('rejects a record with an unknown result', () => {
  expect(decodeRecord(encodeRecord(RECORD).fill(3, 0, 1))).toBeNull();
});

it('rejects a record whose error code is not printable', () => {
  expect(decodeRecord(encodeRecord({...RECORD, errorCode: 'E\0'}))).toBeNull();
});

it('never throws on any payload', () => {
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 48, size: 'max'}), payload => {
      for (const decodePayload of [
        decodeInformation,
        decodeRecord,
        decodeStatus,
      ]) {
        expect(() => decodePayload(payload)).not.toThrow();
      }
    }),
    {seed: 26, numRuns: 1000},
  );
});
