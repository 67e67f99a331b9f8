import * as fc from 'fast-check';

import numberInputs from '@/__tests__/fixtures/number-inputs.json';
import { parseNumberInput } from '@/core/numbers/parseNumberInput';
import { LANGUAGES } from '@/core/settings/settings';

const PROPERTY_OPTIONS = { seed: 2567, numRuns: 500 };
const languageArbitrary = fc.constantFrom(...LANGUAGES);

describe('parseNumberInput', () => {
  it.each(numberInputs)('returns $expected for fixture $id', ({ input, language, expected }) => {
    expect(parseNumberInput(input, language)).toBe(expected);
  });

  it.each([
    ['12.', 'en', 12],
    ['12,', 'ru', 12],
    ['1,500.', 'th', 1500],
    ['500 бат.', 'ru', 500],
  ])('ignores the trailing separator of %s', (text, language, expected) => {
    expect(parseNumberInput(text, language)).toBe(expected);
  });

  it.each([
    ['37,5', 37.5],
    ['1250,75', 1250.75],
    ['0,125', 0.125],
  ])('reads the comma of %s as a decimal separator in English', (text, expected) => {
    expect(parseNumberInput(text, 'en')).toBe(expected);
  });

  it('reads a comma before three digits as a decimal separator in Russian', () => {
    expect(parseNumberInput('1,250', 'ru')).toBe(1.25);
  });

  it.each([
    ['1.500', 'ru'],
    ['850,000', 'ru'],
    ['850.000', 'th'],
    ['1,5000', 'en'],
    ['1500,000', 'en'],
    ['2,50,000', 'en'],
    ['1,500.000', 'th'],
  ])('rejects the ambiguous separators of %s in %s', (text, language) => {
    expect(parseNumberInput(text, language)).toBeNull();
  });

  it.each([
    ['สองล้านห้าแสนบาทถ้วน', 2_500_000],
    ['ยี่สิบเอ็ด', 21],
    ['1.5 พันล้าน', 1_500_000_000],
    ['3.2 ล.', 3_200_000],
    ['一百二十万元整', 1_200_000],
    ['삼억 오천만 원', 350_000_000],
    ['천만원', 10_000_000],
    ['1 млн 200 тыс.', 1_200_000],
    ['850 т.р.', 850_000],
    ['3.5 MB', 3_500_000],
  ])('reads the words of %s under an English interface', (text, expected) => {
    expect(parseNumberInput(text, 'en')).toBe(expected);
  });

  it.each([
    ['3万5', 35_000],
    ['1亿2', 120_000_000],
    ['1億2千', 120_000_000],
    ['1억 5천', 150_000_000],
    ['2억 5,000', 250_000_000],
    ['ล้านห้า', 1_500_000],
    ['2 ล้าน 5', 2_500_000],
    ['2 ล้านครึ่ง', 2_500_000],
  ])('restores the omitted magnitude of %s', (text, expected) => {
    expect(parseNumberInput(text, 'en')).toBe(expected);
  });

  it.each(['1 ล้าน 25', '3万50', '3万05', '二百五', '1 млн 200', '500 m2', '1.5 ล้าน 2'])(
    'rejects the ambiguous remainder of %s',
    (text) => {
      expect(parseNumberInput(text, 'en')).toBeNull();
    },
  );

  it.each(['2 ล้าน 3 ล้าน', '5 แสน 1 ล้าน', '2000万1億', '5k m'])(
    'rejects the repeated or misordered magnitudes of %s',
    (text) => {
      expect(parseNumberInput(text, 'en')).toBeNull();
    },
  );

  it.each(['', ' ', '.', '฿', 'ล้าน', 'k', '1e5', '0x10', '1/2', '2 ไร่', '5%', '0810000000'])(
    'rejects "%s", which is not a plain amount',
    (text) => {
      expect(parseNumberInput(text, 'th')).toBeNull();
    },
  );

  it('rejects a number that a double cannot hold exactly', () => {
    expect(parseNumberInput('99999999999999999999', 'en')).toBeNull();
  });

  it('ignores invisible characters in pasted text', () => {
    expect(parseNumberInput('\u200e1,500\u200b,000', 'th')).toBe(1_500_000);
  });

  it('reads back any amount that Intl formats in the same language', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e13 }), languageArbitrary, (cents, language) => {
        const text = (cents / 100).toLocaleString(language);
        expect(parseNumberInput(text, language)).toBe(cents / 100);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('multiplies any decimal by a magnitude without a rounding error', () => {
    fc.assert(
      fc.property(fc.nat(99_999), languageArbitrary, (hundredths, language) => {
        expect(parseNumberInput(`${hundredths / 100} ล้าน`, language)).toBe(hundredths * 10_000);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns null or a safe non-negative number for any token sequence', () => {
    const unit = fc.constantFrom(...'0159.,- $万億천k๕', '000', 'ล้าน', 'ห้า', 'млн', 'บาท');
    fc.assert(
      fc.property(fc.string({ unit }), languageArbitrary, (text, language) => {
        const value = parseNumberInput(text, language) ?? 0;
        expect(value).toBeGreaterThanOrEqual(0);
        expect(value).toBeLessThanOrEqual(Number.MAX_SAFE_INTEGER);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
