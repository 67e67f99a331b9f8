import { describeFaults, runWithEachFault } from './support/describeFaults';
import {
  addFormImage,
  openForm,
  openFormWithImage,
  unwrapImportResult,
} from './support/formActions';

const CAPTURE_TARGET = { screen: 'Capture', plotId: null, visitId: null } as const;
const FIRST_PHOTO_PATH = 'photos/id-2.jpg';

function openCaptureWithPhoto(context) {
  return openFormWithImage(context, CAPTURE_TARGET);
}

function saveCapture({ captureService }, form) {
  return captureService.saveCapture({
    formId: form.id,
    existingPlotId: null,
    visitedAt: '2027-01-06T12:00:00+07:00',
    location: { lat: 18.9, lng: 98.9, accuracyM: 6 },
    currency: 'THB',
    rating: 4,
    photos: form.images,
  });
}

/** Leaves the camera open, and returns the photo that it has not delivered. */
async function interruptCamera(context) {
  const { photoSource } = context.device;
  const form = await openCaptureWithPhoto(context);
  const pendingImages = await photoSource.launchCamera();
  await new Promise((resolve) => {
    photoSource.launchCamera = () => new Promise(() => resolve());
    addFormImage(context, form);
  });
  return pendingImages;
}

describeFaults('opening a capture', {
  runOperation: (context) => openForm(context, CAPTURE_TARGET),
});

describeFaults('taking another photo', {
  prepareInput: openCaptureWithPhoto,
  runOperation: addFormImage,
});

describeFaults('recovering the photo of an interrupted camera', {
  prepareInput: interruptCamera,
  async runOperation({ device, attachmentService }, pendingImages) {
    const spy = jest.spyOn(device.photoSource, 'getPendingImages').mockResolvedValue(pendingImages);
    const result = await attachmentService.recoverPendingImages().finally(() => spy.mockRestore());
    if (unwrapImportResult(result).length === 0) throw new Error('no image was recovered');
  },
});

describeFaults('removing a photo from a capture', {
  prepareInput: openCaptureWithPhoto,
  runOperation: ({ formService }, form) =>
    formService.storeForm({ ...form, images: [] }, form.images),
});

describeFaults('discarding a capture', {
  prepareInput: openCaptureWithPhoto,
  runOperation: ({ formService }, form) => formService.discardForm(form),
});

describeFaults('saving a capture with two photos', {
  prepareInput: async (context) => addFormImage(context, await openCaptureWithPhoto(context)),
  runOperation: saveCapture,
});

describeFaults('attaching a late fix', {
  runOperation: ({ captureService }) =>
    captureService.attachLateFix('plot-1', { lat: 19, lng: 99, accuracyM: 8, timestampMs: 0 }),
});

it('keeps the first photo after a fault at any step from the next photo to Save', async () => {
  const results = await runWithEachFault({
    prepareInput: openCaptureWithPhoto,
    runOperation: async (context, form) => saveCapture(context, await addFormImage(context, form)),
  });

  const resultsWithoutPhoto = results.filter(({ state }) => !state.fileHashes[FIRST_PHOTO_PATH]);
  expect(resultsWithoutPhoto.map(({ fault }) => fault)).toEqual([]);
});
