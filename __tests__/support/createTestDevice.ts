import { Database } from 'node-sqlite3-wasm';

import { createObservable } from '@/core/dependencies/observable';
import {
  type ConditionValues,
  createConditions,
  observeCondition,
  updateConditions,
} from '@/dev/conditions';
import { createFakeLinkResolver } from '@/dev/fakes/createFakeLinkResolver';
import { createFakeLocationService } from '@/dev/fakes/createFakeLocationService';
import { createFakePhotoSource } from '@/dev/fakes/createFakePhotoSource';
import { createMemoryFileStore, type MemoryFiles } from '@/dev/fakes/createMemoryFileStore';
import { createOsrmStubFetch } from '@/dev/fakes/osrmStub/createOsrmStubFetch';
import { parseDeviceLocale } from '@/dev/fakes/parseDeviceLocale';
import { limitFileStore, limitSqlConnection } from '@/dev/fakes/simulateFullStorage';
import { writeWholeFile } from '@/dev/fakes/writeWholeFile';
import { applySeed } from '@/dev/seeds/applySeed';
import { buildSeed, type PlotOutline } from '@/dev/seeds/buildSeed';
import type { Seed } from '@/dev/seeds/seed';

import { createSqliteConnection } from './createSqliteConnection';
import { createRoutingService } from './plans/planFixtures';

const JPEG_SIZE_BYTES = 100_000;

export interface TestDeviceOptions extends Partial<ConditionValues> {
  plots?: PlotOutline[];
  /** A whole diary, in place of `plots`. */
  seed?: Seed;
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Returns 100 kB that start and end like a JPEG, and differ for each `name`. */
function createJpegBytes(name: string) {
  const bytes = new Uint8Array(Buffer.alloc(JPEG_SIZE_BYTES, name));
  bytes.set([0xff, 0xd8]);
  bytes.set([0xff, 0xd9], JPEG_SIZE_BYTES - 2);
  return bytes;
}

/** A simulated phone: a real SQLite engine, files in memory, and fakes for everything else. */
export async function createTestDevice({
  plots = [],
  seed,
  ...initialConditions
}: TestDeviceOptions = {}) {
  const conditions = createConditions({ ...initialConditions, storage: 'normal' });
  const engine = new Database();
  const files: MemoryFiles = new Map();
  const fileStore = limitFileStore(createMemoryFileStore(files), conditions);
  const isOnline = observeCondition(conditions, ({ network }) => network === 'online');
  let settingsJson: string | null = null;
  let idCount = 0;

  function generateId() {
    return `id-${++idCount}`;
  }

  async function createCachedJpeg() {
    const name = generateId();
    return writeWholeFile(await fileStore.openWriter(`picker/${name}.jpg`), createJpegBytes(name));
  }

  const dependencies = {
    appVersion: '1.0.0',
    openSqlConnection: async () => limitSqlConnection(createSqliteConnection(engine), conditions),
    fileStore,
    settingsStore: {
      readSettings: async () => settingsJson,
      async writeSettings(json: string) {
        settingsJson = json;
      },
    },
    locationService: createFakeLocationService(conditions),
    photoSource: createFakePhotoSource(conditions, createCachedJpeg),
    imageEncoder: {
      encodeJpeg: async () => ({ uri: await createCachedJpeg(), width: 2560, height: 1920 }),
    },
    clipboard: { readText: async () => '' },
    filePicker: { pickFile: async (): Promise<string | null> => null },
    routingService: createRoutingService(createOsrmStubFetch()),
    linkResolver: createFakeLinkResolver({ isOnline }),
    systemActions: {
      openUrl: async (_url: string) => {},
      openSettings: async () => {},
      shareText: async (_text: string) => {},
      shareZipFile: async (_uri: string) => {},
      triggerHaptic: (_kind: string) => {},
      acquireWakeLock: () => () => {},
      hideSplashScreen: () => {},
    },
    deviceLocale: parseDeviceLocale(conditions.getValue().locale),
    isOnline,
    isForeground: createObservable(true),
    fontScale: observeCondition(conditions, ({ fontScale }) => fontScale),
    generateId,
  };

  await applySeed(dependencies, seed ?? buildSeed(plots), async (name) => createJpegBytes(name));
  updateConditions(conditions, initialConditions);

  return {
    ...dependencies,
    engine,
    files,
    setConditions: (changes: Partial<ConditionValues>) => updateConditions(conditions, changes),
    listRows: (table: string) => engine.all(`SELECT * FROM ${table} ORDER BY rowid`),
    listFilePaths: () => [...files.keys()],
  };
}
