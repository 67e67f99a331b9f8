import { createTestServices } from '../support/createTestServices';

const CAPTURE = {
  formId: 'form',
  existingPlotId: null,
  visitedAt: '2027-01-06T06:30:00+07:00',
  location: { lat: 18.9, lng: 98.9, accuracyM: 6 },
  currency: 'THB',
  rating: null,
  photos: [],
};
const LATE_FIX = { lat: 19, lng: 99, accuracyM: 8, timestampMs: 0 };

it('creates an active plot and a first visit without rating or weather', async () => {
  const { captureService, plotService } = await createTestServices();

  const plotId = await captureService.saveCapture(CAPTURE);

  expect(await plotService.getPlotDetail(plotId)).toMatchObject({
    status: 'active',
    visits: [{ visitedAt: '2027-01-06T06:30:00+07:00', rating: null, weather: null }],
  });
});

it('dates the plot by its capture, not by Save', async () => {
  const { device, captureService } = await createTestServices();

  await captureService.saveCapture(CAPTURE);

  expect(device.listRows('plots')).toMatchObject([{ createdAt: '2027-01-05T23:30:00.000Z' }]);
});

it.each([
  ['draft', 'active'],
  ['archived', 'archived'],
] as const)('leaves a %s plot %s after a visit', async (status, expectedStatus) => {
  const { device, captureService } = await createTestServices({ plots: [{ status }] });

  await captureService.saveCapture({ ...CAPTURE, existingPlotId: 'plot-1' });

  expect(device.listRows('plots')).toMatchObject([{ status: expectedStatus }]);
});

it('does not move the existing plot that gets the visit', async () => {
  const { device, captureService } = await createTestServices({
    plots: [{ lat: 18.901, lng: 98.9 }],
  });

  await captureService.saveCapture({ ...CAPTURE, existingPlotId: 'plot-1' });

  expect(device.listRows('plots')).toMatchObject([{ lat: 18.901 }]);
});

it('replaces an inaccurate late fix with a better one', async () => {
  const { device, captureService } = await createTestServices({ plots: [{}] });
  await captureService.attachLateFix('plot-1', { ...LATE_FIX, lat: 19.01, accuracyM: 900 });

  await captureService.attachLateFix('plot-1', LATE_FIX);

  expect(device.listRows('plots')).toMatchObject([{ lat: 19, accuracyM: 8 }]);
});

it('keeps the saved fix when a late one is less accurate', async () => {
  const { device, captureService } = await createTestServices();
  const plotId = await captureService.saveCapture(CAPTURE);

  await captureService.attachLateFix(plotId, LATE_FIX);

  expect(device.listRows('plots')).toMatchObject([{ lat: 18.9, accuracyM: 6 }]);
});

it('never replaces a manual pin with a late fix', async () => {
  const { device, captureService, plotService } = await createTestServices({ plots: [{}] });
  await plotService.setPin('plot-1', { lat: 18, lng: 98 });

  await captureService.attachLateFix('plot-1', LATE_FIX);

  expect(device.listRows('plots')).toMatchObject([{ lat: 18, lng: 98, accuracyM: null }]);
});

it('ignores a late fix for a deleted plot', async () => {
  const { device, captureService } = await createTestServices();

  await captureService.attachLateFix('plot-1', LATE_FIX);

  expect(device.listRows('plots')).toEqual([]);
});
