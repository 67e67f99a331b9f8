import { registerRootComponent } from 'expo';
import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement, useState } from 'react';

import { createLinkResolver } from '@/api/createLinkResolver';
import { createOsrmRoutingService } from '@/api/osrm/createOsrmRoutingService';
import { DiaryApp } from '@/app/DiaryApp';
import { GridMap } from '@/components/map/GridMap';
import type { Dependencies } from '@/context/DependenciesContext';
import { clipboard } from '@/device/clipboard';
import { filePicker } from '@/device/filePicker';
import { createFileStore } from '@/device/fileStore';
import { fontScale } from '@/device/fontScale';
import { imageEncoder } from '@/device/imageEncoder';
import { ImageViewer } from '@/device/ImageViewer';
import { isForeground } from '@/device/isForeground';
import { isOnline } from '@/device/isOnline';
import { locationService } from '@/device/locationService';
import { GoogleMap } from '@/device/map/GoogleMap';
import { openSqlConnection } from '@/device/openSqlConnection';
import { photoSource } from '@/device/photoSource';
import { readBuildConfig } from '@/device/readBuildConfig';
import { readDeviceLocale } from '@/device/readDeviceLocale';
import { createSettingsStore } from '@/device/settingsStore';
import { systemActions } from '@/device/systemActions';
import { useReloadAfterActivityRecreation } from '@/device/useReloadAfterActivityRecreation';

// Installed apps keep their data under these names, so changing one hides the user's diary.
const DATABASE_NAME = 'diary.db';
const ROOT_DIRECTORY_NAME = 'diary';
const SETTINGS_STORAGE_KEY = 'settings';

function createDependencies(): Dependencies {
  const { appVersion, osrmBaseUrl, hasGoogleMapsKey } = readBuildConfig();
  const userAgent = `LandPlotDiary/${appVersion}`;

  return {
    appVersion,
    openSqlConnection: () => openSqlConnection(DATABASE_NAME),
    fileStore: createFileStore(ROOT_DIRECTORY_NAME),
    settingsStore: createSettingsStore(SETTINGS_STORAGE_KEY),
    locationService,
    photoSource,
    imageEncoder,
    clipboard,
    filePicker,
    routingService: createOsrmRoutingService({ fetch, userAgent, baseUrl: osrmBaseUrl }),
    linkResolver: createLinkResolver({ fetch, userAgent }),
    systemActions,
    deviceLocale: readDeviceLocale(),
    isOnline,
    isForeground,
    fontScale,
    generateId: randomUUID,
    // Mounting the Google map without a key crashes in native code.
    MapView: hasGoogleMapsKey ? GoogleMap : GridMap,
    ImageViewer,
  };
}

function ProductionApp(): ReactElement | null {
  const [dependencies] = useState(createDependencies);
  const isReloading = useReloadAfterActivityRecreation();
  return isReloading ? null : createElement(DiaryApp, { dependencies });
}

// `DiaryApp` hides the splash screen once the diary is open.
void preventAutoHideAsync();
registerRootComponent(ProductionApp);
