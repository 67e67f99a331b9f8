import { generatePlots } from '@/dev/seeds/generatePlots';

import { createTestServices } from '../support/createTestServices';

const EMPTY_EDIT = {
  formId: 'form',
  plotId: 'plot-1',
  changes: {},
  addedDeedScans: [],
  removedDeedScanIds: [],
};

it.each([
  [[5, 2, 4], 3.7],
  [[3, 3, 3, 4], 3.3],
  [[4, null], 4],
  [[null], null],
  [[], null],
])('averages the ratings %j to %j', async (ratings, expectedRating) => {
  const { plotService } = await createTestServices({
    plots: [{ visits: ratings.map((rating) => ({ rating })) }],
  });

  expect(await plotService.listPlots()).toMatchObject([{ averageRating: expectedRating }]);
});

it('loads the list with one query', async () => {
  const { device, plotService } = await createTestServices({ plots: generatePlots(50, 10) });
  const selectRows = jest.spyOn(device.engine, 'all');

  expect(await plotService.listPlots()).toHaveLength(50);
  expect(selectRows).toHaveBeenCalledTimes(1);
});

it("lists the plot's own photos and its visits' photos, each once", async () => {
  const { plotService } = await createTestServices({
    plots: [{ photos: ['paddy1'], visits: [{ photos: ['paddy2'] }, {}] }],
  });

  expect((await plotService.getPlotDetail('plot-1'))?.photos).toMatchObject([
    { ownerType: 'visit', ownerId: 'plot-1-visit-1' },
    { ownerType: 'plot', ownerId: 'plot-1' },
  ]);
});

it.each([
  { name: 'teak' },
  { placeLabel: 'teak' },
  { notes: 'teak' },
  { contactName: 'teak' },
  { visits: [{}, { thoughts: 'teak' }] },
])('indexes %j for search', async (plot) => {
  const { plotService } = await createTestServices({ plots: [plot] });

  expect(await plotService.loadSearchIndex()).toEqual(new Map([['plot-1', 'teak']]));
});

it('indexes a phone number without its spaces', async () => {
  const { plotService } = await createTestServices({ plots: [{ contactPhone: '081 000 0000' }] });

  expect(await plotService.loadSearchIndex()).toEqual(new Map([['plot-1', '0810000000']]));
});

it('stores text that looks like SQL unchanged', async () => {
  const { plotService } = await createTestServices({ plots: [{}] });
  const name = `Uncle's "plot"; DROP TABLE plots; -- ? 100%`;

  await plotService.savePlotEdit({ ...EMPTY_EDIT, changes: { name } });

  expect(await plotService.listPlots()).toMatchObject([{ name }]);
});

it('renumbers the deed pages after one is removed', async () => {
  const { device, plotService } = await createTestServices({
    plots: [{ deedScans: ['deedPage1', 'deedPage2'] }],
  });

  await plotService.savePlotEdit({ ...EMPTY_EDIT, removedDeedScanIds: ['plot-1-page-1'] });

  expect(device.listRows('deedScans')).toMatchObject([{ id: 'plot-1-page-2', pageNo: 1 }]);
});

it.each([
  ['active', [{}]],
  ['draft', []],
])('unarchives a plot to %s when its visits are %j', async (expectedStatus, visits) => {
  const { plotService } = await createTestServices({ plots: [{ status: 'archived', visits }] });

  await plotService.unarchivePlot('plot-1');

  expect(await plotService.listPlots()).toMatchObject([{ status: expectedStatus }]);
});

it("deletes a plot's files and no other plot's", async () => {
  const { device, plotService } = await createTestServices({
    plots: [
      { photos: ['paddy1'], deedScans: ['deedPage1'], visits: [{ photos: ['paddy2'] }] },
      { photos: ['paddy3'] },
    ],
  });

  await plotService.deletePlot('plot-1');

  expect(device.listFilePaths()).toEqual(['photos/plot-2-photo-1.jpg']);
});
