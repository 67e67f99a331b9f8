import type { ReactElement } from 'react';

import { useFormatters } from '@/context/LocaleContext';
import type { RecordCounts } from '@/core/backup/diaryRecords';
import { getLocalDate } from '@/core/calendar/localDate';
import { joinDetails } from '@/core/text/joinDetails';
import type { BackupFile } from '@/services/backup/createBackup';

import { RecordCountList } from './RecordCountList';

interface BackupContentsProps {
  backup: BackupFile;
  newCounts?: RecordCounts;
}

/** The date, size and record counts of an archive. */
export function BackupContents({ backup, newCounts }: BackupContentsProps): ReactElement {
  const { formatLongDate, formatFileSize } = useFormatters();
  const caption = joinDetails([
    formatLongDate(getLocalDate(new Date(backup.createdAt))),
    formatFileSize(backup.sizeBytes),
  ]);
  return <RecordCountList caption={caption} counts={backup.counts} newCounts={newCounts} />;
}
