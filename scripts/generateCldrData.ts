import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type Language, LANGUAGES } from '@/core/settings/settings';
import type { LocaleData } from '@/locales/loadLocaleData';

type TextByCode = Record<string, string>;
type Currencies = Record<
  string,
  { displayName: string; symbol?: string; 'symbol-alt-narrow'?: string }
>;
type CurrencyHistory = Record<string, { _to?: string; _tender?: string }>[];

const OUTPUT_DIRECTORY = path.join(__dirname, '../locales/cldr');
const REGION_CURRENCIES_PATH = path.join(__dirname, '../core/settings/regionCurrencies.json');

const SHORT_NAME_REGIONS = ['HK', 'MO'];
const ENGLISH_REGION_ALIASES: TextByCode = { AE: 'UAE', US: 'USA' };
/** No other currency has the sign of one of these, so it is safe in every language. */
const UNIQUE_SIGN_CURRENCIES = 'THB RUB KRW LAK KHR KZT UAH GEL AZN MNT TRY NGN CRC PYG'.split(' ');
/** CLDR has "$" for Traditional Chinese, which means HKD to a reader in Hong Kong. */
const SYMBOL_OVERRIDES: TextByCode = { TWD: 'NT$' };
const CURRENCY_SIGN_REGEX = /\p{Sc}/u;

function readJson<Content>(modulePath: string): Content {
  return JSON.parse(readFileSync(require.resolve(modulePath), 'utf8')) as Content;
}

function readTerritories(language: Language): TextByCode {
  return readJson<{ main: Record<Language, { localeDisplayNames: { territories: TextByCode } }> }>(
    `cldr-localenames-full/main/${language}/territories.json`,
  ).main[language].localeDisplayNames.territories;
}

function readCurrencies(language: Language): Currencies {
  return readJson<{ main: Record<Language, { numbers: { currencies: Currencies } }> }>(
    `cldr-numbers-full/main/${language}/currencies.json`,
  ).main[language].numbers.currencies;
}

/** Returns the current legal tender of each region, the main currency first. */
function readCurrenciesByRegion(): Map<string, string[]> {
  const histories = readJson<{
    supplemental: { currencyData: { region: Record<string, CurrencyHistory> } };
  }>('cldr-core/supplemental/currencyData.json').supplemental.currencyData.region;

  // Antarctica is the only ISO 3166-1 region without a currency.
  const currenciesByRegion = new Map([['AQ', ['USD']]]);
  for (const [region, history] of Object.entries(histories)) {
    const currencies = history
      .flatMap((entry) => Object.entries(entry))
      .filter(([, period]) => period._to === undefined && period._tender !== 'false')
      .map(([currency]) => currency);
    if (currencies.length > 0 && region !== 'EU') currenciesByRegion.set(region, currencies);
  }
  return currenciesByRegion;
}

/** Omits each code for which `getText` returns no text. */
function buildTable(codes: string[], getText: (code: string) => string | undefined): TextByCode {
  return Object.fromEntries(
    codes.flatMap((code) => {
      const text = getText(code);
      return text ? [[code, text]] : [];
    }),
  );
}

function sortByName(names: TextByCode, language: Language): TextByCode {
  const collator = new Intl.Collator(language);
  return Object.fromEntries(
    Object.entries(names).sort(([, first], [, second]) => collator.compare(first, second)),
  );
}

function buildLocaleData(language: Language, regions: string[], codes: string[]): LocaleData {
  const territories = readTerritories(language);
  const currencies = readCurrencies(language);
  const englishCurrencies = readCurrencies('en');

  function getRegionName(region: string): string | undefined {
    return territories[SHORT_NAME_REGIONS.includes(region) ? `${region}-alt-short` : region];
  }

  function getRegionAlias(region: string): string | undefined {
    if (language === 'en' && region in ENGLISH_REGION_ALIASES) {
      return ENGLISH_REGION_ALIASES[region];
    }
    return territories[`${region}-alt-variant`] ?? territories[`${region}-alt-short`];
  }

  function getCurrencyName(code: string): string | undefined {
    return currencies[code]?.displayName.replace(/^./, (letter) => letter.toUpperCase());
  }

  function getCurrencySymbol(code: string): string | undefined {
    const english = englishCurrencies[code];
    if (UNIQUE_SIGN_CURRENCIES.includes(code)) return english?.['symbol-alt-narrow'];
    return [SYMBOL_OVERRIDES[code], currencies[code]?.symbol, english?.symbol].find(
      (symbol) => symbol !== undefined && CURRENCY_SIGN_REGEX.test(symbol),
    );
  }

  return {
    regionNames: sortByName(buildTable(regions, getRegionName), language),
    regionAliases: buildTable(regions, getRegionAlias),
    currencyNames: sortByName(buildTable(codes, getCurrencyName), language),
    currencySymbols: buildTable(codes, getCurrencySymbol),
  };
}

function generateCldrData(): void {
  const currenciesByRegion = readCurrenciesByRegion();
  const regions = [...currenciesByRegion.keys()].sort();
  const currencies = [...new Set([...currenciesByRegion.values()].flat())].sort();

  for (const language of LANGUAGES) {
    const localeData = buildLocaleData(language, regions, currencies);
    writeFileSync(
      path.join(OUTPUT_DIRECTORY, `${language}.json`),
      `${JSON.stringify(localeData)}\n`,
    );
  }
  const mainCurrencies = buildTable(regions, (region) => currenciesByRegion.get(region)?.[0]);
  writeFileSync(REGION_CURRENCIES_PATH, `${JSON.stringify(mainCurrencies, null, 2)}\n`);
  copyFileSync(require.resolve('cldr-core/LICENSE'), path.join(OUTPUT_DIRECTORY, 'LICENSE'));
}

generateCldrData();
