import { screen } from '@testing-library/react-native';

import { createLongPlanSeed, createPlanSeed } from '../../support/plans/planFixtures';
import { renderApp } from '../../support/renderApp';
import { performAccessibilityAction, pressButton, pressControl } from '../../support/userActions';

async function openNearPlot(seed = createPlanSeed()) {
  await renderApp({ seed });
  await pressButton(/^Near/);
}

describe('Add to plan', () => {
  it('appends the plot to the chosen plan', async () => {
    await openNearPlot(createPlanSeed({ plotIds: ['far'] }));

    await pressButton('Add to plan');
    await pressControl('checkbox', /^Plan A/);

    expect(screen.getByRole('button', { name: 'Plan A, No date · Stop 2' })).toBeVisible();
  });

  it('checks the plans that contain the plot', async () => {
    await openNearPlot();

    await pressButton('Add to plan');

    expect(screen.getByRole('checkbox', { name: /^Plan A/ })).toBeChecked();
  });

  it('creates a plan that contains the plot', async () => {
    await openNearPlot();

    await pressButton('Add to plan');
    await pressButton('New plan');
    await pressButton('Create');

    expect(screen.getByRole('button', { name: 'Viewing trip 1, No date · Stop 1' })).toBeVisible();
  });

  it('names the limit for a full plan', async () => {
    await openNearPlot(createLongPlanSeed(25));

    await pressButton('Add to plan');
    await pressControl('checkbox', /^Plan A/);

    expect(screen.getByText('A plan can have up to 25 stops.')).toBeOnTheScreen();
  });
});

describe('removing the plot from a plan', () => {
  it('works by unchecking the plan', async () => {
    await openNearPlot();

    await pressButton('Add to plan');
    await pressControl('checkbox', /^Plan A/);
    await pressButton('Remove');

    expect(screen.getByText('Not in any plan yet.')).toBeVisible();
  });

  it('works from the menu of the plan row', async () => {
    await openNearPlot();

    await pressButton('Actions for Plan A');
    await pressButton('Remove from plan');
    await pressButton('Remove');

    expect(screen.getByText('Not in any plan yet.')).toBeVisible();
  });

  it('works with a screen-reader action', async () => {
    await openNearPlot();

    await performAccessibilityAction('button', /^Plan A/, 'Remove from plan');
    await pressButton('Remove');

    expect(screen.getByText('Not in any plan yet.')).toBeVisible();
  });
});
