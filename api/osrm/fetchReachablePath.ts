import { findConnectedGroups } from '@/core/routing/findConnectedGroups';

import { NoRoadError, type FetchPath, type OsrmClient } from './createOsrmClient';
import { createStartLeg, type RoadPath, type Waypoint } from './roadPath';

/**
 * OSRM snaps without a distance limit. Land can be a few kilometres from a mapped road; an origin
 * further away is taken to be on a small island, at sea or outside the server's map.
 */
const MAX_ORIGIN_SNAP_DISTANCE_M = 5000;

/** Calls `fetchPath`, leaving out unreachable stops and an origin with no road to the stops. */
export async function fetchReachablePath(
  client: OsrmClient,
  fetchPath: FetchPath,
  waypoints: Waypoint[],
  signal: AbortSignal,
): Promise<RoadPath> {
  async function getPath(pathWaypoints: Waypoint[]): Promise<RoadPath> {
    if (pathWaypoints.length >= 2) return fetchPath(pathWaypoints, signal);
    return {
      waypoints: pathWaypoints.map((waypoint) => ({ ...waypoint, leg: createStartLeg(null) })),
      geometry: null,
    };
  }

  const path = await getPath(waypoints).catch(async (error: unknown) => {
    if (!(error instanceof NoRoadError)) throw error;
    const durationsS = await client.fetchTable(waypoints, signal);
    return getPath(selectConnectedWaypoints(waypoints, durationsS));
  });

  if (!isOriginFarFromRoad(path)) return path;
  return fetchReachablePath(client, fetchPath, waypoints.filter(isStop), signal);
}

/** Prefers the stops that the origin reaches, then the largest group of stops, then the earliest. */
function selectConnectedWaypoints(
  waypoints: Waypoint[],
  durationsS: (number | null)[][],
): Waypoint[] {
  const groups = findConnectedGroups(durationsS)
    .map((indexes) => indexes.map((index) => waypoints[index]!))
    .filter((group) => group.some(isStop));
  return (
    groups.find((group) => group.some(isOrigin)) ??
    groups.reduce((largest, group) => (group.length > largest.length ? group : largest))
  );
}

function isOriginFarFromRoad(path: RoadPath): boolean {
  const snapDistanceM = path.waypoints.find(isOrigin)?.leg.snapDistanceM ?? 0;
  return snapDistanceM > MAX_ORIGIN_SNAP_DISTANCE_M;
}

function isOrigin(waypoint: Waypoint): boolean {
  return waypoint.stopIndex === null;
}

function isStop(waypoint: Waypoint): boolean {
  return !isOrigin(waypoint);
}
