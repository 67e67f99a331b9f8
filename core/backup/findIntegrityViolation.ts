import { MAX_STOP_COUNT } from '@/core/plans/plan';

import { collectIds, type DiaryRecords, listImagePaths } from './diaryRecords';

function findDuplicate(name: string, values: string[]): string | undefined {
  const seenValues = new Set<string>();
  for (const value of values) {
    if (seenValues.has(value)) return `${name} must be unique, got ${value} twice`;
    seenValues.add(value);
  }
  return undefined;
}

function findDuplicateId(records: DiaryRecords): string | undefined {
  return Object.entries(records)
    .map(([name, list]) =>
      findDuplicate(
        `${name}.id`,
        list.map((record) => record.id),
      ),
    )
    .find((violation) => violation !== undefined);
}

function findUnknownPlot(records: DiaryRecords): string | undefined {
  const plotIds = collectIds(records.plots);
  const children = [
    ...records.visits,
    ...records.photos,
    ...records.deedScans,
    ...records.planStops,
  ];
  const child = children.find(({ plotId }) => !plotIds.has(plotId));
  return child && `record ${child.id} has the unknown plotId ${child.plotId}`;
}

function findInvalidPhotoOwner({ photos, visits }: DiaryRecords): string | undefined {
  const plotIdsByVisitId = new Map(visits.map((visit) => [visit.id, visit.plotId]));
  const photo = photos.find(
    ({ ownerType, ownerId, plotId }) =>
      plotId !== (ownerType === 'plot' ? ownerId : plotIdsByVisitId.get(ownerId)),
  );
  return photo && `photo ${photo.id} has ownerId ${photo.ownerId}, outside plot ${photo.plotId}`;
}

function findInvalidStop({ plans, planStops }: DiaryRecords): string | undefined {
  const plotIdsByPlanId = new Map(plans.map((plan) => [plan.id, new Set<string>()]));
  for (const { id, planId, plotId } of planStops) {
    const plotIds = plotIdsByPlanId.get(planId);
    if (!plotIds) return `stop ${id} has the unknown planId ${planId}`;
    if (plotIds.has(plotId)) return `plan ${planId} has plotId ${plotId} twice`;
    if (plotIds.size === MAX_STOP_COUNT) return `plan ${planId} has over ${MAX_STOP_COUNT} stops`;
    plotIds.add(plotId);
  }
  return undefined;
}

/** Describes the first duplicate key or invalid reference, or returns undefined. */
export function findIntegrityViolation(records: DiaryRecords): string | undefined {
  return (
    findDuplicateId(records) ??
    findDuplicate('filePath', listImagePaths(records)) ??
    findUnknownPlot(records) ??
    findInvalidPhotoOwner(records) ??
    findInvalidStop(records)
  );
}
