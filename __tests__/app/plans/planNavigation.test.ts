import { screen } from '@testing-library/react-native';

import { createPlanDevice, launchOnPlan, waitForRefresh } from '../../support/plans/planActions';
import { suspendCall } from '../../support/suspendCall';
import { pressButton, pressControl, simulateEvent } from '../../support/userActions';

async function renderPlan() {
  const device = await createPlanDevice();
  const connection = await device.openSqlConnection();
  await launchOnPlan({ ...device, openSqlConnection: async () => connection });
  return connection;
}

async function moveLastStopUp() {
  await pressButton('Actions for Middle');
  await pressButton('Move up');
  await waitForRefresh();
}

describe('the covered Plans tab', () => {
  it('does not reload after a write', async () => {
    const selectRows = jest.spyOn(await renderPlan(), 'selectRows');

    await moveLastStopUp();

    const queries = selectRows.mock.calls.map(([query]) => query);
    expect(queries).not.toContain('SELECT * FROM plans ORDER BY rowid');
  });

  it('drops its driving times after a write, because a back swipe uncovers it', async () => {
    await renderPlan();
    await pressButton('Back');
    await pressButton(/^Plan A, No date, 3 stops, 1 h/);

    await moveLastStopUp();

    expect(
      screen.getByLabelText('Plan A, No date, 3 stops', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe('a write that ends after the user has gone back', () => {
  it('closes no screen when it adds stops', async () => {
    const connection = await renderPlan();
    await pressButton('Add stops');
    await pressControl('checkbox', /^Unlocated/);
    const resumeWrite = suspendCall(connection, 'executeScript', 0);
    await pressButton('Add 1 stop');
    await pressButton('Close');

    await simulateEvent(resumeWrite);

    expect(screen.getByRole('button', { name: 'Unlocated, No location' })).toBeVisible();
  });

  it('closes no screen when it deletes the plan', async () => {
    const connection = await renderPlan();
    await pressButton(/^Stop 2, Near/);
    await pressButton(/^Plan A/);
    await pressButton('More actions');
    await pressButton('Delete plan');
    const resumeWrite = suspendCall(connection, 'executeScript', 0);
    await pressButton('Delete');
    await pressButton('Back');

    await simulateEvent(resumeWrite);

    expect(screen.getByRole('heading', { name: 'Near' })).toBeVisible();
  });
});
