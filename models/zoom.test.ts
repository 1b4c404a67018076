import {MAX_SCALE, NO_ZOOM, panZoom, scaleZoom} from './zoom';

const SIZE = {width: 400, height: 800};

test('keeps the content under the focus where it is', () => {
  expect(scaleZoom(NO_ZOOM, 2, {x: 100, y: -50}, SIZE)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

test('stops panning at the edge of the content', () => {
  expect(panZoom({scale: 2, x: 0, y: 0}, {x: 999, y: -999}, SIZE)).toEqual({
    scale: 2,
    x: 200,
    y: -400,
  });
});

test.each([
  [100, MAX_SCALE],
  [0.01, 1],
])('limits a factor of %s to the scale %s', (factor, expected) => {
  expect(scaleZoom(NO_ZOOM, factor, {x: 0, y: 0}, SIZE).scale).toBe(expected);
});
