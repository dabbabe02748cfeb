import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { useMemo, type PropsWithChildren } from 'react';
import { useTheme } from './useTheme';

/** Gives navigators the theme's background, which is visible during screen transitions. Mount it inside the router. */
export function NavigatorThemeProvider({ children }: PropsWithChildren) {
  const { colours, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colours.background } }),
    [colours, isDark],
  );
  return <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>;
}
