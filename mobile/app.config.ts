import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.hemlore';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const BRAND_COLOUR = '#7A22CE';
/** Android's default of 6 MB cannot hold the offline copy of a large closet. */
const ASYNC_STORAGE_SIZE_MB = 200;

const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;
if (Boolean(GOOGLE_SERVICES_JSON) !== Boolean(GOOGLE_SERVICES_PLIST)) {
  throw new Error('Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST to enable Crashlytics, or neither');
}
if (!/^[1-9]\d*$/.test(BUILD_NUMBER)) {
  throw new Error(`BUILD_NUMBER must be a positive integer, received "${BUILD_NUMBER}"`);
}

const withAsyncStorageSize: ConfigPlugin<number> = (config, sizeMb) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return gradleConfig;
  });

const config: ExpoConfig = {
  name: 'Hemlore',
  slug: 'hemlore',
  scheme: 'hemlore',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOUR,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOUR,
    },
    // A backup would copy private pieces off the device, and restoring one would replay an old mutation queue.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.ACCESS_WIFI_STATE'],
  },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOUR }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Hemlore uses the camera to photograph your pieces and take your profile picture.',
        photosPermission: 'Hemlore uses the photos you choose for your pieces and your profile picture.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    // React Native Firebase installs its SDK with Swift Package Manager, which requires dynamic frameworks.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ...(GOOGLE_SERVICES_JSON ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
  ],
};

export default withAsyncStorageSize(config, ASYNC_STORAGE_SIZE_MB);
