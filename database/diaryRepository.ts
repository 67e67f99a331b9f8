import type { DiaryRecords } from '@/core/backup/diaryRecords';
import type { SqlConnection } from '@/core/dependencies/sqlConnection';

import { insertDeedScan, listAllDeedScans } from './deedScanRepository';
import { insertPhoto, listAllPhotos } from './photoRepository';
import { insertPlan, listAllPlans } from './planRepository';
import { insertPlanStop, listAllPlanStops } from './planStopRepository';
import { insertPlot, listAllPlots } from './plotRepository';
import { insertVisit, listAllVisits } from './visitRepository';

export async function listDiaryRecords(sql: SqlConnection): Promise<DiaryRecords> {
  return {
    plots: await listAllPlots(sql),
    visits: await listAllVisits(sql),
    photos: await listAllPhotos(sql),
    deedScans: await listAllDeedScans(sql),
    plans: await listAllPlans(sql),
    planStops: await listAllPlanStops(sql),
  };
}

/** Inserts parents before their children, and awaits `onInsert` after each row. */
export async function insertDiaryRecords(
  sql: SqlConnection,
  records: DiaryRecords,
  onInsert: () => Promise<void>,
): Promise<void> {
  async function insertItems<Item>(
    items: Item[],
    insertItem: (sql: SqlConnection, item: Item) => Promise<void>,
  ): Promise<void> {
    for (const item of items) {
      await insertItem(sql, item);
      await onInsert();
    }
  }

  await insertItems(records.plots, insertPlot);
  await insertItems(records.visits, insertVisit);
  await insertItems(records.photos, insertPhoto);
  await insertItems(records.deedScans, insertDeedScan);
  await insertItems(records.plans, insertPlan);
  await insertItems(records.planStops, insertPlanStop);
}
