import { matchDeviceLocale } from '@/core/settings/matchDeviceLocale';

it.each([
  [['th-TH'], 'th'],
  [['de-DE', 'ru-RU', 'en-US'], 'ru'],
  [['de-DE'], 'en'],
  [['kok-IN'], 'en'],
  [[], 'en'],
  [['zh'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-SG'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-MO'], 'zh-Hant'],
  [['zh-Hant'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
])('matches the language tags %j to %s', (languageTags, expectedLanguage) => {
  expect(matchDeviceLocale({ languageTags, regionCode: 'TH' }).language).toBe(expectedLanguage);
});

it('prefers the region code to the region of the language tag', () => {
  expect(matchDeviceLocale({ languageTags: ['en-US'], regionCode: 'TH' }).region).toBe('TH');
});

it.each([null, '419', 'ZZ'])('uses a language tag when the region code is %s', (regionCode) => {
  expect(matchDeviceLocale({ languageTags: ['es-419', 'es-MX'], regionCode }).region).toBe('MX');
});

it.each([
  ['ja', 'JP'],
  ['en-001', 'US'],
  ['zh-Hant', 'TW'],
  ['th-u-ca-buddhist', 'TH'],
])('gives %s, which names no country, the region %s', (languageTag, expectedRegion) => {
  const { region } = matchDeviceLocale({ languageTags: [languageTag], regionCode: null });

  expect(region).toBe(expectedRegion);
});
