import type { DiaryRecords } from '@/core/backup/diaryRecords';
import type { FileInfo } from '@/core/dependencies/fileStore';
import { IMAGE_DIRECTORIES } from '@/core/images/image';
import * as diaryRepository from '@/database/diaryRepository';

import type { ServiceContext } from '../serviceContext';

export interface StoredDiary {
  records: DiaryRecords;
  /** Every image on disk, with or without a record. */
  files: FileInfo[];
}

export async function readStoredDiary({
  database,
  fileStore,
}: ServiceContext): Promise<StoredDiary> {
  // One operation holds the database lock throughout, so the tables are one snapshot.
  const records = await database.runQuery(diaryRepository.listDiaryRecords);
  const photoFiles = await fileStore.listFiles(IMAGE_DIRECTORIES.photo);
  const deedScanFiles = await fileStore.listFiles(IMAGE_DIRECTORIES.deedScan);
  return { records, files: [...photoFiles, ...deedScanFiles] };
}
