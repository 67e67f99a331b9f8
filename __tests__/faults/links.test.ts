import { buildSeed } from '@/dev/seeds/buildSeed';

import { describeFaults } from './support/describeFaults';
import { openForm } from './support/formActions';
import { PENDING_DRAFT } from '../support/links';

describeFaults('saving a draft', {
  prepareInput: (context) =>
    openForm(context, { screen: 'PasteLink', plotId: null, visitId: null }),
  runOperation: ({ linkService }, form) =>
    linkService.saveDraft(form.id, { ...PENDING_DRAFT, currency: 'THB' }),
});

describeFaults('resolving a pending link', {
  seed: buildSeed([PENDING_DRAFT]),
  runOperation: ({ linkService }) => linkService.resolvePendingLink('plot-1'),
});
