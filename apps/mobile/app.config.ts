import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.flightlogger.mobile';
const BRAND_COLOR = '#0b63c5';
const BAROMETER_PURPOSE = 'The vario uses the barometer to measure your climb.';
const IGC_TYPE_IDENTIFIER = 'org.fai.igc';
const IGC_MEDIA_TYPES = ['application/vnd.fai.igc', 'application/x-igc', 'application/igc'];

if (
  process.env.EAS_BUILD_PROFILE?.match(/preview|production/) &&
  !process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('https://')
) {
  throw new Error(
    'Set EXPO_PUBLIC_SERVER_URL to the HTTPS address of the server for a release build',
  );
}

const config: ExpoConfig = {
  name: 'Flight Logger',
  slug: 'flight-logger',
  scheme: 'flightlogger',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  // Each screen sets its own orientation.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  // Expo issues push tokens for a project. An EAS build worker has only the second variable.
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID ?? process.env.EAS_BUILD_PROJECT_ID } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Lets the push of an SOS through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      // The location and audio plugins add their own modes.
      UIBackgroundModes: ['bluetooth-central'],
      // The app receives a copy of an opened file, which needs no security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: IGC_TYPE_IDENTIFIER,
          UTTypeDescription: 'IGC flight track',
          UTTypeConformsTo: ['public.data'],
          UTTypeTagSpecification: {
            'public.filename-extension': ['igc'],
            'public.mime-type': IGC_MEDIA_TYPES,
          },
        },
      ],
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'IGC flight track',
          LSHandlerRank: 'Default',
          LSItemContentTypes: [IGC_TYPE_IDENTIFIER],
        },
        // IGC has no standard identifier, and iOS may use the one that another app declares.
        {
          CFBundleTypeName: 'Flight archive or task',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['public.zip-archive', 'public.data'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    // The path of the Firebase project's file. Without it, Android receives no push.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    permissions: [
      // The location task schedules persisted jobs, which crashes without this permission.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // Without this, expo-sensors reads the barometer at 5 Hz.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
    ],
    // Expo's template and libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    // A content URI often has no extension, and most senders give an IGC file a generic type.
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [
          ...IGC_MEDIA_TYPES,
          'application/octet-stream',
          'application/xctsk',
          'application/zip',
          'text/plain',
        ].map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 220, backgroundColor: BRAND_COLOR },
    ],
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    [
      'expo-camera',
      {
        cameraPermission: 'The camera is used to scan the QR code of a task.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position is used to record your flights, and is shared only with whom you choose.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: BAROMETER_PURPOSE,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-sensors', { motionPermission: BAROMETER_PURPOSE }],
    [
      'react-native-ble-manager',
      { bluetoothAlwaysPermission: 'Bluetooth is used to read your vario.' },
    ],
    ['expo-notifications', { icon: './assets/icon-foreground.png', color: BRAND_COLOR }],
    [
      'react-native-audio-api',
      {
        // The location service already keeps the process running.
        androidForegroundService: false,
        androidPermissions: [],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
  ],
};

export default config;
