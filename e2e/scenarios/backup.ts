import { readBackupFixture, setDeclaredSize } from '@/__tests__/support/backup/editArchive';

import type { Scenario } from './scenario';
import { pickArchive, startBackup } from '../support/backupActions';
import type { AppDriver } from '../support/createAppDriver';

/** Drops the zero-delay timer that the backup yields to, once it has reached 10%. */
async function startSuspendedBackup(app: AppDriver) {
  await app.page.evaluate(() => {
    let isSuspended = false;
    window.setTimeout = new Proxy(window.setTimeout, {
      apply(setTimer, _receiver, [handler, delayMs]) {
        const percent = document.querySelector('[role=dialog] [aria-valuenow]')?.ariaValueNow;
        isSuspended ||= Number(percent) >= 10;
        return isSuspended && delayMs === 0 ? 0 : setTimer(handler, delayMs);
      },
    });
  });
  await startBackup(app);
  await app.findText(/^\d\d\s?%$/).waitFor();
}

async function restoreFixture(app: AppDriver) {
  await pickArchive(app, readBackupFixture());
  await app.pressButton(app.t('backup.confirmRestore'));
  await app.findText(app.t('backup.restoredTitle')).waitFor();
}

async function previewFixture(app: AppDriver) {
  await pickArchive(app, readBackupFixture());
  await app.findText(app.t('backup.previewTitle')).waitFor();
}

async function pickRefusedArchive(app: AppDriver, archive: Uint8Array) {
  await pickArchive(app, archive);
  await app.findText(app.t('backup.restoreFailedTitle')).waitFor();
}

export const BACKUP_SCENARIOS: Scenario[] = [
  { name: 'backup-progress', parameters: 'seed=heavy', reachState: startSuspendedBackup },
  {
    name: 'backup-stop-dialog',
    parameters: 'seed=heavy',
    async reachState(app) {
      await startSuspendedBackup(app);
      await app.findControl('button', app.t('actions.dismiss')).click({ position: { x: 4, y: 4 } });
      await app.findText(app.t('backup.stopTitle')).waitFor();
    },
  },
  {
    name: 'backup-ready',
    parameters: 'seed=sample',
    async reachState(app) {
      await startBackup(app);
      await app.findText(app.t('backup.readyTitle')).waitFor();
    },
  },
  {
    name: 'backup-storage-full',
    parameters: 'storage=full',
    async reachState(app) {
      await startBackup(app);
      await app.findText(app.t('backup.saveFailedTitle')).waitFor();
    },
  },
  { name: 'restore-preview', reachState: previewFixture },
  { name: 'restore-preview-merge', parameters: 'seed=sample', reachState: previewFixture },
  { name: 'restore-result', parameters: 'seed=sample', reachState: restoreFixture },
  {
    name: 'restore-nothing-new',
    parameters: 'seed=sample',
    async reachState(app) {
      await restoreFixture(app);
      await app.pressButton(app.t('actions.done'));
      await pickArchive(app, readBackupFixture());
      await app.findText(app.t('backup.nothingNewTitle')).waitFor();
    },
  },
  {
    name: 'restore-truncated',
    reachState: (app) => pickRefusedArchive(app, readBackupFixture().slice(0, -100)),
  },
  {
    name: 'restore-too-large',
    reachState: (app) =>
      pickRefusedArchive(app, setDeclaredSize(readBackupFixture(), 'diary.json', 1e9)),
  },
];
