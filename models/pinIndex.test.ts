import {fitRegion} from './mapRegion';
import {
  getSplitZoom,
  listClusterPins,
  listVisiblePins,
  updatePinIndex,
} from './pinIndex';

const createPin = (id, outcome = 'ok', offset = 0) => ({
  id,
  outcome,
  lat: 48.5 + offset,
  lng: 9,
  barcode: '',
  accuracyM: 4,
});
const createRoute = pinCount =>
  Array.from({length: pinCount}, (_, index) =>
    createPin(`weld-${index}`, 'ok', index * 0.0001),
  );

function indexOneSpot() {
  const pins = [createPin('a'), createPin('b', 'failed'), createPin('c')];
  const index = updatePinIndex(null, pins);
  const [cluster] = listVisiblePins(index, fitRegion(pins), 22).clusters;
  return {index, cluster};
}

test('counts the failure among three welds on one coordinate', () => {
  expect(indexOneSpot().cluster.counts).toMatchObject({ok: 2, failed: 1});
});

test('never splits welds on one coordinate, and lists them all', () => {
  const {index, cluster} = indexOneSpot();

  expect(getSplitZoom(index, cluster)).toBeNull();
  expect(listClusterPins(index, cluster)).toHaveLength(3);
});

test('draws a new pin without indexing a large project again', () => {
  const pins = createRoute(2000);
  const first = updatePinIndex(null, pins);
  const newPin = createPin('new', 'failed');

  const second = updatePinIndex(first, [...pins, newPin]);

  expect(second.clusterer).toBe(first.clusterer);
  expect(listVisiblePins(second, fitRegion(pins), 10).pins).toContain(newPin);
});

test('indexes again when an indexed weld is invalidated', () => {
  const pins = createRoute(2000);
  const first = updatePinIndex(null, pins);

  const second = updatePinIndex(first, [
    {...pins[0], outcome: 'invalid'},
    ...pins.slice(1),
  ]);

  expect(
    listVisiblePins(second, fitRegion(pins), 0).clusters[0].counts,
  ).toMatchObject({ok: 1999, invalid: 1});
});
