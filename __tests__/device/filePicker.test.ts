import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { StorageFullError } from '@/core/storage/StorageFullError';
import { filePicker } from '@/device/filePicker';
import { createFileStore } from '@/device/fileStore';

jest.mock('expo-document-picker');

function mockPickedDocument({ content = 'backup', size = 6 } = {}) {
  const file = new File('file:///mock/picked/backup.zip');
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, size }] });
  return file;
}

afterEach(() => jest.restoreAllMocks());

it('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
});

it('disables the copy that the picker makes on the UI thread', async () => {
  mockPickedDocument();

  await filePicker.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
});

it('returns the content of the latest pick', async () => {
  mockPickedDocument({ content: 'first backup' });
  await filePicker.pickFile();
  mockPickedDocument({ content: 'second' });

  expect(new File(await filePicker.pickFile()).textSync()).toBe('second');
});

it('returns a file that deleteTemporaryFiles deletes', async () => {
  mockPickedDocument();
  const uri = await filePicker.pickFile();

  await createFileStore('diary').deleteTemporaryFiles();

  expect(new File(uri).exists).toBe(false);
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('moves the copy that the system made', async () => {
    const systemCopy = mockPickedDocument();

    await filePicker.pickFile();

    expect(systemCopy.exists).toBe(false);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('keeps the original document', async () => {
    const originalFile = mockPickedDocument();

    await filePicker.pickFile();

    expect(originalFile.textSync()).toBe('backup');
  });

  it('rejects a document that is larger than the free space', async () => {
    mockPickedDocument({ size: Paths.availableDiskSpace + 1 });

    await expect(filePicker.pickFile()).rejects.toThrow(StorageFullError);
  });
});
