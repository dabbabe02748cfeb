import '@expo/metro-runtime';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { parseApiUrl } from '../../mobile/src/config/apiUrl';
import { createNativeServices } from '../../mobile/src/platform/nativeServices';
import type { CrashReporter } from '../../mobile/src/platform/platformServices';
import { registerApp } from '../../mobile/src/registerApp';
import { createBrowserServices } from './browserServices';
import { withInitialSession } from './initialSession';

declare global {
  /** Set by the page that hosts an export, so that one export works with any API address. */
  var hemloreApiUrl: string | undefined;
}

const consoleCrashReporter: CrashReporter = {
  setUserId() {},
  recordError: (error) => console.warn('Crash report:', error),
};

// In a browser, social sign-in ends with this page in a popup, which passes its URL to the page that opened it.
maybeCompleteAuthSession();

const apiUrl = parseApiUrl(globalThis.hemloreApiUrl ?? process.env.EXPO_PUBLIC_API_URL);

// Expo Go has every native module that the app uses, except Crashlytics.
registerApp(
  apiUrl,
  Platform.OS === 'web'
    ? withInitialSession(createBrowserServices(consoleCrashReporter))
    : createNativeServices(apiUrl, consoleCrashReporter),
);
