import type { ServiceDependencies } from '@/core/dependencies/serviceDependencies';
import { clipboard } from '@/device/clipboard';
import { imageEncoder } from '@/device/imageEncoder';

import { type Conditions, observeCondition } from '../conditions';
import { createBrowserFiles } from './createBrowserFiles';
import { writeWholeFile } from '../fakes/writeWholeFile';

type BrowserDependencies = Pick<
  ServiceDependencies,
  'fileStore' | 'filePicker' | 'imageEncoder' | 'clipboard' | 'fontScale' | 'systemActions'
>;

function showAlert(message: string): Promise<void> {
  return Promise.resolve(window.alert(message));
}

/** Replaces the adapters whose libraries do not work in a browser. */
export async function createBrowserDependencies(
  conditions: Conditions,
): Promise<BrowserDependencies> {
  const { fileStore, filePicker, shareZipFile } = await createBrowserFiles();

  return {
    fileStore,
    filePicker,
    imageEncoder: {
      // In a browser the encoder returns a blob URL, which the memory store cannot open.
      async encodeJpeg(sourceUri, options) {
        const jpeg = await imageEncoder.encodeJpeg(sourceUri, options);
        const response = await fetch(jpeg.uri);
        const writer = await fileStore.openWriter(`encoded/${crypto.randomUUID()}.jpg`);
        return {
          ...jpeg,
          uri: await writeWholeFile(writer, new Uint8Array(await response.arrayBuffer())),
        };
      },
    },
    // A browser rejects a denied read, where a phone returns an empty string.
    clipboard: { readText: () => clipboard.readText().catch(() => '') },
    fontScale: observeCondition(conditions, ({ fontScale }) => fontScale),
    systemActions: {
      openUrl: (url) => showAlert(`On a phone this opens ${url}`),
      openSettings: () => showAlert('On a phone this opens the system settings.'),
      shareText: (text) => showAlert(`On a phone this shares:\n\n${text}`),
      shareZipFile,
      triggerHaptic: () => {},
      acquireWakeLock: () => () => {},
      hideSplashScreen: () => {},
    },
  };
}
