import { SQ_M_PER_UNIT } from './areaUnits';

interface ThaiArea {
  rai: number;
  ngan: number;
  wah: number;
}

// The carry is done in whole hundredths of a square wah, so 99.999 wah is 1 ngan and not 100 wah.
const STEPS_PER_WAH = 100;
const STEPS_PER_NGAN = 100 * STEPS_PER_WAH;
const STEPS_PER_RAI = 4 * STEPS_PER_NGAN;

/** Returns the normalised area: `ngan` is below 4 and `wah` below 100. */
export function convertToThaiArea(areaSqM: number): ThaiArea {
  const stepCount = Math.round((areaSqM / SQ_M_PER_UNIT.squareWah) * STEPS_PER_WAH);
  return {
    rai: Math.floor(stepCount / STEPS_PER_RAI),
    ngan: Math.floor((stepCount % STEPS_PER_RAI) / STEPS_PER_NGAN),
    wah: (stepCount % STEPS_PER_NGAN) / STEPS_PER_WAH,
  };
}
