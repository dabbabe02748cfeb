import type { ThemeName } from '@hemlore/contract';
import { StyleSheet } from 'react-native';
import type { Theme } from '../styles/themes';
import { useTheme } from './useTheme';

/** Returns a hook that yields the active theme's styles. `createStyles` runs at most once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (stylesByTheme[theme.name] ??= StyleSheet.create(createStyles(theme)));
  };
}
