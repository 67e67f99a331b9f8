import { roundToDigits } from '@/core/numbers/roundToDigits';
import type { UnitSystem } from '@/core/settings/settings';

export const SQ_M_PER_UNIT = {
  rai: 1600,
  ngan: 400,
  squareWah: 4,
  hectare: 10_000,
  squareMetre: 1,
  acre: 4046.8564224,
  tsubo: 400 / 121,
  pyeong: 400 / 121,
  ping: 400 / 121,
  mu: 2000 / 3,
  sotka: 100,
} as const;

export type AreaUnit = keyof typeof SQ_M_PER_UNIT;

type PriceUnit = Exclude<AreaUnit, 'ngan'>;

interface SystemUnits {
  /** One input field each, largest first. */
  entryUnits: AreaUnit[];
  /** The units that a seller quotes a price in. Price per area is shown in the first. */
  priceUnits: PriceUnit[];
}

export const UNITS_BY_SYSTEM = {
  thai: { entryUnits: ['rai', 'ngan', 'squareWah'], priceUnits: ['rai', 'squareWah'] },
  metric: { entryUnits: ['hectare', 'squareMetre'], priceUnits: ['hectare', 'squareMetre'] },
  imperial: { entryUnits: ['acre'], priceUnits: ['acre'] },
  tsubo: { entryUnits: ['tsubo'], priceUnits: ['tsubo'] },
  pyeong: { entryUnits: ['pyeong'], priceUnits: ['pyeong'] },
  ping: { entryUnits: ['ping'], priceUnits: ['ping'] },
  mu: { entryUnits: ['mu'], priceUnits: ['mu'] },
  sotka: { entryUnits: ['sotka'], priceUnits: ['sotka'] },
} as const satisfies Record<UnitSystem, SystemUnits>;

type SingleValueSystem = Exclude<UnitSystem, 'thai'>;
type DisplayUnit = (typeof UNITS_BY_SYSTEM)[SingleValueSystem]['entryUnits'][number];

/** Returns the unit in which a system other than the Thai one shows `areaSqM`. */
export function getDisplayUnit(areaSqM: number, unitSystem: SingleValueSystem): DisplayUnit {
  const isBelowHectare = roundToDigits(areaSqM, 2) < SQ_M_PER_UNIT.hectare;
  if (unitSystem === 'metric' && isBelowHectare) return 'squareMetre';
  return UNITS_BY_SYSTEM[unitSystem].entryUnits[0];
}

export function getMainPriceUnit(unitSystem: UnitSystem): PriceUnit {
  return UNITS_BY_SYSTEM[unitSystem].priceUnits[0];
}

export function calculatePricePerUnit(price: number, areaSqM: number, unit: AreaUnit): number {
  return (price * SQ_M_PER_UNIT[unit]) / areaSqM;
}

/** Returns the total price, rounded to two decimal places. */
export function calculateTotalPrice(pricePerUnit: number, areaSqM: number, unit: AreaUnit): number {
  return roundToDigits((pricePerUnit * areaSqM) / SQ_M_PER_UNIT[unit], 2);
}
