import type { Scenario } from './scenario';
import type { AppDriver } from '../support/createAppDriver';

export async function openPlotsMap({ phone, findControl, t }: AppDriver) {
  await phone.getByLabel(t('plotList.mapView'), { exact: true }).click();
  await findControl('button', t('map.zoomIn')).waitFor();
}

/** Opens the picker from Quick capture. The button is `placePin` without a fix. */
export async function openPinPicker(
  { pressButton, findText, t }: AppDriver,
  button: 'placePin' | 'movePin',
) {
  await pressButton(t('plotList.quickCapture'));
  await findText(t('photos.count', { count: 1 })).waitFor();
  await pressButton(t(`location.${button}`));
}

export const MAP_SCENARIOS: Scenario[] = [
  { name: 'map', parameters: 'seed=sample', reachState: openPlotsMap },
  { name: 'map-large-diary', parameters: 'seed=large', reachState: openPlotsMap },
  {
    name: 'map-selected-plot',
    parameters: 'seed=sample',
    async reachState(app) {
      await openPlotsMap(app);
      await app.findControl('searchbox', app.t('plotList.search')).fill('Doi Saket hillside');
      await app.pressButton(/^Doi Saket hillside/);
    },
  },
  {
    name: 'map-unlocated-plots',
    parameters: 'seed=sample',
    async reachState(app) {
      await openPlotsMap(app);
      await app.pressButton(app.t('map.showUnlocated'));
    },
  },
  {
    name: 'map-no-match',
    parameters: 'seed=sample',
    async reachState(app) {
      await openPlotsMap(app);
      await app.findControl('searchbox', app.t('plotList.search')).fill('beach');
      await app.findText(app.t('map.noMatch')).waitFor();
    },
  },
  {
    name: 'map-satellite-location-denied',
    parameters: 'seed=sample&location=denied',
    async reachState(app) {
      await openPlotsMap(app);
      await app.findControl('switch', app.t('map.satellite')).click();
      await app.pressButton(app.t('map.locate'));
    },
  },
  { name: 'pin-picker', reachState: (app) => openPinPicker(app, 'movePin') },
  {
    name: 'pin-picker-location-denied',
    parameters: 'location=denied',
    async reachState(app) {
      await openPinPicker(app, 'placePin');
      await app.pressButton(app.t('pinPicker.usePosition'));
    },
  },
  {
    name: 'pin-picker-unparseable',
    async reachState(app) {
      await openPinPicker(app, 'movePin');
      await app.enterText(app.t('pinPicker.coordinates'), 'Mae Rim');
      await app.pressButton(app.t('actions.done'));
    },
  },
];
