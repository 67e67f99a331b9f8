import '../support/mockNativeModules';
import '@/index';

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { File } from 'expo-file-system';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import NativeMapView from 'react-native-maps';

import { DiaryApp } from '@/app/DiaryApp';
import { GridMap } from '@/components/map/GridMap';

import { createExpoDatabase } from '../support/createExpoDatabase';
import { advanceTime, pressButton } from '../support/userActions';

const [ProductionApp] = registerRootComponent.mock.lastCall;
const OTHER_PLATFORM = Platform.select({ ios: 'android', android: 'ios' });

async function renderProductionApp({ mapsKeyPlatform = null } = {}) {
  const database = createExpoDatabase();
  openDatabaseAsync.mockResolvedValue(database);
  Constants.expoConfig = {
    version: '1.2.3',
    extra: {
      osrmBaseUrl: 'https://osrm.example.com',
      hasGoogleMapsKey: { ios: mapsKeyPlatform === 'ios', android: mapsKeyPlatform === 'android' },
    },
  };

  render(<ProductionApp />);
  await advanceTime();
  return { database, dependencies: screen.UNSAFE_getByType(DiaryApp).props.dependencies };
}

async function capturePlot() {
  await pressButton('Quick capture');
  await pressButton('Save');
}

function mockResponse(status, headers = {}) {
  fetch.mockResolvedValue({ status, headers: new Headers(headers), text: async () => '' });
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('keeps the splash screen until the first screen is ready', async () => {
  await renderProductionApp();

  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Quick capture' })).toBeVisible();
  expect(hide).toHaveBeenCalled();
});

it('opens the database that installed apps use', async () => {
  await renderProductionApp();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('diary.db');
});

it('stores the position of a capture', async () => {
  const { database } = await renderProductionApp();

  await capturePlot();

  expect(await database.getAllAsync('SELECT lat, lng FROM plots')).toEqual([
    { lat: 18.9, lng: 98.9 },
  ]);
});

it('stores the photo of a capture in the directory that installed apps use', async () => {
  const { database } = await renderProductionApp();

  await capturePlot();

  const [{ filePath }] = await database.getAllAsync('SELECT filePath FROM photos');
  expect(new File('file:///mock/document/diary', filePath).size).toBe(4);
});

it('mounts the Google map when this platform has a key', async () => {
  await renderProductionApp({ mapsKeyPlatform: Platform.OS });

  await capturePlot();

  expect(screen.UNSAFE_getByType(NativeMapView).props.provider).toBe('google');
});

it('mounts only the grid map when the key is for the other platform', async () => {
  await renderProductionApp({ mapsKeyPlatform: OTHER_PLATFORM });

  await capturePlot();

  expect(screen.UNSAFE_queryAllByType(GridMap)).toHaveLength(1);
  expect(screen.UNSAFE_queryAllByType(NativeMapView)).toHaveLength(0);
});

it('resolves a short link through expo/fetch', async () => {
  const { dependencies } = await renderProductionApp();
  mockResponse(302, { location: 'https://www.google.com/maps?q=18.9,98.9' });

  const url = await dependencies.linkResolver.resolve('https://maps.app.goo.gl/abc123');

  expect(url).toBe('https://www.google.com/maps?q=18.9,98.9');
});

it('identifies the app to the configured OSRM server', async () => {
  const { dependencies } = await renderProductionApp();
  mockResponse(503);

  await expect(
    dependencies.routingService.getRoute({ lat: 18.8, lng: 98.9 }, [{ lat: 18.9, lng: 99 }]),
  ).rejects.toThrow('HTTP 503');

  expect(fetch).toHaveBeenLastCalledWith(
    expect.stringContaining('https://osrm.example.com/route/'),
    expect.objectContaining({
      headers: expect.objectContaining({ 'User-Agent': 'LandPlotDiary/1.2.3' }),
    }),
  );
});
