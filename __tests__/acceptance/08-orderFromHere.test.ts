import {
  createPlanDevice,
  launchOnPlan,
  listStopLabels,
  waitForRefresh,
} from '../support/plans/planActions';
import { getMapProps } from '../support/TestMap';
import { pressButton } from '../support/userActions';

beforeEach(async () => {
  await launchOnPlan(await createPlanDevice());
  await pressButton('Order from here');
  await waitForRefresh();
});

it('renumbers the stops and shows minutes and kilometres for each leg', () => {
  expect(listStopLabels()).toEqual([
    expect.stringMatching(/^Stop 1, Near, \d+ min, [\d.]+ km$/),
    expect.stringMatching(/^Stop 2, Middle, \d+ min, [\d.]+ km$/),
    expect.stringMatching(/^Stop 3, Far, \d+ min, [\d.]+ km$/),
  ]);
});

it('numbers the markers like the list', () => {
  expect(getMapProps().markers).toMatchObject([
    { id: 'near', text: '1' },
    { id: 'middle', text: '2' },
    { id: 'far', text: '3' },
  ]);
});

it('draws a solid route from the position through the stops in that order', () => {
  const { points, isDashed } = getMapProps().polyline!;
  const waypointLatitudes = points
    .map(({ lat }) => lat)
    .filter((lat) => [19.1, 19, 18.92, 18.88712].includes(lat));

  expect([...new Set(waypointLatitudes)]).toEqual([18.88712, 18.92, 19, 19.1]);
  expect(isDashed).toBe(false);
});
