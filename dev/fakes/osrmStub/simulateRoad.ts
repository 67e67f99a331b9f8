import type { Coordinates } from '@/core/geo/coordinates';
import { getDistanceM } from '@/core/geo/getDistanceM';

interface SimulatedRoad {
  points: Coordinates[];
  distanceM: number;
  durationS: number;
}

const SEGMENT_COUNT = 40;
/** Sine waves across the straight line. An amplitude is a fraction of that line's length. */
const BENDS = [
  { cycleCount: 1, amplitude: 0.12 },
  { cycleCount: 3.5, amplitude: 0.045 },
  { cycleCount: 8, amplitude: 0.014 },
];
const LOCAL_ROAD_LENGTH_M = 4000;
const LOCAL_ROAD_SPEED_M_PER_S = 9;
const HIGHWAY_SPEED_M_PER_S = 19;

/** Draws a winding line between two positions. Equal positions always give an equal road. */
export function simulateRoad(start: Coordinates, end: Coordinates): SimulatedRoad {
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
    getRoadPoint(start, end, index / SEGMENT_COUNT),
  );
  const distanceM = points
    .slice(1)
    .reduce(
      (totalM, point, previousIndex) => totalM + getDistanceM(points[previousIndex]!, point),
      0,
    );
  const localDistanceM = Math.min(distanceM, LOCAL_ROAD_LENGTH_M);
  const highwayDistanceM = distanceM - localDistanceM;
  const durationS =
    localDistanceM / LOCAL_ROAD_SPEED_M_PER_S + highwayDistanceM / HIGHWAY_SPEED_M_PER_S;
  return { points, distanceM: Math.round(distanceM), durationS: Math.round(durationS) };
}

function getRoadPoint(start: Coordinates, end: Coordinates, fraction: number): Coordinates {
  const phase = (start.lat + end.lng) * 1000;
  const bendOffset = BENDS.reduce(
    (total, { cycleCount, amplitude }) =>
      total + amplitude * Math.sin(cycleCount * (2 * Math.PI * fraction + phase)),
    0,
  );
  // The offset tapers to zero, so the road meets both positions.
  const offset = bendOffset * Math.sin(Math.PI * fraction);
  const latDelta = end.lat - start.lat;
  const lngDelta = end.lng - start.lng;
  return {
    lat: start.lat + latDelta * fraction + lngDelta * offset,
    lng: start.lng + lngDelta * fraction - latDelta * offset,
  };
}
