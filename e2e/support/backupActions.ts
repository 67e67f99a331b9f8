import type { AppDriver } from './createAppDriver';

function openSettings({ findControl, t }: AppDriver) {
  return findControl('tab', t('tabs.settings')).click();
}

export async function startBackup(app: AppDriver) {
  await openSettings(app);
  await app.pressButton(new RegExp(`^${app.t('backup.save')}`));
}

export async function pickArchive(app: AppDriver, archive: Uint8Array) {
  await openSettings(app);
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(app.t('backup.restore')),
  ]);
  await fileChooser.setFiles({
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(archive),
  });
}
