import { type Camera, getMetresPerPixel } from './camera';
import { floorToRoundNumber } from './floorToRoundNumber';
import { METRES_PER_FOOT, METRES_PER_MILE } from './lengthUnits';

const MAX_WIDTH_PX = 88;
/** Shorter imperial distances are written in feet. */
const MIN_MILES_DISTANCE_M = 1000 * METRES_PER_FOOT;

interface MapScale {
  distanceM: number;
  widthPx: number;
}

/** Returns a round distance in metres, or in feet or miles, and its width at the view's centre. */
export function getMapScale(camera: Camera, isImperial: boolean): MapScale {
  const metresPerPixel = getMetresPerPixel(camera);
  const maxDistanceM = MAX_WIDTH_PX * metresPerPixel;
  const imperialUnitM = maxDistanceM < MIN_MILES_DISTANCE_M ? METRES_PER_FOOT : METRES_PER_MILE;
  const unitM = isImperial ? imperialUnitM : 1;
  const distanceM = floorToRoundNumber(maxDistanceM / unitM) * unitM;
  return { distanceM, widthPx: distanceM / metresPerPixel };
}
