import type { SqlConnection } from '@/core/dependencies/sqlConnection';
import type { ImportedImage } from '@/core/images/image';
import type { Visit, VisitFields } from '@/core/visits/visit';
import * as fileReferenceRepository from '@/database/fileReferenceRepository';
import * as formRepository from '@/database/formRepository';
import * as photoRepository from '@/database/photoRepository';
import * as plotRepository from '@/database/plotRepository';
import * as visitRepository from '@/database/visitRepository';

import { runDeletingTransaction } from './runDeletingTransaction';
import type { ServiceContext } from './serviceContext';

interface NewVisit {
  formId: string;
  plotId: string;
  fields: VisitFields;
  addedPhotos: ImportedImage[];
}

interface VisitEdit extends NewVisit {
  visitId: string;
  removedPhotoIds: string[];
}

export interface VisitService {
  addVisit: (newVisit: NewVisit) => Promise<void>;
  saveVisitEdit: (edit: VisitEdit) => Promise<void>;
  /** Deletes the visit and its photos. */
  deleteVisit: (visitId: string) => Promise<void>;
}

function insertVisitPhotos(
  sql: SqlConnection,
  { id, plotId }: Pick<Visit, 'id' | 'plotId'>,
  images: ImportedImage[],
): Promise<void> {
  return photoRepository.appendPhotos(sql, { plotId, ownerType: 'visit', ownerId: id }, images);
}

/** Inserts a visit with its photos. A draft plot becomes active. */
export async function recordVisit(
  sql: SqlConnection,
  visit: Visit,
  images: ImportedImage[],
): Promise<void> {
  await visitRepository.insertVisit(sql, visit);
  await insertVisitPhotos(sql, visit, images);
  const plot = await plotRepository.findPlot(sql, visit.plotId);
  if (plot?.status === 'draft') await plotRepository.updatePlot(sql, plot.id, { status: 'active' });
}

export function createVisitService(context: ServiceContext): VisitService {
  const { database, generateId } = context;

  return {
    addVisit: ({ formId, plotId, fields, addedPhotos }) =>
      database.runTransaction(async (sql) => {
        const createdAt = new Date().toISOString();
        await formRepository.deleteForm(sql, formId);
        await recordVisit(sql, { ...fields, id: generateId(), plotId, createdAt }, addedPhotos);
      }),

    saveVisitEdit: ({ formId, plotId, visitId, fields, addedPhotos, removedPhotoIds }) =>
      runDeletingTransaction(context, async (sql) => {
        await formRepository.deleteForm(sql, formId);
        await visitRepository.updateVisit(sql, visitId, fields);
        await insertVisitPhotos(sql, { id: visitId, plotId }, addedPhotos);
        return photoRepository.deletePhotos(sql, removedPhotoIds);
      }),

    deleteVisit: (visitId) =>
      runDeletingTransaction(context, async (sql) => {
        const filePaths = await fileReferenceRepository.listVisitFilePaths(sql, visitId);
        await visitRepository.deleteVisit(sql, visitId);
        return filePaths;
      }),
  };
}
