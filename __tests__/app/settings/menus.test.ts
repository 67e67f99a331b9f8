import { screen } from '@testing-library/react-native';

import { restartApp } from '../../support/renderApp';
import { renderPlotDetail } from '../../support/renderPlotDetail';
import { renderSettings } from '../../support/renderSettings';
import { enterText, pressButton, pressControl, selectOption } from '../../support/userActions';

const ORCHARD = { name: 'Orchard', areaSqM: 8094, price: 2850000, currency: 'THB' };

async function selectRegion(name) {
  await pressButton(/^Region,/);
  await enterText('Search by name or code', name);
  await pressControl('radio', new RegExp(`^${name},`));
}

function listMenuLabels() {
  return screen
    .getAllByRole('button', { name: /^(Language|Region|Currency|Area units|Calendar),/ })
    .map(({ props }) => props.accessibilityLabel);
}

it('shows the defaults of the phone’s region', async () => {
  await renderSettings({ locale: 'en-TH' });

  expect(listMenuLabels()).toEqual([
    'Language, English',
    'Region, Thailand',
    'Currency, THB ฿',
    'Area units, Rai, ngan, wah',
    'Calendar, Buddhist',
  ]);
});

it('sets the currency, units and calendar with the region', async () => {
  await renderSettings();

  await selectRegion('United States');

  expect(listMenuLabels()).toEqual([
    'Language, English',
    'Region, United States',
    'Currency, USD $',
    'Area units, Acres',
    'Calendar, Gregorian',
  ]);
});

it('keeps each override after a restart', async () => {
  const device = await renderSettings();
  await selectOption('Area units', 'Tsubo (Japan)');
  await selectOption('Calendar', 'Gregorian');
  await pressButton(/^Currency,/);
  await enterText('Search by name or code', 'eur');
  await pressControl('radio', 'Euro, EUR €');

  await restartApp(device);
  await pressControl('tab', 'Settings');

  expect(listMenuLabels()).toEqual([
    'Language, English',
    'Region, Thailand',
    'Currency, EUR €',
    'Area units, Tsubo (Japan)',
    'Calendar, Gregorian',
  ]);
});

it('keeps an override when the current region is picked again', async () => {
  await renderSettings();
  await selectOption('Calendar', 'Gregorian');

  await selectRegion('Thailand');

  expect(listMenuLabels()).toContain('Calendar, Gregorian');
});

it('keeps the calendar when the language changes', async () => {
  const device = await renderSettings({ locale: 'en-US' });

  await selectOption('Language', 'ไทย');

  expect(JSON.parse(await device.settingsStore.readSettings())).toMatchObject({
    language: 'th',
    calendar: 'gregorian',
  });
});

it('shows a plot in the new units and in its own currency', async () => {
  await renderSettings({ plots: [ORCHARD] });

  await selectRegion('United States');
  await pressControl('tab', 'Plots');

  expect(screen.getByText('2 acres')).toBeVisible();
  expect(screen.getByText('฿2,850,000')).toBeVisible();
});

it('leaves the stored plot unchanged when the region changes', async () => {
  const device = await renderSettings({ plots: [ORCHARD] });

  await selectRegion('United States');

  expect(device.listRows('plots')).toMatchObject([ORCHARD]);
});

it('lists the current region first and checks it', async () => {
  await renderSettings();

  await pressButton(/^Region,/);

  const [firstOption, secondOption] = screen.getAllByRole('radio');
  expect(firstOption).toHaveAccessibleName('Thailand, TH');
  expect(firstOption).toBeChecked();
  expect(secondOption).toHaveAccessibleName('Afghanistan, AF');
});

it('says so when a search has no match', async () => {
  await renderSettings();
  await pressButton(/^Region,/);

  await enterText('Search by name or code', 'Atlantis');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

describe('after a failed write', () => {
  async function failCalendarChange() {
    const device = await renderSettings();
    jest.spyOn(device.settingsStore, 'writeSettings').mockRejectedValueOnce(new Error('I/O error'));
    await selectOption('Calendar', 'Gregorian');
    return device;
  }

  it('applies the setting and says that it was not saved', async () => {
    await failCalendarChange();

    expect(listMenuLabels()).toContain('Calendar, Gregorian');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save your settings/);
  });

  it('stores the setting on Retry', async () => {
    const device = await failCalendarChange();

    await pressButton('Retry');

    expect(await device.settingsStore.readSettings()).toContain('"calendar":"gregorian"');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the currency field of a plot', () => {
  async function openCurrencyList(plot) {
    const device = await renderPlotDetail(plot);
    await pressButton('Edit');
    await pressButton(/^Currency,/);
    return device;
  }

  it('saves the chosen currency with the plot', async () => {
    const device = await openCurrencyList(ORCHARD);

    await enterText('Search by name or code', 'yen');
    await pressControl('radio', 'Japanese Yen, JPY ¥');
    await pressButton('Save');

    expect(device.listRows('plots')).toMatchObject([{ price: 2850000, currency: 'JPY' }]);
  });

  it('lists the plot’s currency after it has been withdrawn', async () => {
    await openCurrencyList({ ...ORCHARD, currency: 'HRK' });

    expect(screen.getByRole('radio', { name: /^HRK/ })).toBeChecked();
  });
});
