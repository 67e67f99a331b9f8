import { buildSeed } from '@/dev/seeds/buildSeed';
import { launchDiary } from '@/services/launchDiary';

import { describeFaults } from './support/describeFaults';

// The restart applies the pending migrations, and rejects if one of them was partly applied.

describeFaults('creating the database', {
  seed: buildSeed([]),
  async prepareInput({ device: { engine } }) {
    const tables = engine.all("SELECT name FROM sqlite_schema WHERE type = 'table'");
    for (const { name } of tables.reverse()) engine.exec(`DROP TABLE ${name}`);
    engine.exec('PRAGMA user_version = 0');
  },
  runOperation: ({ dependencies }) => launchDiary(dependencies),
});

describeFaults('migrating a diary from schema version 1', {
  seed: buildSeed([{ deedScans: ['deedPage1'], visits: [{ photos: ['paddy1'] }] }]),
  async prepareInput({ device: { engine } }) {
    engine.exec('DROP TABLE planStops; DROP TABLE plans; PRAGMA user_version = 1');
  },
  runOperation: ({ dependencies }) => launchDiary(dependencies),
});
