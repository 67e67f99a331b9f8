import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';

import { createOsrmRoutingService } from '@/api/osrm/createOsrmRoutingService';
import { GridMap } from '@/components/map/GridMap';
import type { Dependencies } from '@/context/DependenciesContext';
import type { FileStore } from '@/core/dependencies/fileStore';
import type { PhotoSource } from '@/core/dependencies/photoSource';
import type { RoutingService } from '@/core/dependencies/routingService';
import { clipboard } from '@/device/clipboard';
import { filePicker } from '@/device/filePicker';
import { createFileStore } from '@/device/fileStore';
import { fontScale } from '@/device/fontScale';
import { imageEncoder } from '@/device/imageEncoder';
import { isForeground } from '@/device/isForeground';
import { openSqlConnection } from '@/device/openSqlConnection';
import { readBuildConfig } from '@/device/readBuildConfig';
import { createSettingsStore } from '@/device/settingsStore';
import { systemActions } from '@/device/systemActions';

import { createBrowserDependencies } from './browser/createBrowserDependencies';
import { IS_BROWSER } from './browser/urlParameters';
import { type Conditions, observeCondition } from './conditions';
import { createFakeLinkResolver } from './fakes/createFakeLinkResolver';
import { createFakeLocationService } from './fakes/createFakeLocationService';
import { createFakePhotoSource } from './fakes/createFakePhotoSource';
import { createFakeRoutingService } from './fakes/createFakeRoutingService';
import { FakeImageViewer } from './fakes/FakeImageViewer';
import { createOsrmStubFetch } from './fakes/osrmStub/createOsrmStubFetch';
import { parseDeviceLocale } from './fakes/parseDeviceLocale';
import { resumeOnPermissionChange } from './fakes/resumeOnPermissionChange';
import { simulateDatabaseFaults } from './fakes/simulateDatabaseFaults';
import { limitFileStore, limitSqlConnection } from './fakes/simulateFullStorage';
import { writeWholeFile } from './fakes/writeWholeFile';
import { loadSampleImage } from './samplePhotos';
import { getSamplePhotoName } from './seeds/seed';

/** Differs from the production name, so that a seed never replaces a real diary on a phone. */
const STORAGE_NAME = 'dev-diary';

const { appVersion, osrmBaseUrl } = readBuildConfig();
const userAgent = `LandPlotDiary/${appVersion} (development)`;

function createRoutingService(conditions: Conditions): RoutingService {
  switch (conditions.getValue().routing) {
    case 'simulated':
      return createOsrmRoutingService({
        fetch: createOsrmStubFetch(),
        baseUrl: 'http://localhost',
        userAgent,
      });
    case 'fake':
      return createFakeRoutingService();
    case 'live':
      return createOsrmRoutingService({ fetch, baseUrl: osrmBaseUrl, userAgent });
  }
}

function createSampleCamera(conditions: Conditions, fileStore: FileStore): PhotoSource {
  let photoCount = 0;
  return createFakePhotoSource(conditions, async () => {
    const bytes = await loadSampleImage(getSamplePhotoName(photoCount++));
    // The encoder reads a URL in a browser and a file on a phone.
    if (IS_BROWSER) return URL.createObjectURL(new Blob([bytes]));
    return writeWholeFile(await fileStore.openTemporaryWriter(`${randomUUID()}.jpg`), bytes);
  });
}

export async function createDevDependencies(conditions: Conditions): Promise<Dependencies> {
  const { locale } = conditions.getValue();
  const isOnline = observeCondition(conditions, ({ network }) => network === 'online');
  const platformDependencies = IS_BROWSER
    ? await createBrowserDependencies(conditions)
    : {
        fileStore: createFileStore(STORAGE_NAME),
        filePicker,
        imageEncoder,
        clipboard,
        fontScale,
        systemActions,
      };

  return {
    ...platformDependencies,
    appVersion,
    async openSqlConnection() {
      const connection = await openSqlConnection(`${STORAGE_NAME}.db`);
      return {
        ...simulateDatabaseFaults(limitSqlConnection(connection, conditions), conditions),
        // Relaunches share expo-sqlite's cached connection, which a browser cannot reopen.
        close: () => Promise.resolve(),
      };
    },
    fileStore: limitFileStore(platformDependencies.fileStore, conditions),
    // Each locale has its own settings, so that changing it shows that locale's first launch.
    settingsStore: createSettingsStore(`${STORAGE_NAME}-settings-${locale}`),
    deviceLocale: parseDeviceLocale(locale),
    locationService: createFakeLocationService(conditions),
    photoSource: createSampleCamera(conditions, platformDependencies.fileStore),
    routingService: createRoutingService(conditions),
    linkResolver: createFakeLinkResolver({ isOnline }),
    isOnline,
    isForeground: resumeOnPermissionChange(isForeground, conditions),
    generateId: randomUUID,
    MapView: GridMap,
    ImageViewer: FakeImageViewer,
  };
}
