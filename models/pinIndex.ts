import Supercluster from 'supercluster';

import type {MapRegion} from '../services/device/mapView';
import type {Pin} from './mapPins';
import {getBounds, MAP_TILE_SIZE} from './mapRegion';
import type {Outcome} from './weld';

const MAX_CLUSTER_ZOOM = 20;
const CLUSTER_RADIUS = 40;
/** Indexing 10,000 pins blocks a phone for about 0.2 s, too long to repeat for each live event. */
const MIN_PIN_COUNT_FOR_REUSE = 1000;
const MAX_UNINDEXED_PIN_COUNT = 20;

export type OutcomeCounts = Record<Outcome, number>;

export type PinCluster = {
  clusterId: number;
  lat: number;
  lng: number;
  pinCount: number;
  counts: OutcomeCounts;
};

export type PinIndex = {
  clusterer: Supercluster<Pin, OutcomeCounts>;
  indexedOutcomes: Map<string, Outcome>;
  /** Pins that arrived after indexing. They are drawn on their own. */
  unindexedPins: Pin[];
};

function createPinIndex(pins: Pin[]): PinIndex {
  const clusterer = new Supercluster<Pin, OutcomeCounts>({
    maxZoom: MAX_CLUSTER_ZOOM,
    radius: CLUSTER_RADIUS,
    extent: MAP_TILE_SIZE,
    map: pin => ({ok: 0, failed: 0, aborted: 0, invalid: 0, [pin.outcome]: 1}),
    reduce(total, counts) {
      total.ok += counts.ok;
      total.failed += counts.failed;
      total.aborted += counts.aborted;
      total.invalid += counts.invalid;
    },
  });
  clusterer.load(
    pins.map(pin => ({
      type: 'Feature',
      properties: pin,
      geometry: {type: 'Point', coordinates: [pin.lng, pin.lat]},
    })),
  );
  return {
    clusterer,
    indexedOutcomes: new Map(pins.map(pin => [pin.id, pin.outcome])),
    unindexedPins: [],
  };
}

/** Indexes `pins`, and reuses a large `previous` index if they only add a few to it. */
export function updatePinIndex(
  previous: PinIndex | null,
  pins: Pin[],
): PinIndex {
  if (previous && previous.indexedOutcomes.size >= MIN_PIN_COUNT_FOR_REUSE) {
    const unindexedPins = pins.filter(
      pin => previous.indexedOutcomes.get(pin.id) !== pin.outcome,
    );
    const isEveryIndexedPinKept =
      pins.length - unindexedPins.length === previous.indexedOutcomes.size;
    if (
      isEveryIndexedPinKept &&
      unindexedPins.length <= MAX_UNINDEXED_PIN_COUNT
    ) {
      return {...previous, unindexedPins};
    }
  }
  return createPinIndex(pins);
}

export function listVisiblePins(
  index: PinIndex,
  region: MapRegion,
  zoom: number,
): {pins: Pin[]; clusters: PinCluster[]} {
  const pins = [...index.unindexedPins];
  const clusters: PinCluster[] = [];
  // Beyond MAX_CLUSTER_ZOOM, pins on one spot would cover each other.
  const clusterZoom = Math.min(MAX_CLUSTER_ZOOM, Math.round(zoom));
  for (const {properties, geometry} of index.clusterer.getClusters(
    getBounds(region),
    clusterZoom,
  )) {
    if ('cluster' in properties) {
      const [lng = 0, lat = 0] = geometry.coordinates;
      clusters.push({
        clusterId: properties.cluster_id,
        lat,
        lng,
        pinCount: properties.point_count,
        counts: properties,
      });
    } else {
      pins.push(properties);
    }
  }
  return {pins, clusters};
}

/** Returns the zoom at which `cluster` splits, or null if its pins share one spot. */
export function getSplitZoom(
  index: PinIndex,
  cluster: PinCluster,
): number | null {
  const zoom = index.clusterer.getClusterExpansionZoom(cluster.clusterId);
  return zoom > MAX_CLUSTER_ZOOM ? null : zoom;
}

export function listClusterPins(index: PinIndex, cluster: PinCluster): Pin[] {
  return index.clusterer
    .getLeaves(cluster.clusterId, Infinity)
    .map(leaf => leaf.properties);
}
