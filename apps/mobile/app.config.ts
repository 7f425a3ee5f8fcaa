import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.flightlogger.mobile';
const BRAND_COLOR = '#0b63c5';

if (
  process.env.EAS_BUILD_PROFILE?.match(/preview|production/) &&
  !process.env.EXPO_PUBLIC_SERVER_URL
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
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
    },
  },
  android: {
    package: APPLICATION_ID,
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
  ],
};

export default config;
