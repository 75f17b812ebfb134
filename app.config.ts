import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

const BACKGROUND_COLOR = '#0F1115';
const GPX_TYPE_IDENTIFIER = 'com.topografix.gpx';
// Android has no registered type for GPX, so most apps send such a file as a generic one.
const IMPORTED_MIME_TYPES = [
  'application/json',
  'application/gpx+xml',
  'application/gpx',
  'application/octet-stream',
];
const BACKGROUND_LOCATION_TEXT =
  'While you record a tour, Wendlog follows your route even when the screen is off.';

const ios: ExpoConfig['ios'] = {
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    // A development build reaches Metro and the API over the local network.
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    // iOS then copies an opened file to the app's Inbox, where the import reads and deletes it.
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'Tours',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: ['public.json', GPX_TYPE_IDENTIFIER],
      },
    ],
    UTImportedTypeDeclarations: [
      {
        UTTypeIdentifier: GPX_TYPE_IDENTIFIER,
        UTTypeDescription: 'GPS Exchange Format',
        UTTypeConformsTo: ['public.xml'],
        UTTypeTagSpecification: {
          'public.filename-extension': ['gpx'],
          'public.mime-type': ['application/gpx+xml'],
        },
      },
    ],
  },
};

const android: ExpoConfig['android'] = {
  adaptiveIcon: {
    foregroundImage: './assets/adaptive-icon.png',
    monochromeImage: './assets/monochrome-icon.png',
    backgroundColor: BACKGROUND_COLOR,
  },
  permissions: [
    // expo-location shows a notification while it records, and does not declare this.
    'android.permission.POST_NOTIFICATIONS',
    // expo-task-manager schedules persisted jobs, which need this, and does not declare it.
    'android.permission.RECEIVE_BOOT_COMPLETED',
  ],
  blockedPermissions: [
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      data: IMPORTED_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
    },
  ],
};

const plugins: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-splash-screen',
    { image: './assets/splash.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Wendlog uses your location to add the place where you are and to record your route.',
      locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_TEXT,
      locationAlwaysPermission: BACKGROUND_LOCATION_TEXT,
      motionUsagePermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: './assets/notification-icon.png',
    },
  ],
  [
    'expo-media-library',
    {
      photosPermission:
        'Wendlog shows the photos you took at each place. They are never copied or uploaded.',
      savePhotosPermission: false,
      isAccessMediaLocationEnabled: true,
      preventAutomaticLimitedAccessAlert: true,
      granularPermissions: ['photo'],
    },
  ],
  [
    'expo-camera',
    {
      cameraPermission: 'Wendlog uses the camera to scan the QR code of a shared tour.',
      microphonePermission: false,
      recordAudioAndroid: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  // The text is English. A mirrored layout would also shift markers and callouts off their places.
  ['expo-localization', { supportsRTL: false }],
  'expo-sqlite',
  './plugins/withAndroidBackup',
  './plugins/withLargeHeap',
];

function checkReleaseApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === 'production' && apiUrl && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release build: ${apiUrl}`);
  }
}

/** Reads the environment on each call: Expo can load this file before it sets NODE_ENV or .env. */
export default function createConfig(): ExpoConfig {
  checkReleaseApiUrl();
  const applicationId = process.env.APPLICATION_ID || 'app.wendlog';
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  const config: ExpoConfig = {
    name: 'Wendlog',
    slug: 'wendlog',
    scheme: 'wendlog',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    ios: { ...ios, bundleIdentifier: applicationId },
    android: { ...android, package: applicationId },
    plugins: [...plugins, ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }]],
    extra: {
      hasGoogleMapsKey: {
        ios: Boolean(iosGoogleMapsApiKey),
        android: Boolean(androidGoogleMapsApiKey),
      },
    },
  };

  // expo-task-manager adds the background mode "fetch", which the app does not use.
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ['location'];
    return modConfig;
  });
}
