import type { FormTarget, ImageRequest, UnfinishedForm } from '@/core/forms/unfinishedForm';
import type { Services } from '@/services/createServices';
import type { ImportResult } from '@/services/importImages';

/** Converts the failure that an import reports into a rejection. */
export function unwrapImportResult({ images, error }: ImportResult) {
  if (error) throw error;
  return images;
}

export async function takePhoto({ attachmentService }: Services, request: ImageRequest) {
  return unwrapImportResult(await attachmentService.addImages('camera', request));
}

export async function openForm({ formService }: Services, target: FormTarget) {
  const form: UnfinishedForm = { id: 'form', target, values: {}, images: [], removedImageIds: [] };
  await formService.storeForm(form);
  return form;
}

/** Returns `form` with one more image from the camera. */
export async function addFormImage(services: Services, form: UnfinishedForm) {
  const kind = form.target.screen === 'PlotEdit' ? 'deedScan' : 'photo';
  const images = await takePhoto(services, { kind, formId: form.id, plotId: null });
  return { ...form, images: [...form.images, ...images] };
}

export async function openFormWithImage(services: Services, target: FormTarget) {
  return addFormImage(services, await openForm(services, target));
}
