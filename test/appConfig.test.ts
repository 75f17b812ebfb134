import { execFileSync } from 'node:child_process';

import createConfig from '../app.config';

function runExpo(args, variables) {
  return execFileSync('node_modules/.bin/expo', args, {
    encoding: 'utf8',
    stdio: 'pipe',
    timeout: 45_000,
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...variables },
  });
}

function introspectConfig(variables) {
  const output = runExpo(['config', '--type', 'introspect', '--json'], variables);
  const { extra, _internal } = JSON.parse(output);
  const { manifest } = _internal.modResults.android.manifest;
  const [application] = manifest.application;
  return { extra, manifest, application, infoPlist: _internal.modResults.ios.infoPlist };
}

function loadConfig(variables) {
  jest.replaceProperty(process, 'env', { ...process.env, ...variables });
  return createConfig();
}

const { extra, manifest, application, infoPlist } = introspectConfig({
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
});

afterEach(() => jest.restoreAllMocks());

describe('iOS', () => {
  test('asks for location, photos and camera only', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      // expo-dev-launcher's build phase removes this one from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationAlwaysUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('has no default permission text', () => {
    expect(JSON.stringify(infoPlist)).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test('runs in the background for location only', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('opens JSON and GPX files', () => {
    const typeIdentifiers = infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes;
    expect(typeIdentifiers).toEqual(['public.json', 'com.topografix.gpx']);
  });

  test('keeps the layout left to right in every language', () => {
    expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  test('refuses cleartext traffic to the internet', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('takes the Maps key from the environment', () => {
    expect(infoPlist.GMSApiKey).toBe('ios-key');
  });
});

describe('Android', () => {
  test('declares only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(permissions.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_MEDIA_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('opens JSON and GPX files', () => {
    const mimeTypes = application.activity[0]['intent-filter']
      .flatMap((filter) => filter.data ?? [])
      .map(({ $ }) => $['android:mimeType']);
    expect(mimeTypes).toEqual(expect.arrayContaining(['application/json', 'application/gpx+xml']));
  });

  test("uses the app's own backup rules, which include the logbook", () => {
    expect(application.$).toMatchObject({
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('requests the large heap that reading a large export needs', () => {
    expect(application.$['android:largeHeap']).toBe('true');
  });

  test('does not enable cleartext traffic', () => {
    expect(application.$).not.toHaveProperty('android:usesCleartextTraffic');
  });

  test('takes the Maps key from the environment', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });
});

test('tells the app that both Maps keys are present', () => {
  expect(extra.hasGoogleMapsKey).toEqual({ ios: true, android: true });
});

test('tells the app which Maps key is missing', () => {
  const config = loadConfig({ GOOGLE_MAPS_IOS_API_KEY: '', GOOGLE_MAPS_ANDROID_API_KEY: 'key' });
  expect(config.extra.hasGoogleMapsKey).toEqual({ ios: false, android: true });
});

test('a release build refuses a server URL without HTTPS', () => {
  const variables = { EXPO_PUBLIC_API_URL: 'http://api.example.com' };
  expect(() => runExpo(['export'], variables)).toThrow(
    'EXPO_PUBLIC_API_URL must start with https://',
  );
});

test.each(['https://api.example.com', ''])('a release build accepts the server URL "%s"', (url) => {
  expect(() => loadConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: url })).not.toThrow();
});
