import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../support/createTestDevice';
import { createPlanDevice, launchOnPlan, launchOnPlansTab } from '../../support/plans/planActions';
import { createPlanSeed } from '../../support/plans/planFixtures';
import { enterText, pressButton, pressControl } from '../../support/userActions';

describe('New plan', () => {
  it('creates and opens a plan from the empty state without typing', async () => {
    await launchOnPlansTab(await createTestDevice());

    await pressButton('New plan');
    await pressButton('Create');

    expect(screen.getByRole('heading', { name: 'Viewing trip 1' })).toBeVisible();
    expect(screen.getByText('No stops yet')).toBeVisible();
  });

  it('uses an unused default name when the field is blank', async () => {
    await launchOnPlansTab(
      await createTestDevice({ seed: createPlanSeed({ name: 'Viewing trip 1' }) }),
    );

    await pressButton('New plan');
    await enterText('Name', ' \n');
    await pressButton('Create');

    expect(screen.getByRole('heading', { name: 'Viewing trip 2' })).toBeVisible();
  });

  it('keeps the typed name when storage is full', async () => {
    await launchOnPlansTab(await createTestDevice({ storage: 'full' }));

    await pressButton('New plan');
    await enterText('Name', 'Lamphun');
    await pressButton('Create');

    expect(screen.getByText(/^Storage full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lamphun');
  });
});

it('lists the date, the stop count and the driving time of a routed plan', async () => {
  await launchOnPlan(
    await createTestDevice({ seed: createPlanSeed({ plannedFor: '2027-01-16' }) }),
  );

  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: /^Plan A, 16 Jan 2570, 3 stops, 1 h \d+ min$/ }),
  ).toBeVisible();
});

it('renames a plan', async () => {
  await launchOnPlan(await createPlanDevice());

  await pressButton('Name, Plan A');
  await enterText('Name', ' North\nloop ');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'North loop' })).toBeVisible();
});

it('sets the date', async () => {
  await launchOnPlan(await createPlanDevice());

  await pressButton('Date, No date');
  await pressButton('Today');

  expect(screen.getByRole('button', { name: 'Date, 6 Jan 2570' })).toBeVisible();
});

it('clears the date', async () => {
  await launchOnPlan(
    await createTestDevice({ seed: createPlanSeed({ plannedFor: '2027-01-16' }) }),
  );

  await pressButton('Date, 16 Jan 2570');
  await pressButton('No date');

  expect(screen.getByRole('button', { name: 'Date, No date' })).toBeVisible();
});

it('deletes a plan after a confirmation', async () => {
  await launchOnPlan(await createPlanDevice());

  await pressButton('More actions');
  await pressButton('Delete plan');
  await pressButton('Delete');

  expect(screen.getByText('Plan a viewing trip')).toBeVisible();
});

it('says that driving times send coordinates to the routing server', async () => {
  await launchOnPlan(await createPlanDevice());

  expect(screen.getByText(/coordinates to the routing server/)).toBeVisible();
});

it('links to the page for fixing the map', async () => {
  const device = await createPlanDevice();
  const openUrl = jest.spyOn(device.systemActions, 'openUrl');
  await launchOnPlan(device);

  await pressControl('link', 'Fix the map');

  expect(openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/fixthemap');
});
