import { Stack, useSitemap, type NativeStackNavigationOptions } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSession } from '../auth/useSession';
import { usePhotoRecovery } from '../features/bulkAdd/usePhotoRecovery';
import { NavigatorThemeProvider } from '../theme/NavigatorThemeProvider';
import { useBundledFonts } from '../theme/useBundledFonts';
import { renderScreenLayout } from './renderScreenLayout';

const TABS_ROUTE = '(tabs)';
const SIGN_IN_ROUTE = '(auth)/sign-in';
const PROFILE_SETUP_ROUTE = '(auth)/profile-setup';
/** Every route that does not match requires a signed-in user with a complete profile. */
const NON_MEMBER_ROUTE_PATTERN = /^(\(auth\)\/|legal\/|\+not-found$)/;

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // In a browser, `card` sets `display: none` on covered screens, so their lists would measure zero and lose their offset.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

function useMemberRouteNames(): string[] {
  const routeNames = (useSitemap()?.children ?? [])
    .filter(({ isInternal }) => !isInternal)
    .map(({ contextKey }) => contextKey.replace(/^\.\/|(\/_layout)?\.tsx$/g, ''));
  return [TABS_ROUTE, ...routeNames.filter((name) => name !== TABS_ROUTE && !NON_MEMBER_ROUTE_PATTERN.test(name))];
}

/** When a guard removes the current route, the stack opens its first available screen. */
export function RootNavigator() {
  const { status, account } = useSession();
  const memberRouteNames = useMemberRouteNames();
  const isMotionReduced = useReducedMotion();
  const isReady = useBundledFonts() && status !== 'restoring';
  const isSignedIn = status === 'signedIn';
  const hasProfile = Boolean(account?.handle);
  usePhotoRecovery();

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <NavigatorThemeProvider>
      <Stack
        screenOptions={{ ...SCREEN_OPTIONS, animation: isMotionReduced ? 'fade' : 'default' }}
        screenLayout={renderScreenLayout}
      >
        <Stack.Protected guard={isSignedIn && hasProfile}>
          {memberRouteNames.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !hasProfile}>
          <Stack.Screen name={PROFILE_SETUP_ROUTE} />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name={SIGN_IN_ROUTE} />
        </Stack.Protected>
      </Stack>
    </NavigatorThemeProvider>
  );
}
