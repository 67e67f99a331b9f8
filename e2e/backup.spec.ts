import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { readDocument } from '@/__tests__/support/backup/editArchive';

import { pickArchive, startBackup } from './support/backupActions';
import { type AppDriver, createAppDriver } from './support/createAppDriver';

/** Returns the path of the downloaded archive. */
async function downloadBackup(app: AppDriver) {
  await startBackup(app);
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Save or send'),
  ]);
  return download.path();
}

test('unzip -t accepts the backup of the sample diary', async ({ page }) => {
  const app = createAppDriver(page);
  await app.launchApp('seed=sample');

  const output = execFileSync('unzip', ['-t', await downloadBackup(app)], { encoding: 'utf8' });

  expect(output).toContain('No errors detected');
});

test('a downloaded backup restores every record into an empty diary', async ({ page }) => {
  const app = createAppDriver(page);
  await app.launchApp('seed=sample');
  const archive = readFileSync(await downloadBackup(app));
  await app.launchApp('seed=empty');

  await pickArchive(app, archive);
  await app.pressButton('Restore');
  await app.pressButton('Done');

  const restoredArchive = readFileSync(await downloadBackup(app));
  expect(readDocument(restoredArchive).records).toEqual(readDocument(archive).records);
});
