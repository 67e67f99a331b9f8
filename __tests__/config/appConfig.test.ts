import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const LANGUAGES = ['th', 'en', 'zh-Hans', 'zh-Hant', 'ru', 'ja', 'ko'];
const PROMPT_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Runs the config plugins with only `variables` set, ignoring the developer's own `.env`. */
function introspectConfig(variables = {}) {
  const output = execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
    {
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...variables },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, infoPlist: ios.infoPlist, manifest, application: manifest.application[0] };
}

function listPermissions({ manifest }, { isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

function getNativeMapsKeys({ application, infoPlist }) {
  const androidEntry = application['meta-data'].find(
    ({ $: attributes }) => attributes['android:name'] === 'com.google.android.geo.API_KEY',
  );
  return { android: androidEntry?.$['android:value'], ios: infoPlist.GMSApiKey };
}

describe('without environment variables', () => {
  let build;

  beforeAll(() => {
    build = introspectConfig();
  });

  it('disables Android cloud backup', () => {
    expect(build.application.$['android:allowBackup']).toBe('false');
  });

  it('adds only the Android permissions that the app uses', () => {
    expect(listPermissions(build, { isBlocked: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('blocks the unused Android permissions of the template and the libraries', () => {
    expect(listPermissions(build, { isBlocked: true })).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('declares only the iOS prompts that the app uses', () => {
    // expo-dev-client removes its local network prompt from release builds.
    const promptKeys = Object.keys(build.infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );

    expect(promptKeys.sort()).toEqual(PROMPT_KEYS);
  });

  it('declares the seven languages to iOS', () => {
    expect(build.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  it.each(LANGUAGES)('has every iOS prompt in %s', (language) => {
    const { ios: prompts } = JSON.parse(readFileSync(build.config.locales[language], 'utf8'));

    expect(Object.keys(prompts)).toEqual(PROMPT_KEYS);
  });

  it('forbids cleartext requests on iOS', () => {
    expect(build.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('includes the settings in iOS device backups', () => {
    expect(build.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('locks the portrait orientation', () => {
    expect(build.application.activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  it('follows the system colour scheme', () => {
    expect(build.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('refers only to images that exist', () => {
    const imagePaths = JSON.stringify(build.config).match(/\.\/assets\/[^"]+/g);

    expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
  });

  it('uses the public OSRM server and no Maps key', () => {
    expect(build.config.extra).toEqual({
      osrmBaseUrl: 'https://router.project-osrm.org',
      hasGoogleMapsKey: { android: false, ios: false },
    });
  });
});

describe('with environment variables', () => {
  it('enables Google Maps on Android alone with an Android key', () => {
    const build = introspectConfig({ GOOGLE_MAPS_ANDROID_API_KEY: 'android-key' });

    expect(getNativeMapsKeys(build)).toEqual({ android: 'android-key', ios: undefined });
    expect(build.config.extra.hasGoogleMapsKey).toEqual({ android: true, ios: false });
  });

  it('enables Google Maps on iOS alone with an iOS key', () => {
    const build = introspectConfig({ GOOGLE_MAPS_IOS_API_KEY: 'ios-key' });

    expect(getNativeMapsKeys(build)).toEqual({ android: undefined, ios: 'ios-key' });
    expect(build.config.extra.hasGoogleMapsKey).toEqual({ android: false, ios: true });
  });

  it('treats blank values as unset', () => {
    const { config } = introspectConfig({
      GOOGLE_MAPS_ANDROID_API_KEY: ' ',
      GOOGLE_MAPS_IOS_API_KEY: '',
      OSRM_BASE_URL: '',
    });

    expect(config.extra).toEqual({
      osrmBaseUrl: 'https://router.project-osrm.org',
      hasGoogleMapsKey: { android: false, ios: false },
    });
  });

  it('takes the OSRM server from OSRM_BASE_URL', () => {
    const { config } = introspectConfig({ OSRM_BASE_URL: 'https://osrm.example.com' });

    expect(config.extra.osrmBaseUrl).toBe('https://osrm.example.com');
  });

  it('rejects a cleartext OSRM_BASE_URL, which a release build cannot request', () => {
    expect(() => introspectConfig({ OSRM_BASE_URL: 'http://osrm.example.com' })).toThrow(
      'OSRM_BASE_URL must be an https URL',
    );
  });
});
