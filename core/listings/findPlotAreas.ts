import {
  APPROXIMATION_REGEX,
  BUILDING_LABEL_REGEX,
  BUILDING_SUFFIX_REGEX,
  DWELLING_REGEX,
  LAND_LABEL_REGEX,
  OTHER_AREA_LABEL_REGEX,
  OTHER_AREA_SUFFIX_REGEX,
  THAI_LISTING_REGEX,
} from './areaKeywords';
import { type ListingUnit, SQ_M_PER_LISTING_UNIT } from './areaUnitTerms';
import type { Quantity } from './findQuantities';

export interface Area extends Quantity {
  /** The last unit, if the area has several parts. */
  unit: ListingUnit;
  areaSqM: number | null;
}

const SUBUNITS: Partial<Record<ListingUnit, ListingUnit[]>> = {
  rai: ['ngan', 'squareWah'],
  ngan: ['squareWah'],
  hectare: ['sotka'],
};
const FLOOR_AREA_UNITS: ListingUnit[] = ['squareMetre', 'squareFoot', 'tsubo', 'pyeong'];
const PART_CONNECTOR_REGEX = /^[ ,]*(?:and|กับ|и)? ?$/;
const PART_NUMERAL_REGEX = /^\d{1,3}(?:\.\d+)?$/;
/** A fen is a tenth of a mu or of a jia. */
const FEN_PART_REGEX = /^[\d.一二三四五六七八九]+分/;
/** The relative difference that rounding causes when one area is stated in two units. */
const CONVERSION_TOLERANCE = 0.02;

/** Returns the areas that may be the plot's, the most precise first. */
export function findPlotAreas(quantities: Quantity[], message: string): Area[] {
  const hasDwelling = DWELLING_REGEX.test(message);
  const areas = mergeAreaParts(quantities).filter(
    (area) => !isOtherArea(area) && !isFloorArea(area, hasDwelling) && !isJobCount(area, message),
  );

  const exactAreas = areas.filter((area) => !APPROXIMATION_REGEX.test(area.textBefore));
  const preferredArea =
    exactAreas.find((area) => area.unit === 'squareMetre') ?? exactAreas[0] ?? areas[0];
  if (!preferredArea) return [];

  return [preferredArea, ...areas.filter((area) => area !== preferredArea)];
}

/** Returns whether the areas differ by more than a conversion between their units explains. */
export function hasConflictingAreas([firstArea, ...otherAreas]: Area[]): boolean {
  return firstArea !== undefined && otherAreas.some((area) => !isSameArea(area, firstArea));
}

/** Joins "2 ไร่", "1 งาน" and "50 วา" into one area. */
function mergeAreaParts(quantities: Quantity[]): Area[] {
  const areas: Area[] = [];
  quantities.forEach((quantity, index) => {
    const { unit, value, textBefore, textAfter } = quantity;
    if (!unit) return;

    const isIndefinite = value === null || hasUnknownPart(unit, textAfter, quantities[index + 1]);
    const partSqM = isIndefinite ? null : value * SQ_M_PER_LISTING_UNIT[unit];
    const area = quantities[index - 1]?.unit ? areas.at(-1) : undefined;
    if (area && SUBUNITS[area.unit]?.includes(unit) && PART_CONNECTOR_REGEX.test(textBefore)) {
      area.areaSqM = area.areaSqM === null || partSqM === null ? null : area.areaSqM + partSqM;
      area.unit = unit;
      area.textAfter = textAfter;
    } else {
      areas.push({ ...quantity, unit, areaSqM: partSqM });
    }
  });
  return areas;
}

/** Detects a next part whose unit is omitted or unknown: "1 งาน 50", "2 ไร่ 1 ง.", "3亩5分". */
function hasUnknownPart(unit: ListingUnit, textAfter: string, next: Quantity | undefined): boolean {
  if (FEN_PART_REGEX.test(textAfter)) return true;
  if (!SUBUNITS[unit] || !next || next.unit || next.currencies) return false;
  return /^ ?$/.test(next.textBefore) && PART_NUMERAL_REGEX.test(next.numeral);
}

/** Detects "พรุ่งนี้ติด 2 งาน", which counts jobs. */
function isJobCount({ unit, label }: Area, message: string): boolean {
  return unit === 'ngan' && /[ก-ฮ]/.test(label) && !THAI_LISTING_REGEX.test(message);
}

function isOtherArea({ label, textAfter }: Area): boolean {
  return OTHER_AREA_LABEL_REGEX.test(label) || OTHER_AREA_SUFFIX_REGEX.test(textAfter);
}

function isFloorArea({ unit, label, textAfter }: Area, hasDwelling: boolean): boolean {
  if (!FLOOR_AREA_UNITS.includes(unit)) return false;

  // The keyword nearest to the number decides: "house on a plot of 800 sqm".
  const labelParts = label.split(BUILDING_LABEL_REGEX);
  const hasLandLabel = LAND_LABEL_REGEX.test(labelParts.at(-1) ?? '');
  const hasBuildingLabel = labelParts.length > 1;
  return (
    BUILDING_SUFFIX_REGEX.test(textAfter) || (!hasLandLabel && (hasBuildingLabel || hasDwelling))
  );
}

function isSameArea(first: Area, second: Area): boolean {
  if (!first.areaSqM || !second.areaSqM) return false;
  const tolerance = first.unit === second.unit ? 0 : CONVERSION_TOLERANCE;
  return Math.abs(first.areaSqM / second.areaSqM - 1) <= tolerance;
}
