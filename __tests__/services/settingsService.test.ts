import { parseDeviceLocale } from '@/dev/fakes/parseDeviceLocale';
import { createSettingsService } from '@/services/settingsService';

import { createTestDevice } from '../support/createTestDevice';

const THAI_DEFAULTS = {
  language: 'th',
  region: 'TH',
  currency: 'THB',
  unitSystem: 'thai',
  calendar: 'buddhist',
  sortOrder: 'newest',
  lastBackupAt: null,
};
const STORED_SETTINGS = {
  language: 'ru',
  region: 'JP',
  currency: 'EUR',
  unitSystem: 'tsubo',
  calendar: 'buddhist',
  sortOrder: 'price',
  lastBackupAt: '2026-12-01T00:00:00.000Z',
};

const INVALID_JSON_TEXTS = ['{"language":', '', 'null', '[]'];

async function createFixture(storedJson?: string) {
  const device = await createTestDevice({ locale: 'th-TH' });
  const store = device.settingsStore;
  if (storedJson !== undefined) await store.writeSettings(storedJson);
  return {
    store,
    readStoredValues: async () => JSON.parse(await store.readSettings()),
    ...createSettingsService(device),
  };
}

describe('loadSettings', () => {
  it('follows the phone on the first launch', async () => {
    const { loadSettings } = await createFixture();

    expect(await loadSettings()).toEqual(THAI_DEFAULTS);
  });

  it('ignores a change of the phone’s locale after the first launch', async () => {
    const { store, loadSettings } = await createFixture();
    await loadSettings();

    const nextLaunch = createSettingsService({
      settingsStore: store,
      deviceLocale: parseDeviceLocale('en-US'),
    });

    expect(await nextLaunch.loadSettings()).toEqual(THAI_DEFAULTS);
  });

  it.each([
    ['language', 'de', 'th'],
    ['region', 'ZZ', 'TH'],
    ['currency', 'yen', 'JPY'],
    ['unitSystem', null, 'metric'],
    ['calendar', undefined, 'gregorian'],
    ['sortOrder', 3, 'newest'],
    ['lastBackupAt', 'yesterday', null],
  ])('replaces only %s when it is %s', async (key, invalidValue, expectedValue) => {
    const storedJson = JSON.stringify({ ...STORED_SETTINGS, [key]: invalidValue });
    const { loadSettings } = await createFixture(storedJson);

    expect(await loadSettings()).toEqual({ ...STORED_SETTINGS, [key]: expectedValue });
  });

  it.each(INVALID_JSON_TEXTS)('uses the defaults for the stored text %j', async (text) => {
    const { loadSettings } = await createFixture(text);

    expect(await loadSettings()).toEqual(THAI_DEFAULTS);
  });

  it.each(INVALID_JSON_TEXTS)('does not overwrite the stored text %j', async (text) => {
    const { store, loadSettings } = await createFixture(text);

    await loadSettings();

    expect(await store.readSettings()).toBe(text);
  });

  it.each(['readSettings', 'writeSettings'])('uses the defaults when %s fails', async (method) => {
    const { store, loadSettings } = await createFixture();
    jest.spyOn(store, method).mockRejectedValue(new Error('I/O error'));

    expect(await loadSettings()).toEqual(THAI_DEFAULTS);
  });
});

describe('saveSettings', () => {
  it('stores both of two concurrent changes', async () => {
    const { saveSettings, readStoredValues } = await createFixture();

    await Promise.all([saveSettings({ language: 'ko' }), saveSettings({ currency: 'KRW' })]);

    expect(await readStoredValues()).toMatchObject({ language: 'ko', currency: 'KRW' });
  });

  it('keeps the other stored values after a failed load', async () => {
    const fixture = await createFixture(JSON.stringify(STORED_SETTINGS));
    jest.spyOn(fixture.store, 'readSettings').mockRejectedValueOnce(new Error('I/O error'));
    await fixture.loadSettings();

    await fixture.saveSettings({ sortOrder: 'rating' });

    expect(await fixture.readStoredValues()).toEqual({ ...STORED_SETTINGS, sortOrder: 'rating' });
  });

  it('rejects without writing while the store cannot be read', async () => {
    const fixture = await createFixture(JSON.stringify(STORED_SETTINGS));
    jest.spyOn(fixture.store, 'readSettings').mockRejectedValueOnce(new Error('I/O error'));

    await expect(fixture.saveSettings({ language: 'ko' })).rejects.toThrow('I/O error');
    expect(await fixture.readStoredValues()).toEqual(STORED_SETTINGS);
  });

  it('includes a change whose write failed in the next write', async () => {
    const { store, saveSettings, readStoredValues } = await createFixture();
    jest.spyOn(store, 'writeSettings').mockRejectedValueOnce(new Error('I/O error'));
    await expect(saveSettings({ language: 'ko' })).rejects.toThrow('I/O error');

    await saveSettings({ currency: 'KRW' });

    expect(await readStoredValues()).toMatchObject({ language: 'ko', currency: 'KRW' });
  });

  it('replaces unreadable text once the user changes a setting', async () => {
    const { saveSettings, readStoredValues } = await createFixture('{"language":');

    await saveSettings({ language: 'ko' });

    expect(await readStoredValues()).toEqual({ ...THAI_DEFAULTS, language: 'ko' });
  });
});
