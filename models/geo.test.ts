import {getDistanceM} from './geo';

test('measures one degree of latitude as about 111 km', () => {
  const distanceM = getDistanceM({lat: 48, lng: 9}, {lat: 49, lng: 9});

  expect(Math.round(distanceM)).toBe(111_195);
});

test('takes the short way across the antimeridian', () => {
  const distanceM = getDistanceM(
    {lat: 0, lng: 179.9999},
    {lat: 0, lng: -179.9999},
  );

  expect(Math.round(distanceM)).toBe(22);
});
