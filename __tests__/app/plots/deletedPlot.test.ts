import { screen } from '@testing-library/react-native';

import { createPlanDevice, launchOnPlan, listStopNames } from '../../support/plans/planActions';
import { renderApp } from '../../support/renderApp';
import { getMapProps, pressMarker } from '../../support/TestMap';
import { enterText, openAndDeletePlot, pressButton, pressControl } from '../../support/userActions';

const PLOTS = [
  { name: 'Orchard', lat: 19, lng: 98 },
  { name: 'Hillside', lat: 19, lng: 99 },
];

it('removes the stop from the open plan', async () => {
  await launchOnPlan(await createPlanDevice());

  await openAndDeletePlot(/^Stop 2, Near/);

  expect(listStopNames()).toEqual(['Far', 'Middle']);
});

it('removes the card of the selected pin from the map', async () => {
  await renderApp({ plots: PLOTS });
  await pressControl('radio', 'Map');
  await pressMarker('Orchard');

  await openAndDeletePlot(/^Orchard/);

  expect(screen.queryByText('Orchard')).toBeNull();
  expect(getMapProps().markers).toMatchObject([{ accessibilityLabel: 'Hillside' }]);
});

it('removes the duplicate warning from Paste link', async () => {
  await renderApp({ plots: PLOTS });
  await pressButton('Paste link');
  await enterText('Link or message', '19.0001, 98.0001');

  await openAndDeletePlot(/^Orchard/);

  expect(screen.queryByText('Orchard')).toBeNull();
  expect(screen.getByDisplayValue('19.0001, 98.0001')).toBeVisible();
});
