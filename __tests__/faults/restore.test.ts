import { buildSeed } from '@/dev/seeds/buildSeed';

import { describeFaults } from './support/describeFaults';
import { createArchive, restoreArchive } from '../support/backup/backupHarness';
import { createSmallSeed } from '../support/backup/createSmallSeed';

let archive: Uint8Array;

beforeAll(async () => {
  archive = await createArchive({ seed: createSmallSeed() });
});

describeFaults('restoring a backup beside another plot', {
  seed: buildSeed([{ id: 'local', photos: ['meadow1'] }]),
  runOperation: (context) => restoreArchive(context, archive),
});
