import Supercluster, { type PointFeature } from 'supercluster';

import type { MapRegion } from '@/core/dependencies/map';

import { fitCamera, getVisibleRegion, type Size, TILE_SIZE } from './camera';
import type { Coordinates } from './coordinates';

/** A few items merge only where their pins would overlap. Many merge sooner, for fewer markers. */
const CLUSTER_RADIUS_PX = { sparse: 42, dense: 72 };
const MAX_SPARSE_ITEM_COUNT = 50;
/** Without a JIT compiler, small k-d tree leaves cluster faster than the default of 64 items. */
const NODE_SIZE = 8;
/** Markers this far outside the view are mounted, so that a pan does not uncover an empty strip. */
const OVERSCAN_PX = 80;

/** The items that share one marker. A single item is a cluster of one. */
export interface Cluster<Item> extends Coordinates {
  itemCount: number;
  listItems: () => Item[];
}

interface ClusterIndex<Item> {
  /** Returns the clusters of a view of `size` that shows `region`. */
  getClusters: (region: MapRegion, size: Size) => Cluster<Item>[];
}

/** Returns the whole zoom level at which `region` is clustered. */
export function getClusterZoom(region: MapRegion, size: Size): number {
  return Math.round(Math.log2(fitCamera(region, size).worldSize / TILE_SIZE));
}

/** Clusters each zoom level on first use, because a search replaces `items` on every keystroke. */
export function createClusterIndex<Item extends Coordinates>(items: Item[]): ClusterIndex<Item> {
  type Level = Supercluster<{ item: Item }, object>;
  const radius = CLUSTER_RADIUS_PX[items.length > MAX_SPARSE_ITEM_COUNT ? 'dense' : 'sparse'];
  const levels = new Map<number, Level>();
  const features = items.map((item): PointFeature<{ item: Item }> => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
    properties: { item },
  }));

  function getLevel(zoom: number): Level {
    const options = {
      minZoom: zoom,
      maxZoom: zoom,
      radius,
      extent: TILE_SIZE,
      nodeSize: NODE_SIZE,
    };
    const level =
      levels.get(zoom) ?? new Supercluster<{ item: Item }, object>(options).load(features);
    levels.set(zoom, level);
    return level;
  }

  function getClusters(region: MapRegion, size: Size): Cluster<Item>[] {
    const zoom = getClusterZoom(region, size);
    const level = getLevel(zoom);
    const { lat, lng, latDelta, lngDelta } = getVisibleRegion(fitCamera(region, size), {
      width: size.width + 2 * OVERSCAN_PX,
      height: size.height + 2 * OVERSCAN_PX,
    });

    return level
      .getClusters(
        [lng - lngDelta / 2, lat - latDelta / 2, lng + lngDelta / 2, lat + latDelta / 2],
        zoom,
      )
      .map(({ geometry, properties }) => ({
        lng: geometry.coordinates[0]!,
        lat: geometry.coordinates[1]!,
        itemCount: 'item' in properties ? 1 : properties.point_count,
        listItems: () =>
          'item' in properties
            ? [properties.item]
            : level.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item),
      }));
  }

  return { getClusters };
}
