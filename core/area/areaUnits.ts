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

interface SystemUnits {
  /** One input field each, largest first. Price per area is shown in the first. */
  entryUnits: [AreaUnit, ...AreaUnit[]];
  /** The units that a seller quotes a price in. */
  priceUnits: AreaUnit[];
}

export const UNITS_BY_SYSTEM: Record<UnitSystem, SystemUnits> = {
  thai: { entryUnits: ['rai', 'ngan', 'squareWah'], priceUnits: ['rai', 'squareWah'] },
  metric: { entryUnits: ['hectare', 'squareMetre'], priceUnits: ['hectare', 'squareMetre'] },
  imperial: { entryUnits: ['acre'], priceUnits: ['acre'] },
  tsubo: { entryUnits: ['tsubo'], priceUnits: ['tsubo'] },
  pyeong: { entryUnits: ['pyeong'], priceUnits: ['pyeong'] },
  ping: { entryUnits: ['ping'], priceUnits: ['ping'] },
  mu: { entryUnits: ['mu'], priceUnits: ['mu'] },
  sotka: { entryUnits: ['sotka'], priceUnits: ['sotka'] },
};

export function getLargestUnit(unitSystem: UnitSystem): AreaUnit {
  return UNITS_BY_SYSTEM[unitSystem].entryUnits[0];
}

export function calculatePricePerUnit(price: number, areaSqM: number, unit: AreaUnit): number {
  return (price * SQ_M_PER_UNIT[unit]) / areaSqM;
}

/** Returns the total price, rounded to two decimal places. */
export function calculateTotalPrice(pricePerUnit: number, areaSqM: number, unit: AreaUnit): number {
  return Math.round(((pricePerUnit * areaSqM) / SQ_M_PER_UNIT[unit]) * 100) / 100;
}
