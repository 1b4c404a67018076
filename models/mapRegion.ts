import type {MapRegion} from '../services/device/mapView';
import type {Position} from './geo';

/** The world is this many dp wide at zoom 0, and doubles with each zoom level. */
export const MAP_TILE_SIZE = 256;
/** About 110 m, which shows a single pin with its surroundings. */
const MIN_FIT_DELTA = 0.001;
/** Keeps the outermost pins clear of the map's controls. */
const FIT_MARGIN_FACTOR = 1.6;

/** Returns a region that shows every position. `positions` must not be empty. */
export function fitRegion(positions: Position[]): MapRegion {
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const {lat, lng} of positions) {
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.min(
      170,
      Math.max(MIN_FIT_DELTA, (north - south) * FIT_MARGIN_FACTOR),
    ),
    longitudeDelta: Math.min(
      359,
      Math.max(MIN_FIT_DELTA, (east - west) * FIT_MARGIN_FACTOR),
    ),
  };
}

/** The longitude that one dp covers at `zoom`. */
export function getDegreesPerDp(zoom: number): number {
  return 360 / (MAP_TILE_SIZE * 2 ** zoom);
}

export function getZoom(region: MapRegion, mapWidth: number): number {
  return Math.log2((360 * mapWidth) / (region.longitudeDelta * MAP_TILE_SIZE));
}

/** Returns the region around `center` that a portrait map of `mapWidth` shows at `zoom`. */
export function getZoomedRegion(
  center: Position,
  zoom: number,
  mapWidth: number,
): MapRegion {
  const longitudeDelta = mapWidth * getDegreesPerDp(zoom);
  // A small latitude span leaves the zoom to the longitude span.
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: longitudeDelta / 10,
    longitudeDelta,
  };
}
