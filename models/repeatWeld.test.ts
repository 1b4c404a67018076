import {buildWeld, buildWeldInput} from '../test/factories';
import type {Pins} from './api';
import {findRepeatWarning, type KnownWelds} from './repeatWeld';

const BARCODE = '950107321103408521803377';
const JOINT = {lat: 48.5, lng: 9};
const DEGREES_PER_METRE = 1 / 111_195;
const NOTHING_KNOWN: KnownWelds = {
  components: undefined,
  pins: undefined,
  queue: [],
};

function buildPins(
  distancesM: number[],
  outcome: Pins['outcomes'][number] = 'ok',
): Pins {
  return {
    barcodes: [BARCODE],
    ids: distancesM.map(String),
    lats: distancesM.map(
      distanceM => JOINT.lat + distanceM * DEGREES_PER_METRE,
    ),
    lngs: distancesM.map(() => JOINT.lng),
    accuraciesM: distancesM.map(() => 4),
    outcomes: distancesM.map(() => outcome),
    barcodeIndexes: distancesM.map(() => 0),
    withoutPositionIds: [],
  };
}

const findWarning = (known: Partial<KnownWelds>) =>
  findRepeatWarning(BARCODE, JOINT, {...NOTHING_KNOWN, ...known});

it('gives the count and the distance to the nearest ok weld', () => {
  expect(findWarning({pins: buildPins([80, 12])})).toEqual({
    okCount: 2,
    nearestDistanceM: expect.closeTo(12, 1),
    isProbablySameJoint: false,
  });
});

it('calls an ok weld under 5 m away a probable repeat', () => {
  expect(findWarning({pins: buildPins([4.5])})?.isProbablySameJoint).toBe(true);
});

it.each(['failed', 'aborted', 'invalid'] as const)(
  'does not warn about a weld that is %s',
  outcome => {
    expect(findWarning({pins: buildPins([1], outcome)})).toBeNull();
  },
);

it('does not warn about another barcode', () => {
  expect(
    findWarning({pins: {...buildPins([1]), barcodes: ['other']}}),
  ).toBeNull();
});

it('counts uploaded welds that have no position', () => {
  expect(
    findWarning({components: [{barcode: BARCODE, okCount: 3}]}),
  ).toMatchObject({okCount: 3, nearestDistanceM: null});
});

it('adds the welds that are still in the queue', () => {
  const queue = [
    {input: buildWeldInput({barcode: BARCODE, ...JOINT}), serverWeld: null},
  ];

  expect(findWarning({pins: buildPins([80]), queue})).toMatchObject({
    okCount: 2,
    nearestDistanceM: 0,
  });
});

it('counts a weld once while only its photos are queued', () => {
  const weld = buildWeld({barcode: BARCODE});

  expect(
    findWarning({
      pins: buildPins([80]),
      queue: [{input: weld, serverWeld: weld}],
    })?.okCount,
  ).toBe(1);
});
