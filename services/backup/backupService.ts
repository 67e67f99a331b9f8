import type { ServiceContext } from '../serviceContext';

export type BackupService = Pick<ServiceContext, 'generateId'>;

export function createBackupService({ generateId }: ServiceContext): BackupService {
  return { generateId };
}
