import { getLocales } from 'expo-localization';

import { readDeviceLocale } from '@/device/readDeviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

beforeEach(() => {
  getLocales.mockReturnValue([
    { languageTag: 'zh-Hant-TW', languageRegionCode: 'TW', regionCode: 'TH' },
    { languageTag: 'en-US', languageRegionCode: 'US', regionCode: 'US' },
  ]);
});

it('lists the language tags in order of preference', () => {
  expect(readDeviceLocale().languageTags).toEqual(['zh-Hant-TW', 'en-US']);
});

it('takes the region from the region setting instead of the language tag', () => {
  expect(readDeviceLocale().regionCode).toBe('TH');
});
