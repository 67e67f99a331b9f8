import type { TFunction } from 'i18next';

import { StorageFullError } from '@/core/storage/StorageFullError';

export function getSaveErrorMessage(t: TFunction, error: unknown): string {
  return t(error instanceof StorageFullError ? 'errors.storageFull' : 'errors.saveFailed');
}

export function getPhotoErrorMessage(t: TFunction, error: unknown): string {
  return t(error instanceof StorageFullError ? 'errors.storageFullPhoto' : 'errors.photoFailed');
}
