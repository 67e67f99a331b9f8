import type { ReactElement } from 'react';

import { RowDivider } from '@/components/Card';

import { RestoreBackupRow } from './components/RestoreBackupRow';
import { SaveBackupRow } from './components/SaveBackupRow';

export function BackupRows(): ReactElement {
  return (
    <>
      <SaveBackupRow />
      <RowDivider />
      <RestoreBackupRow />
    </>
  );
}
