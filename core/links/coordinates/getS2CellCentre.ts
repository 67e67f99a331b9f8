import type * as S2js from 's2js';

import type { Coordinates } from '@/core/geo/coordinates';

import { createCoordinates } from './coordinatePairs';

/** `hexCellId` has the prefix `0x`. Returns null if it is not a valid S2 cell ID. */
export function getS2CellCentre(hexCellId: string): Coordinates | null {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- s2js is slow to initialise, and few links need it.
  const { s1, s2 } = require('s2js') as typeof S2js;
  const cellId = BigInt(hexCellId);
  if (!s2.cellid.valid(cellId)) return null;

  const { lat, lng } = s2.cellid.latLng(cellId);
  return createCoordinates(s1.angle.degrees(lat), s1.angle.degrees(lng));
}
