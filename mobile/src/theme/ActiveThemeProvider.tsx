import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, Platform } from 'react-native';
import { useThemeName } from '../store/useThemeName';
import { THEMES } from '../styles/themes';
import { ThemeContext } from './useTheme';

/** Provides the user's theme, and applies it to the status bar, the root view and system dialogs. */
export function ActiveThemeProvider({ children }: PropsWithChildren) {
  const theme = THEMES[useThemeName()];

  useEffect(() => {
    void setBackgroundColorAsync(theme.colours.background);
    const colourScheme = theme.isDark ? 'dark' : 'light';
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = colourScheme;
    else Appearance.setColorScheme(colourScheme);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
