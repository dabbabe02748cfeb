import { createContext, use } from 'react';
import { THEMES, type Theme } from '../styles/themes';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
