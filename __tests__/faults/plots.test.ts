import { describeFaults } from './support/describeFaults';
import { openFormWithImage, takePhoto } from './support/formActions';

function openPlotEdit(context) {
  return openFormWithImage(context, { screen: 'PlotEdit', plotId: 'plot-1', visitId: null });
}

describeFaults('saving a plot edit that adds and removes a deed scan', {
  prepareInput: openPlotEdit,
  runOperation: ({ plotService }, form) =>
    plotService.savePlotEdit({
      formId: form.id,
      plotId: 'plot-1',
      changes: { name: 'Longan orchard', price: 990_000 },
      addedDeedScans: form.images,
      removedDeedScanIds: ['plot-1-page-1'],
    }),
});

describeFaults('adding a photo to a plot', {
  runOperation: (context) => takePhoto(context, { kind: 'photo', formId: null, plotId: 'plot-1' }),
});

describeFaults('adding a deed scan to a plot', {
  runOperation: (context) =>
    takePhoto(context, { kind: 'deedScan', formId: null, plotId: 'plot-1' }),
});

describeFaults('deleting a photo', {
  runOperation: ({ attachmentService }) =>
    attachmentService.deleteImage('plot-1', 'photo', 'plot-1-photo-1'),
});

describeFaults('deleting the first deed scan', {
  runOperation: ({ attachmentService }) =>
    attachmentService.deleteImage('plot-1', 'deedScan', 'plot-1-page-1'),
});

describeFaults('deleting a plot with a visit, images, a plan stop and an unfinished form', {
  prepareInput: openPlotEdit,
  runOperation: ({ plotService }) => plotService.deletePlot('plot-1'),
});
