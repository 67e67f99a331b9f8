import { screen } from '@testing-library/react-native';

import { createPlanSeed, FAR_PLOT, NEAR_PLOT } from '../support/plans/planFixtures';
import { renderApp } from '../support/renderApp';
import { openAndDeletePlot, pressControl } from '../support/userActions';

function renderDiary() {
  return renderApp({
    seed: createPlanSeed({ plotIds: ['near', 'far'] }, [
      {
        ...NEAR_PLOT,
        photos: ['paddy1'],
        deedScans: ['deedPage1', 'deedPage2'],
        visits: [{ photos: ['paddy2'] }],
      },
      { ...FAR_PLOT, visits: [{ photos: ['meadow1'] }] },
    ]),
  });
}

it('deletes the plot with its visits, plan stops and files, and nothing else', async () => {
  const device = await renderDiary();

  await openAndDeletePlot(/^Near/);

  expect(device.listRows('plots')).toMatchObject([{ id: 'far' }]);
  expect(device.listRows('visits')).toMatchObject([{ plotId: 'far' }]);
  expect(device.listRows('planStops')).toMatchObject([{ plotId: 'far' }]);
  expect(device.listFilePaths()).toEqual(['photos/far-visit-1-photo-1.jpg']);
});

it('lowers the storage usage in Settings', async () => {
  await renderDiary();
  await pressControl('tab', 'Settings');
  expect(screen.getByText('Photos 300 KB')).toBeVisible();
  expect(screen.getByText('Deeds 200 KB')).toBeVisible();

  await pressControl('tab', 'Plots');
  await openAndDeletePlot(/^Near/);
  await pressControl('tab', 'Settings');

  expect(screen.getByText('Photos 100 KB')).toBeVisible();
  expect(screen.getByText('Deeds 0 KB')).toBeVisible();
});
