import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../support/createTestDevice';
import { launchApp } from '../../support/renderApp';
import { advanceTime, pressButton } from '../../support/userActions';

const SAVE_DURATION_MS = 2000;

/** Launches the app on a database that takes `SAVE_DURATION_MS` to write a plot or a visit. */
async function launchWithSlowSave() {
  const device = await createTestDevice({ plots: [{ name: 'Orchard' }] });
  const connection = await device.openSqlConnection();
  device.openSqlConnection = async () => ({
    ...connection,
    async executeStatement(statement, parameters) {
      if (/^(UPDATE plots|INSERT INTO visits)/.test(statement)) {
        await new Promise((resolve) => setTimeout(resolve, SAVE_DURATION_MS));
      }
      return connection.executeStatement(statement, parameters);
    },
  });
  await launchApp(device);
  return device;
}

async function saveAndClose(buttonNames: (string | RegExp)[]) {
  for (const name of [...buttonNames, 'Save', 'Close']) await pressButton(name);
}

it.each([
  ['a capture', ['Quick capture']],
  ['a plot edit', [/^Orchard/, 'Edit']],
  ['a visit', [/^Orchard/, 'Add visit']],
])('shows the plot above the list when %s is closed during Save', async (_name, buttonNames) => {
  await launchWithSlowSave();
  await saveAndClose(buttonNames);
  await advanceTime(SAVE_DURATION_MS);

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Quick capture' })).toBeVisible();
});

it('reports the failure of a Save during which the form was closed', async () => {
  const device = await launchWithSlowSave();
  await saveAndClose(['Quick capture']);

  device.setConditions({ storage: 'full' });
  await advanceTime(SAVE_DURATION_MS);

  expect(screen.getByText('Storage full, the photo was not saved')).toBeVisible();
});
