import { parseListingMessage } from '@/core/listings/parseListingMessage';
import { formatNumber } from '@/core/numbers/formatNumber';
import { normaliseDigits } from '@/core/numbers/normaliseDigits';
import { parseNumberInput } from '@/core/numbers/parseNumberInput';
import { roundToDigits } from '@/core/numbers/roundToDigits';
import { sumNumbers } from '@/core/numbers/sumNumbers';
import type { Plot } from '@/core/plots/plot';
import type { Language, Settings, UnitSystem } from '@/core/settings/settings';

import { type AreaUnit, getDisplayUnit, SQ_M_PER_UNIT, UNITS_BY_SYSTEM } from './areaUnits';
import { convertToThaiArea } from './thaiArea';

/** 10,000 km². */
const MAX_AREA_SQ_M = 1e10;
const ENTRY_FRACTION_DIGITS = 4;
const INTEGER_UNITS: AreaUnit[] = ['rai', 'ngan'];
/** "2-1-50" as on a deed, with any dash, and with or without its unit. */
const THAI_TRIPLE_REGEX =
  /^(\d+) ?[\p{Pd}−] ?(\d) ?[\p{Pd}−] ?(\d{1,3}(?:[.,]\d+)?) ?(?:ไร่|rai)?$/iu;
const SEVERAL_UNITS_REGEX = /\d ?\p{L}\D*\d ?\p{L}/u;

type AreaError = 'notNumber' | 'notInteger' | 'tooLarge';
type PlotArea = Pick<Plot, 'areaSqM' | 'areaEntry'>;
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

/** Returns the area of a text that names its own units, such as "2 ไร่ 1 งาน". */
function parseAreaWithUnits(text: string, language: Language): number | null {
  return /^\s*\d/.test(normaliseDigits(text)) ? parseListingMessage(text, language).areaSqM : null;
}

/** Returns the field's share of the area in square metres. */
function parseAreaField(text: string, unit: AreaUnit, language: Language): number | AreaError {
  if (text.trim() === '') return 0;
  const value = parseNumberInput(text, language);
  const isFraction = value !== null && !Number.isInteger(value);
  if (isFraction && INTEGER_UNITS.includes(unit)) return 'notInteger';
  const areaSqM = value === null ? parseAreaWithUnits(text, language) : value * SQ_M_PER_UNIT[unit];
  if (areaSqM === null) return 'notNumber';
  return areaSqM > MAX_AREA_SQ_M ? 'tooLarge' : areaSqM;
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

/** Spreads a whole area in one field, such as "2-1-50" or "2 ไร่ 1 งาน", over all the fields. */
export function expandWholeArea(texts: string[], settings: EntrySettings): string[] {
  for (const text of texts.map(normaliseDigits)) {
    const triple = settings.unitSystem === 'thai' && THAI_TRIPLE_REGEX.exec(text.trim());
    if (triple) return triple.slice(1);
    const areaSqM = SEVERAL_UNITS_REGEX.test(text)
      ? parseAreaWithUnits(text, settings.language)
      : null;
    if (areaSqM !== null) return formatAreaFields(areaSqM, settings);
  }
  return texts;
}

/** Empty fields, or a total of zero, mean that the plot has no area. */
export function parseAreaFields(texts: string[], settings: EntrySettings): AreaFieldsResult {
  const { language, unitSystem } = settings;
  const fieldTexts = expandWholeArea(texts, settings);
  const results = UNITS_BY_SYSTEM[unitSystem].entryUnits.map((unit, index) =>
    parseAreaField(fieldTexts[index] ?? '', unit, language),
  );
  const errors = results.map((result) => (typeof result === 'number' ? null : result));
  if (!results.every((result) => typeof result === 'number')) return { errors, area: null };

  const areaSqM = sumNumbers(results);
  if (areaSqM === 0) return { errors, area: { areaSqM: null, areaEntry: null } };
  const parts = getEntryParts(areaSqM, unitSystem);
  return { errors, area: { areaSqM, areaEntry: { unitSystem, parts } } };
}
