import { screen } from '@testing-library/react-native';

import { advanceClock } from '../../support/createFixSource';
import { renderApp, restartApp } from '../../support/renderApp';
import { advanceTime, pressButton, pressControl, simulateEvent } from '../../support/userActions';

const NEARBY_PLOT = { name: 'Orchard', lat: 18.8875, lng: 98.95645 };

async function changeLocationInBackground(device, location, backgroundDurationMs = 0) {
  await simulateEvent(() => device.isForeground.setValue(false));
  device.setConditions({ location });
  advanceClock(backgroundDurationMs);
  await simulateEvent(() => device.isForeground.setValue(true));
}

it('saves without waiting for a fix, and offers the pin picker', async () => {
  await renderApp({ location: 'slow' });
  await pressButton('Quick capture');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Untitled plot' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Place pin' })).toBeVisible();
});

it('shows a fix that arrives shortly after Save on the open plot', async () => {
  const device = await renderApp({ location: 'slow' });
  await pressButton('Quick capture');
  await pressButton('Save');

  await simulateEvent(() => device.locationService.emitFix({ lat: 19, lng: 99, accuracyM: 12 }));

  expect(screen.getByText('19.00000, 99.00000 · ±12 m')).toBeVisible();
});

it('stores no fix that arrives more than 15 s after Save', async () => {
  const device = await renderApp({ location: 'slow' });
  await pressButton('Quick capture');
  await pressButton('Save');

  await advanceTime(30_000);

  expect(device.listRows('plots')).toMatchObject([{ lat: null }]);
});

it('takes a slow fix while the screen stays open', async () => {
  await renderApp({ location: 'slow' });
  await pressButton('Quick capture');

  await advanceTime(21_000);

  expect(screen.getByText('Location found')).toBeVisible();
});

it('takes no fix for a restored capture', async () => {
  const device = await renderApp({ location: 'slow' });
  await pressButton('Quick capture');
  device.setConditions({ location: 'normal' });

  await restartApp(device);
  await pressButton('Save');
  await advanceTime(5000);

  expect(device.listRows('plots')).toMatchObject([{ lat: null }]);
});

it('links to the system settings when location access is denied', async () => {
  const device = await renderApp({ location: 'denied' });
  const openSettings = jest.spyOn(device.systemActions, 'openSettings');
  await pressButton('Quick capture');

  await pressButton('Open settings');

  expect(screen.getByText('Location access is off.')).toBeVisible();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('finds the location after access is granted in the system settings', async () => {
  const device = await renderApp({ location: 'denied' });
  await pressButton('Quick capture');

  await changeLocationInBackground(device, 'normal');

  expect(screen.getByText('Location found')).toBeVisible();
});

it('takes no fix when access is granted after an hour in the background', async () => {
  const device = await renderApp({ location: 'denied' });
  await pressButton('Quick capture');

  await changeLocationInBackground(device, 'normal', 60 * 60_000);
  await pressButton('Save');

  expect(device.listRows('plots')).toMatchObject([{ lat: null }]);
});

it('keeps a precise fix when access becomes approximate', async () => {
  const device = await renderApp();
  await pressButton('Quick capture');

  await changeLocationInBackground(device, 'approximate');

  expect(screen.getByText('18.88712, 98.95645 · ±6 m')).toBeVisible();
});

it('refines an approximate fix with one that arrives shortly after Save', async () => {
  const device = await renderApp({ location: 'slow' });
  await pressButton('Quick capture');
  await simulateEvent(() => device.locationService.emitFix({ accuracyM: 900 }));
  await pressButton('Save');

  await simulateEvent(() => device.locationService.emitFix({ accuracyM: 12 }));

  expect(device.listRows('plots')).toMatchObject([{ accuracyM: 12 }]);
});

it('does not move a plot that was saved with a precise fix', async () => {
  const device = await renderApp();
  await pressButton('Quick capture');
  await pressButton('Save');

  await simulateEvent(() => device.locationService.emitFix({ lat: 19, accuracyM: 3 }));

  expect(device.listRows('plots')).toMatchObject([{ lat: 18.88712 }]);
});

it('marks an approximate fix as rough', async () => {
  await renderApp({ location: 'approximate' });

  await pressButton('Quick capture');

  expect(screen.getByText('Rough location')).toBeVisible();
});

it('adds the visit to a nearby plot when the user accepts the offer', async () => {
  const device = await renderApp({ plots: [NEARBY_PLOT] });
  await pressButton('Quick capture');

  await pressControl('checkbox', /^Add this visit to “Orchard”/);
  await pressButton('Save');

  expect(device.listRows('plots')).toHaveLength(1);
  expect(device.listRows('visits')).toMatchObject([{ plotId: 'plot-1' }]);
});

it('creates a new plot when the user ignores the offer', async () => {
  const device = await renderApp({ plots: [NEARBY_PLOT] });
  await pressButton('Quick capture');

  await pressButton('Save');

  expect(device.listRows('plots')).toHaveLength(2);
});
