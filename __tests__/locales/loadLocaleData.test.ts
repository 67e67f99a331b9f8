import codeMappings from 'cldr-core/supplemental/codeMappings.json';

import REGION_CURRENCIES from '@/core/settings/regionCurrencies.json';
import { LANGUAGES } from '@/core/settings/settings';
import { loadLocaleData } from '@/locales/loadLocaleData';

const FIRST_USER_ASSIGNED_NUMERIC_CODE = 900;

it('has all 249 regions of ISO 3166-1', () => {
  const isoRegions = Object.keys(REGION_CURRENCIES).filter(
    (region) =>
      Number(codeMappings.supplemental.codeMappings[region]?._numeric) <
      FIRST_USER_ASSIGNED_NUMERIC_CODE,
  );

  expect(isoRegions).toHaveLength(249);
});

it('does not evaluate the data of another language', () => {
  const evaluateThaiData = jest.fn();

  jest.isolateModules(() => {
    jest.doMock('@/locales/cldr/th.json', evaluateThaiData);
    jest.requireActual('@/locales/loadLocaleData').loadLocaleData('en');
  });
  jest.dontMock('@/locales/cldr/th.json');

  expect(evaluateThaiData).not.toHaveBeenCalled();
});

it.each([
  ['th', 'ไทย', 'บาท'],
  ['en', 'Thailand', 'Thai Baht'],
  ['zh-Hans', '泰国', '泰铢'],
  ['zh-Hant', '泰國', '泰銖'],
  ['ru', 'Таиланд', 'Таиландский бат'],
  ['ja', 'タイ', 'タイ バーツ'],
  ['ko', '태국', '태국 바트'],
])('names Thailand and its currency in %s', (language, ...expectedNames) => {
  const { regionNames, currencyNames } = loadLocaleData(language);

  expect([regionNames.TH, currencyNames.THB]).toEqual(expectedNames);
});

describe.each(LANGUAGES)('%s', (language) => {
  it('names every region', () => {
    const regions = Object.keys(loadLocaleData(language).regionNames);

    expect(regions.sort()).toEqual(Object.keys(REGION_CURRENCIES));
  });

  it('names the currency of every region', () => {
    const currencies = Object.keys(loadLocaleData(language).currencyNames);

    expect(currencies).toEqual(expect.arrayContaining(Object.values(REGION_CURRENCIES)));
  });

  it.each(['regionNames', 'currencyNames'])('sorts %s alphabetically', (table) => {
    const names = Object.values(loadLocaleData(language)[table]);

    expect(names).toEqual([...names].sort(new Intl.Collator(language).compare));
  });

  it('gives no two currencies the same symbol, in either character width', () => {
    const symbols = Object.values(loadLocaleData(language).currencySymbols);

    expect(new Set(symbols.map((symbol) => symbol.normalize('NFKC'))).size).toBe(symbols.length);
  });

  it('uses ฿, ₽, ₩ and NT$', () => {
    const expectedSymbols = { THB: '฿', RUB: '₽', KRW: '₩', TWD: 'NT$' };

    expect(loadLocaleData(language).currencySymbols).toMatchObject(expectedSymbols);
  });
});
