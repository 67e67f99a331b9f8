import {
  type DeedScan,
  getImageFilePath,
  type ImageFile,
  type ImageKind,
} from '@/core/images/image';
import type { Settings } from '@/core/settings/settings';

import type { BackupDocument } from './backupDocument';
import { collectIds, countRecords, type DiaryRecords, type RecordCounts } from './diaryRecords';

interface RestoreTarget {
  records: DiaryRecords;
  /** The image files on disk, with or without a record. */
  filePaths: Set<string>;
  generateId: () => string;
}

export interface Extraction {
  entryPath: string;
  filePath: string;
}

export interface RestoreChanges {
  records: DiaryRecords;
  extractions: Extraction[];
  /** An image counts when its record or only its file is added. */
  addedCounts: RecordCounts;
  /** Null unless the diary is empty. */
  settings: Settings | null;
}

function selectNewRecords<Item extends { id: string }>(items: Item[], storedItems: Item[]): Item[] {
  const storedIds = collectIds(storedItems);
  return items.filter((item) => !storedIds.has(item.id));
}

function getImageChanges<Image extends ImageFile>(
  kind: ImageKind,
  images: Image[],
  storedImages: Image[],
  { filePaths, generateId }: RestoreTarget,
): { newImages: Image[]; extractions: Extraction[] } {
  const storedPathsById = new Map(storedImages.map((image) => [image.id, image.filePath]));
  const usedPaths = new Set([...filePaths, ...storedPathsById.values()]);
  const newImages: Image[] = [];
  const extractions: Extraction[] = [];

  for (const image of images) {
    const entryPath = image.filePath;
    const storedPath = storedPathsById.get(image.id);
    if (storedPath === undefined) {
      const filePath = usedPaths.has(entryPath) ? getImageFilePath(kind, generateId()) : entryPath;
      newImages.push({ ...image, filePath });
      extractions.push({ entryPath, filePath });
    } else if (!filePaths.has(storedPath)) {
      extractions.push({ entryPath, filePath: storedPath });
    }
  }
  return { newImages, extractions };
}

/** Numbers each plot's new pages after its stored ones, in the page order of the backup. */
function renumberPages(newScans: DeedScan[], storedScans: DeedScan[]): DeedScan[] {
  const lastPageNos = new Map<string, number>();
  for (const { plotId, pageNo } of storedScans) {
    lastPageNos.set(plotId, Math.max(pageNo, lastPageNos.get(plotId) ?? 0));
  }

  const pageNosById = new Map<string, number>();
  for (const { id, plotId } of [...newScans].sort((a, b) => a.pageNo - b.pageNo)) {
    const pageNo = (lastPageNos.get(plotId) ?? 0) + 1;
    lastPageNos.set(plotId, pageNo);
    pageNosById.set(id, pageNo);
  }
  return newScans.map((scan) => ({ ...scan, pageNo: pageNosById.get(scan.id)! }));
}

/** Selects what `target` lacks. No change replaces or deletes a stored record or file. */
export function getRestoreChanges(document: BackupDocument, target: RestoreTarget): RestoreChanges {
  const backup = document.records;
  const stored = target.records;
  const photoChanges = getImageChanges('photo', backup.photos, stored.photos, target);
  const scanChanges = getImageChanges('deedScan', backup.deedScans, stored.deedScans, target);
  const plans = selectNewRecords(backup.plans, stored.plans);
  const newPlanIds = collectIds(plans);

  const records = {
    plots: selectNewRecords(backup.plots, stored.plots),
    visits: selectNewRecords(backup.visits, stored.visits),
    photos: photoChanges.newImages,
    deedScans: renumberPages(scanChanges.newImages, stored.deedScans),
    plans,
    // Adding stops to a stored plan would invalidate its order and its route.
    planStops: backup.planStops.filter((stop) => newPlanIds.has(stop.planId)),
  };
  const isDiaryEmpty = stored.plots.length === 0 && stored.plans.length === 0;

  return {
    records,
    extractions: [...photoChanges.extractions, ...scanChanges.extractions],
    addedCounts: {
      ...countRecords(records),
      photos: photoChanges.extractions.length,
      deedScans: scanChanges.extractions.length,
    },
    settings: isDiaryEmpty ? document.settings : null,
  };
}
