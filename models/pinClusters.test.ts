import {filterPinsInRegion} from './mapPins';
import {clusterPins, countPins, findSplitZoom} from './pinClusters';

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

function clusterOneSpot(zoom) {
  const pins = [createPin('a'), createPin('b', 'failed'), createPin('c')];
  return clusterPins(pins, zoom)[0];
}

test('counts the failure among three welds on one coordinate', () => {
  expect(countPins(clusterOneSpot(22).pins)).toMatchObject({ok: 2, failed: 1});
});

test('never splits welds on one coordinate, and lists them all', () => {
  const cluster = clusterOneSpot(12);

  expect(findSplitZoom(cluster, 12)).toBeNull();
  expect(cluster.pins).toHaveLength(3);
});

test.each([-1, 5, 11.4, 16, 22])(
  'puts each pin into exactly one cluster at zoom %d',
  zoom => {
    const pins = createRoute(2000);

    const clusteredPins = clusterPins(pins, zoom).flatMap(
      cluster => cluster.pins,
    );

    expect(clusteredPins).toHaveLength(2000);
    expect(new Set(clusteredPins).size).toBe(2000);
  },
);

test('returns no cluster for no pins', () => {
  expect(clusterPins([], 12)).toEqual([]);
});

test('finds the first zoom that separates two welds 17 m apart', () => {
  const [cluster] = clusterPins(
    [createPin('a'), createPin('b', 'ok', 0.00015)],
    10,
  );

  expect(findSplitZoom(cluster, 10)).toBe(19);
});

test('leaves distant clusters unchanged when a weld is added', () => {
  const pins = createRoute(2000);
  const newPin = createPin('new', 'failed', -1);

  const clusters = clusterPins([...pins, newPin], 13);

  expect(clusters).toEqual(expect.arrayContaining(clusterPins(pins, 13)));
});

test('keeps only the pins in a region, also across the antimeridian', () => {
  const region = {
    latitude: 48.5,
    longitude: 179.9,
    latitudeDelta: 1,
    longitudeDelta: 1,
  };
  const nearPin = {...createPin('near'), lng: -179.9};

  expect(filterPinsInRegion([nearPin, createPin('far')], region)).toEqual([
    nearPin,
  ]);
});
