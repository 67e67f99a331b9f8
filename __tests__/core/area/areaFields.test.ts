import { assert, constantFrom, integer, property } from 'fast-check';

import { expandWholeArea, formatAreaFields, parseAreaFields } from '@/core/area/areaFields';
import { LANGUAGES, UNIT_SYSTEMS } from '@/core/settings/settings';

const THAI = { language: 'th', unitSystem: 'thai' } as const;

describe('parseAreaFields', () => {
  it('stores the normalised entry beside the area', () => {
    expect(parseAreaFields(['', '', '450'], THAI).area).toEqual({
      areaSqM: 1800,
      areaEntry: { unitSystem: 'thai', parts: [1, 0, 50] },
    });
  });

  it.each([
    [['', '3', '27.5'], 1310],
    [['๒', '๑', '๕๐'], 3800],
    [['2-1-50', '', ''], 3800],
    [['2 ไร่', '1', '50'], 3800],
    [['2 ไร่ 1 งาน 50 ตร.ว.', '', ''], 3800],
    [['2 ไร่ 1 งาน 50 ตร.ว.', '3', '10'], 3800],
  ])('reads the Thai fields %j as %d m²', (texts, expectedAreaSqM) => {
    expect(parseAreaFields(texts, THAI).area?.areaSqM).toBe(expectedAreaSqM);
  });

  it.each([
    [
      ['1.5', '', ''],
      ['notInteger', null, null],
    ],
    [
      ['', '0.5', ''],
      [null, 'notInteger', null],
    ],
    [
      ['', '', '-5'],
      [null, null, 'notNumber'],
    ],
    [
      ['-2 ไร่', '', ''],
      ['notNumber', null, null],
    ],
    [
      ['about two', '', ''],
      ['notNumber', null, null],
    ],
    [
      ['99999999999', '', ''],
      ['tooLarge', null, null],
    ],
    [
      ['99999999999 ไร่', '', ''],
      ['tooLarge', null, null],
    ],
  ])('refuses the Thai fields %j with %j', (texts, expectedErrors) => {
    expect(parseAreaFields(texts, THAI)).toEqual({ errors: expectedErrors, area: null });
  });

  it('treats a total of zero as no area', () => {
    expect(parseAreaFields(['0', '', '0'], THAI).area).toEqual({ areaSqM: null, areaEntry: null });
  });

  it.each([
    ['metric', ['1.5', '200'], 15_200],
    ['metric', ['', '12,345.67'], 12_345.67],
    ['imperial', ['2'], 8093.7128448],
    ['tsubo', ['121'], 400],
    ['pyeong', ['121'], 400],
    ['ping', ['121'], 400],
    ['mu', ['3'], 2000],
    ['sotka', ['8.5'], 850],
  ] as const)('converts the %s fields %j to %d m²', (unitSystem, texts, expectedAreaSqM) => {
    const { area } = parseAreaFields([...texts], { language: 'en', unitSystem });

    expect(area?.areaSqM).toBeCloseTo(expectedAreaSqM, 6);
  });

  it('reads back the texts of formatAreaFields in every language and unit system', () => {
    assert(
      property(
        integer({ min: 10, max: 1e8 }),
        constantFrom(...LANGUAGES),
        constantFrom(...UNIT_SYSTEMS),
        (areaSqM, language, unitSystem) => {
          const settings = { language, unitSystem };
          const { area } = parseAreaFields(formatAreaFields(areaSqM, settings), settings);
          expect(area?.areaSqM).toBeCloseTo(areaSqM, 0);
        },
      ),
      { seed: 3, numRuns: 3000 },
    );
  });
});

describe('expandWholeArea', () => {
  it.each(['2-1-50', ' 2 - 1 - 50 ', '2–1–50', '๒-๑-๕๐', '2-1-50 ไร่'])('expands %j', (text) => {
    expect(expandWholeArea(['9', text, '9'], THAI)).toEqual(['2', '1', '50']);
  });

  it('leaves a phone number as it is', () => {
    expect(expandWholeArea(['081-000-0000', '', ''], THAI)).toEqual(['081-000-0000', '', '']);
  });
});
