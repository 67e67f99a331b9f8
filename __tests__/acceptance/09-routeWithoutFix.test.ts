import { screen } from '@testing-library/react-native';

import {
  createPlanDevice,
  launchOnPlan,
  launchOnPlansTab,
  listStopLabels,
  listStopNames,
  waitForRefresh,
} from '../support/plans/planActions';
import { getMapProps } from '../support/TestMap';
import { advanceTime, pressButton, simulateEvent } from '../support/userActions';

it('draws the route from the first stop before any fix or routing response', async () => {
  const device = await createPlanDevice({ location: 'slow' });
  jest.spyOn(device.routingService, 'getRoute').mockReturnValue(new Promise(() => {}));
  await launchOnPlansTab(device);

  await pressButton(/^Plan A/);

  expect(getMapProps().polyline!.points.map(({ lat }) => lat)).toEqual([19.1, 18.92, 19]);
  expect(listStopLabels()[0]).toBe('Stop 1, Far, Start');
});

it('shows no error when the fix times out', async () => {
  await launchOnPlan(await createPlanDevice({ location: 'slow' }));

  await advanceTime(16_000);

  expect(screen.queryByRole('alert')).toBeNull();
});

it('routes from a late fix and keeps the order', async () => {
  const device = await createPlanDevice({ location: 'slow' });
  await launchOnPlan(device);

  await simulateEvent(() => device.locationService.emitFix());
  await waitForRefresh();

  expect(getMapProps().polyline!.points[0]).toEqual({ lat: 18.88712, lng: 98.95645 });
  expect(listStopNames()).toEqual(['Far', 'Near', 'Middle']);
});
