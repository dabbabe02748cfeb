import type { ThemeName } from '@hemlore/contract';
import type { ViewStyle } from 'react-native';
import { OVERLAY_COLOURS, PALETTES, type Palette } from './palettes';
import { BORDER_WIDTH } from './tokens';
import { SANS_TYPE_SCALE, SERIF_TITLE_TYPE_SCALE, type TypeScale } from './typeScale';

export type ForegroundColour = 'textPrimary' | 'textSubtle' | 'accent' | 'onAccent' | 'error' | 'success' | 'warning';

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  /** `background` is the first of `backgroundStops`. */
  colours: Palette & { background: string };
  radii: Record<'sm' | 'md' | 'lg' | 'xl' | 'pill', number>;
  typeScale: TypeScale;
  surfaces: Record<'recessed' | 'card' | 'floating', ViewStyle>;
}

interface ThemeOptions {
  isDark?: boolean;
  radiusScale?: number;
  pillRadius?: number;
  typeScale?: TypeScale;
}

function createTheme(
  name: ThemeName,
  { isDark = false, radiusScale = 1, pillRadius = 999, typeScale = SANS_TYPE_SCALE }: ThemeOptions = {},
): Theme {
  const palette = PALETTES[name];
  return {
    name,
    isDark,
    typeScale,
    colours: { ...palette, background: palette.backgroundStops[0] },
    radii: { sm: 8 * radiusScale, md: 12 * radiusScale, lg: 16 * radiusScale, xl: 24 * radiusScale, pill: pillRadius },
    surfaces: {
      recessed: {
        backgroundColor: palette.surfaceRecessed,
        borderWidth: BORDER_WIDTH,
        borderTopColor: palette.bevelShadow,
        borderLeftColor: palette.bevelShadow,
        borderBottomColor: palette.bevelHighlight,
        borderRightColor: palette.bevelHighlight,
      },
      card: { backgroundColor: palette.surface, borderWidth: BORDER_WIDTH, borderColor: palette.outline },
      floating: { boxShadow: `0 8px 24px ${OVERLAY_COLOURS.shadow}` },
    },
  };
}

export const THEMES: Record<ThemeName, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark', { isDark: true }),
  editorial: createTheme('editorial', { radiusScale: 0.25, pillRadius: 5, typeScale: SERIF_TITLE_TYPE_SCALE }),
  pastel: createTheme('pastel', { radiusScale: 1.25 }),
};
