import REGION_CURRENCIES from './regionCurrencies.json';
import type { Settings } from './settings';

export type Region = keyof typeof REGION_CURRENCIES;

type RegionSettings = Pick<Settings, 'region' | 'currency' | 'unitSystem' | 'calendar'>;

/** The regions that use both acres and miles. */
const IMPERIAL_REGIONS = 'US AS GU MP UM VI GB GG IM JE LR MM'.split(' ');

export function isRegion(code: unknown): code is Region {
  return typeof code === 'string' && Object.hasOwn(REGION_CURRENCIES, code);
}

export function getRegionDefaults(region: Region): RegionSettings {
  const currency = REGION_CURRENCIES[region];
  if (region === 'TH') return { region, currency, unitSystem: 'thai', calendar: 'buddhist' };

  const unitSystem = IMPERIAL_REGIONS.includes(region) ? 'imperial' : 'metric';
  return { region, currency, unitSystem, calendar: 'gregorian' };
}
