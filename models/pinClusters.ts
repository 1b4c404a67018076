import Supercluster from 'supercluster';

import type {Position} from './geo';
import type {Pin} from './mapPins';
import {getDegreesPerDp, MAP_TILE_SIZE} from './mapRegion';
import type {Outcome} from './weld';

/** Beyond this zoom, pins on one spot would cover each other. */
const MAX_CLUSTER_ZOOM = 20;
const CLUSTER_RADIUS_DP = 56;
const CELL_SIZE_DP = 16;
/** Exceeds the number of cell columns around the world at `MAX_CLUSTER_ZOOM`. */
const CELL_ROW_STRIDE = 2 ** 25;

export type PinCounts = Record<Outcome, number>;

/** The pins that share one marker. */
export type PinCluster = Position & {pins: [Pin, ...Pin[]]};

type Cell = PinCluster['pins'];

/**
 * Supercluster needs about 0.2 s on a phone for 10,000 points at all zooms, so
 * it gets one point per cell, at one zoom.
 */
function groupByCell(pins: Pin[], zoom: number): Cell[] {
  const cellDegrees = CELL_SIZE_DP * getDegreesPerDp(zoom);
  const cells = new Map<number, Cell>();
  for (const pin of pins) {
    const key =
      Math.floor(pin.lat / cellDegrees) * CELL_ROW_STRIDE +
      Math.floor(pin.lng / cellDegrees);
    const cell = cells.get(key);
    if (cell) {
      cell.push(pin);
    } else {
      cells.set(key, [pin]);
    }
  }
  // In their order along a pipe, each cell that a pan hides would shift every cluster.
  return [...cells.values()].sort(([a], [b]) => (a.id < b.id ? -1 : 1));
}

function roundClusterZoom(zoom: number): number {
  return Math.max(0, Math.min(MAX_CLUSTER_ZOOM, Math.round(zoom)));
}

/** Each pin is in exactly one cluster, possibly alone. */
export function clusterPins(pins: Pin[], mapZoom: number): PinCluster[] {
  const zoom = roundClusterZoom(mapZoom);
  const clusterer = new Supercluster<{cell: Cell}, {cell: Cell}>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS_DP,
    extent: MAP_TILE_SIZE,
    map: ({cell}) => ({cell}),
    reduce(total, {cell}) {
      total.cell = [...total.cell, ...cell];
    },
  });
  clusterer.load(
    groupByCell(pins, zoom).map(cell => ({
      type: 'Feature',
      properties: {cell},
      geometry: {type: 'Point', coordinates: [cell[0].lng, cell[0].lat]},
    })),
  );
  // First pins are a radius apart, whereas markers at the centroids would overlap.
  return clusterer
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({properties: {cell}}) => ({
      lat: cell[0].lat,
      lng: cell[0].lng,
      pins: cell,
    }));
}

/** Returns the zoom above `mapZoom` at which `cluster` splits, or null if its pins share one spot. */
export function findSplitZoom(
  cluster: PinCluster,
  mapZoom: number,
): number | null {
  const firstZoom = roundClusterZoom(mapZoom) + 1;
  for (let zoom = firstZoom; zoom <= MAX_CLUSTER_ZOOM; zoom++) {
    if (clusterPins(cluster.pins, zoom).length > 1) {
      return zoom;
    }
  }
  return null;
}

export function countPins(pins: Pin[]): PinCounts {
  const counts = {ok: 0, failed: 0, aborted: 0, invalid: 0};
  for (const {outcome} of pins) {
    counts[outcome]++;
  }
  return counts;
}
