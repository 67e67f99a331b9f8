import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker } from '@/core/dependencies/system';
import { StorageFullError } from '@/core/storage/StorageFullError';

import { getTemporaryDirectory } from './getTemporaryDirectory';

async function copyDocument(
  { uri, size = 0 }: DocumentPickerAsset,
  targetFile: File,
): Promise<void> {
  const freeSpaceBytes = Paths.availableDiskSpace;
  if (size > freeSpaceBytes) {
    throw new StorageFullError(`freeSpaceBytes must be >= ${size}, got ${freeSpaceBytes}`);
  }
  await new File(uri).copy(targetFile);
}

/** Returns a temporary copy of the picked file, which replaces the previous pick's copy. */
export const filePicker: FilePicker = {
  async pickFile() {
    // The picker's own cache copy runs on the UI thread, which a large backup would block.
    // There is no MIME filter, because chat apps and cloud drives label ZIP files inconsistently.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const document = assets?.[0];
    if (!document) return null;

    const targetFile = new File(getTemporaryDirectory(), 'picked-file');
    targetFile.parentDirectory.create({ idempotent: true });
    if (targetFile.exists) targetFile.delete();

    if (Platform.OS === 'ios') {
      // iOS has already copied the document into the app's container.
      await new File(document.uri).move(targetFile);
    } else {
      // Android returns the user's original, whose provider may not support random access.
      await copyDocument(document, targetFile);
    }
    return targetFile.uri;
  },
};
