import { parseListingMessage } from '@/core/listings/parseListingMessage';
import { formatNumber } from '@/core/numbers/formatNumber';
import { normaliseDigits } from '@/core/numbers/normaliseDigits';
import { parseNumberInput } from '@/core/numbers/parseNumberInput';
import { roundToDigits } from '@/core/numbers/roundToDigits';
import type { Plot } from '@/core/plots/plot';
import type { Language, Settings, UnitSystem } from '@/core/settings/settings';

import { type AreaUnit, getDisplayUnit, SQ_M_PER_UNIT, UNITS_BY_SYSTEM } from './areaUnits';
import { convertToThaiArea } from './thaiArea';

/** 10,000 km². */
const MAX_AREA_SQ_M = 1e10;
const ENTRY_FRACTION_DIGITS = 4;
const INTEGER_UNITS: AreaUnit[] = ['rai', 'ngan'];
/** "2-1-50" as on a deed, with any dash, and with or without its unit. */
const THAI_TRIPLE = /^(\d+) ?[\p{Pd}−] ?(\d) ?[\p{Pd}−] ?(\d{1,3}(?:[.,]\d+)?) ?(?:ไร่|rai)?$/iu;

export type AreaError = 'notNumber' | 'notInteger' | 'tooLarge';
export type PlotArea = Pick<Plot, 'areaSqM' | 'areaEntry'>;
export type EntrySettings = Pick<Settings, 'language' | 'unitSystem'>;

export interface AreaFieldsResult {
  /** One for each field. */
  errors: (AreaError | null)[];
  /** Null when a field has an error. */
  area: PlotArea | null;
}

/** Returns the normalised value of each entry unit of `unitSystem`. */
function getEntryParts(areaSqM: number, unitSystem: UnitSystem): number[] {
  if (unitSystem === 'thai') {
    const { rai, ngan, wah } = convertToThaiArea(areaSqM);
    return [rai, ngan, wah];
  }
  const displayUnit = getDisplayUnit(areaSqM, unitSystem);
  return UNITS_BY_SYSTEM[unitSystem].entryUnits.map((unit) =>
    unit === displayUnit ? roundToDigits(areaSqM / SQ_M_PER_UNIT[unit], ENTRY_FRACTION_DIGITS) : 0,
  );
}

function sumEntryParts(parts: number[], unitSystem: UnitSystem): number {
  const units: readonly AreaUnit[] = UNITS_BY_SYSTEM[unitSystem].entryUnits;
  return units.reduce(
    (areaSqM, unit, index) => areaSqM + (parts[index] ?? 0) * SQ_M_PER_UNIT[unit],
    0,
  );
}

/** Returns the field's value in `unit`. A pasted text can name its own units: "2 ไร่ 1 งาน". */
function parseAreaField(text: string, unit: AreaUnit, language: Language): number | AreaError {
  if (text.trim() === '') return 0;
  const value = parseNumberInput(text, language);
  if (value === null) {
    const { areaSqM } = parseListingMessage(text, language);
    return areaSqM === null || /^\s*[\p{Pd}−]/u.test(text)
      ? 'notNumber'
      : areaSqM / SQ_M_PER_UNIT[unit];
  }
  if (value * SQ_M_PER_UNIT[unit] > MAX_AREA_SQ_M) return 'tooLarge';
  return INTEGER_UNITS.includes(unit) && !Number.isInteger(value) ? 'notInteger' : value;
}

/** Returns the text of each field for a stored area. */
export function formatAreaFields(
  areaSqM: number | null,
  { language, unitSystem }: EntrySettings,
): string[] {
  const isZeroShown = areaSqM !== null && unitSystem === 'thai';
  return getEntryParts(areaSqM ?? 0, unitSystem).map((part) =>
    part === 0 && !isZeroShown ? '' : formatNumber(part, language, ENTRY_FRACTION_DIGITS),
  );
}

/** Spreads a "2-1-50" in any Thai field over all three fields. */
export function expandThaiTriple(texts: string[], unitSystem: UnitSystem): string[] {
  if (unitSystem !== 'thai') return texts;
  const match = texts.map((text) => THAI_TRIPLE.exec(normaliseDigits(text).trim())).find(Boolean);
  return match ? match.slice(1) : texts;
}

/** Empty fields, or a total of zero, mean that the plot has no area. */
export function parseAreaFields(
  texts: string[],
  { language, unitSystem }: EntrySettings,
): AreaFieldsResult {
  const fieldTexts = expandThaiTriple(texts, unitSystem);
  const results = UNITS_BY_SYSTEM[unitSystem].entryUnits.map((unit, index) =>
    parseAreaField(fieldTexts[index] ?? '', unit, language),
  );
  const errors = results.map((result) => (typeof result === 'number' ? null : result));
  if (!results.every((result) => typeof result === 'number')) return { errors, area: null };

  const parts = getEntryParts(sumEntryParts(results, unitSystem), unitSystem);
  const areaSqM = sumEntryParts(parts, unitSystem);
  if (areaSqM === 0) return { errors, area: { areaSqM: null, areaEntry: null } };
  return { errors, area: { areaSqM, areaEntry: { unitSystem, parts } } };
}
