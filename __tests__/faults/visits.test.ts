import { buildSeed } from '@/dev/seeds/buildSeed';

import { describeFaults } from './support/describeFaults';
import { openFormWithImage } from './support/formActions';

const VISIT_ID = 'plot-1-visit-1';

function openVisitEdit(context, visitId: string | null) {
  return openFormWithImage(context, { screen: 'VisitEdit', plotId: 'plot-1', visitId });
}

function getVisitInput(form) {
  const fields = {
    visitedAt: '2027-01-06T12:00:00+07:00',
    rating: 2,
    weather: 'rain',
    weatherNote: null,
    thoughts: 'Low corner floods',
  };
  return { formId: form.id, plotId: 'plot-1', fields, addedPhotos: form.images };
}

describeFaults('adding the first visit to a draft', {
  seed: buildSeed([{ status: 'draft' }]),
  prepareInput: (context) => openVisitEdit(context, null),
  runOperation: ({ visitService }, form) => visitService.addVisit(getVisitInput(form)),
});

describeFaults('saving a visit edit that adds and removes a photo', {
  prepareInput: (context) => openVisitEdit(context, VISIT_ID),
  runOperation: ({ visitService }, form) =>
    visitService.saveVisitEdit({
      ...getVisitInput(form),
      visitId: VISIT_ID,
      removedPhotoIds: [`${VISIT_ID}-photo-1`],
    }),
});

describeFaults('deleting a visit whose form has a new photo', {
  prepareInput: (context) => openVisitEdit(context, VISIT_ID),
  runOperation: ({ visitService }) => visitService.deleteVisit(VISIT_ID),
});
