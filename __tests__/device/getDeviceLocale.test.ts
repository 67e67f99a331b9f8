import { getLocales } from 'expo-localization';

import { getDeviceLocale } from '@/device/getDeviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

beforeEach(() => {
  getLocales.mockReturnValue([
    { languageTag: 'zh-Hant-TW', languageRegionCode: 'TW', regionCode: 'TH' },
    { languageTag: 'en-US', languageRegionCode: 'US', regionCode: 'US' },
  ]);
});

it('lists the language tags in order of preference', () => {
  expect(getDeviceLocale().languageTags).toEqual(['zh-Hant-TW', 'en-US']);
});

it('takes the region from the region setting instead of the language tag', () => {
  expect(getDeviceLocale().regionCode).toBe('TH');
});
