export const MAX_SCALE = 6;

/** Coordinates are relative to the centre of the view. */
export type Point = {x: number; y: number};
export type Zoom = Point & {scale: number};
export type ViewSize = {width: number; height: number};

export const NO_ZOOM: Zoom = {scale: 1, x: 0, y: 0};

const clampValue = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

/** Moves by `offset`, but no further than the edges of the scaled content. */
export function panZoom(zoom: Zoom, offset: Point, size: ViewSize): Zoom {
  const maxX = ((zoom.scale - 1) * size.width) / 2;
  const maxY = ((zoom.scale - 1) * size.height) / 2;
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x + offset.x, -maxX, maxX),
    y: clampValue(zoom.y + offset.y, -maxY, maxY),
  };
}

/** Scales by `factor` so that the content under `focus` stays under it. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: Point,
  size: ViewSize,
): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (zoom.x - focus.x) * growth,
    y: (zoom.y - focus.y) * growth,
  };
  return panZoom({...zoom, scale}, offset, size);
}
