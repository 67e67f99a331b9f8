import type { PickedImage } from '@/core/dependencies/photoSource';
import type { SqlConnection } from '@/core/dependencies/sqlConnection';
import type { ImageRequest } from '@/core/forms/unfinishedForm';
import type { ImageKind, ImageSource, ImportedImage } from '@/core/images/image';
import * as deedScanRepository from '@/database/deedScanRepository';
import * as formRepository from '@/database/formRepository';
import * as imageRequestRepository from '@/database/imageRequestRepository';
import * as photoRepository from '@/database/photoRepository';

import { discardImageFiles } from './fileCleanup';
import { importImages, type ImportResult } from './importImages';
import { runDeletingTransaction } from './runDeletingTransaction';
import { runWithSpaceCheck } from './runWithSpaceCheck';
import type { ServiceContext } from './serviceContext';

/** Adds photos and deed scans to plots and to unfinished forms, and deletes saved ones. */
export interface AttachmentService {
  /** Opens `source` and adds the result to the plot or the stored form that `request` names. */
  addImages: (source: ImageSource, request: ImageRequest) => Promise<ImportResult>;
  /** Completes an `addImages` call that was interrupted when the system ended the app. */
  recoverPendingImages: () => Promise<ImportResult>;
  deleteImage: (plotId: string, kind: ImageKind, imageId: string) => Promise<void>;
}

async function attachImages(
  sql: SqlConnection,
  { kind, formId, plotId }: ImageRequest,
  images: ImportedImage[],
): Promise<void> {
  if (plotId === null) {
    const form = (await formRepository.listForms(sql)).find(({ id }) => id === formId);
    if (!form) throw new Error(`No unfinished form has formId ${formId}`);
    await formRepository.upsertForm(sql, { ...form, images: [...form.images, ...images] });
  } else if (kind === 'deedScan') {
    await deedScanRepository.appendDeedScans(sql, plotId, images);
  } else {
    await photoRepository.appendPhotos(sql, { plotId, ownerType: 'plot', ownerId: plotId }, images);
  }
}

export function createAttachmentService(context: ServiceContext): AttachmentService {
  const { database, fileStore, photoSource } = context;

  async function completeRequest(
    request: ImageRequest,
    pickedImages: PickedImage[],
  ): Promise<ImportResult> {
    const result = await importImages(context, pickedImages, request.kind);
    try {
      await database.runTransaction(async (sql) => {
        await imageRequestRepository.deleteImageRequest(sql);
        await attachImages(sql, request, result.images);
      });
    } catch (error) {
      const filePaths = result.images.map((image) => image.filePath);
      await discardImageFiles(fileStore, filePaths);
      throw error;
    }
    return result;
  }

  return {
    async addImages(source, request) {
      // Android can destroy the activity behind the picker, and its result does not name an owner.
      await database.runTransaction((sql) => imageRequestRepository.setImageRequest(sql, request));
      const launchPicker =
        source === 'camera' ? photoSource.launchCamera : photoSource.launchLibrary;
      const pickedImages = await runWithSpaceCheck(fileStore, launchPicker);
      return completeRequest(request, pickedImages);
    },

    async recoverPendingImages() {
      const request = await database.runQuery(imageRequestRepository.findImageRequest);
      if (!request) return { images: [], error: null };
      return completeRequest(request, await photoSource.getPendingImages());
    },

    deleteImage: (plotId, kind, imageId) =>
      runDeletingTransaction(context, (sql) =>
        kind === 'photo'
          ? photoRepository.deletePhotos(sql, [imageId])
          : deedScanRepository.deleteDeedScans(sql, plotId, [imageId]),
      ),
  };
}
