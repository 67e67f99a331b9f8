import { fireEvent, screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import type { TestDeviceOptions } from '../../support/createTestDevice';
import {
  createPlanDevice,
  launchOnPlan,
  listStopLabels,
  listStopNames,
  waitForRefresh,
} from '../../support/plans/planActions';
import {
  createLongPlanSeed,
  createPlanSeed,
  FAR_PLOT,
  MIDDLE_PLOT,
  NEAR_PLOT,
} from '../../support/plans/planFixtures';
import { getMapProps } from '../../support/TestMap';
import {
  advanceTime,
  performAccessibilityAction,
  pressButton,
  pressControl,
  simulateEvent,
} from '../../support/userActions';

async function renderPlan(options?: TestDeviceOptions) {
  const device = await createPlanDevice(options);
  await launchOnPlan(device);
  return device;
}

function dropStop(from: number, to: number) {
  fireEvent(screen.UNSAFE_getByType(DraggableFlatList), 'dragEnd', { from, to });
}

describe('reordering', () => {
  it('renumbers the list and the map, without the old times, in the render of the drop', async () => {
    await renderPlan();

    dropStop(0, 2);

    expect(listStopLabels()).toEqual([
      'Stop 1, Near, 3.7 km, estimate',
      'Stop 2, Middle, 8.9 km, estimate',
      'Stop 3, Far, 11 km, estimate',
    ]);
    expect(getMapProps().markers[2]).toMatchObject({ id: 'far', text: '3' });
    await advanceTime();
  });

  it('routes consecutive drops with one request, in the dropped order', async () => {
    const device = await renderPlan();
    const getRoute = jest.spyOn(device.routingService, 'getRoute');

    dropStop(0, 1);
    dropStop(2, 0);
    await waitForRefresh();

    expect(getRoute).toHaveBeenCalledTimes(1);
    expect(listStopNames()).toEqual(['Middle', 'Near', 'Far']);
  });

  it('gives haptic feedback', async () => {
    const device = await renderPlan();
    const triggerHaptic = jest.spyOn(device.systemActions, 'triggerHaptic');

    await simulateEvent(() => dropStop(0, 1));

    expect(triggerHaptic).toHaveBeenCalledWith('selection');
  });

  it('restores the stored order when the save fails', async () => {
    await renderPlan({ storage: 'full' });

    await simulateEvent(() => dropStop(0, 1));

    expect(listStopNames()).toEqual(['Far', 'Near', 'Middle']);
    expect(screen.getByText(/^Storage full/)).toBeOnTheScreen();
  });

  it('moves a stop from its menu', async () => {
    await renderPlan();

    await pressButton('Actions for Middle');
    await pressButton('Move up');

    expect(listStopNames()).toEqual(['Far', 'Middle', 'Near']);
  });

  it('moves a stop with a screen-reader action', async () => {
    await renderPlan();

    await performAccessibilityAction('button', /^Stop 1,/, 'Move down');

    expect(listStopNames()).toEqual(['Near', 'Far', 'Middle']);
  });
});

describe('a stop', () => {
  it('is removed from its menu', async () => {
    await renderPlan();

    await pressButton('Actions for Near');
    await pressButton('Remove from plan');
    await pressButton('Remove');

    expect(listStopNames()).toEqual(['Far', 'Middle']);
  });

  it('opens its plot', async () => {
    await renderPlan();

    await pressButton(/^Stop 2, Near/);

    expect(screen.getByRole('heading', { name: 'Near' })).toBeVisible();
  });

  it('opens its directions in the maps app', async () => {
    const device = await renderPlan();
    const openUrl = jest.spyOn(device.systemActions, 'openUrl');

    await pressButton('Directions to Near');

    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('=18.920000,98.950000&'));
  });

  it("reads as visited with a visit on the plan's date", async () => {
    const plot = { ...NEAR_PLOT, visits: [{ visitedAt: '2027-01-06T09:00:00+07:00' }] };
    const seed = createPlanSeed({ plannedFor: '2027-01-06', plotIds: ['near'] }, [plot]);

    await renderPlan({ seed });

    expect(listStopLabels()[0]).toMatch(/, Visited$/);
  });

  it('has no number and no marker without a location', async () => {
    await renderPlan({ seed: createPlanSeed({ plotIds: ['unlocated', 'near'] }) });

    expect(screen.getByRole('button', { name: 'Unlocated, No location' })).toBeVisible();
    expect(getMapProps().markers).toMatchObject([{ id: 'near', text: '1' }]);
  });
});

describe('Add stops', () => {
  it.each([1, 2])(
    'appends the plots in the order of selection at font scale %d',
    async (fontScale) => {
      await renderPlan({ fontScale, seed: createPlanSeed({ plotIds: ['middle'] }) });

      await pressButton('Add stops');
      await pressControl('checkbox', /^Near/);
      await pressControl('checkbox', /^Far/);
      await pressButton('Add 2 stops');

      expect(listStopNames()).toEqual(['Middle', 'Near', 'Far']);
    },
  );

  it('offers neither a stop of the plan nor an archived plot', async () => {
    const plots = [NEAR_PLOT, MIDDLE_PLOT, { ...FAR_PLOT, status: 'archived' as const }];
    await renderPlan({ seed: createPlanSeed({ plotIds: ['middle'] }, plots) });

    await pressButton('Add stops');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Near/);
  });

  it('names the limit instead of selecting a 26th stop', async () => {
    await renderPlan({ seed: createLongPlanSeed(24) });

    await pressButton('Add stops');
    await pressControl('checkbox', /^Near/);
    await pressControl('checkbox', /^Middle/);

    expect(screen.getByText('A plan can have up to 25 stops.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^Middle/ })).not.toBeChecked();
  });
});
