import type { Colour, ThemeName } from '@hemlore/contract';

export interface Palette {
  /** More than one stop makes the background a gradient. */
  backgroundStops: readonly [string, ...string[]];
  surface: string;
  surfaceRecessed: string;
  outline: string;
  bevelShadow: string;
  bevelHighlight: string;
  textPrimary: string;
  textSubtle: string;
  /** For use on `surfaceRecessed` only. */
  textPlaceholder: string;
  accent: string;
  onAccent: string;
  accentContainer: string;
  error: string;
  success: string;
  warning: string;
}

export const PALETTES: Record<ThemeName, Palette> = {
  light: {
    backgroundStops: ['#FFFFFF'],
    surface: '#FFFFFF',
    surfaceRecessed: '#EDF0F6',
    outline: '#D6DCE8',
    bevelShadow: '#D6DCE8',
    bevelHighlight: '#F8FAFD',
    textPrimary: '#0A0C16',
    textSubtle: '#4B5568',
    textPlaceholder: '#646C7D',
    accent: '#7A22CE',
    onAccent: '#FFFFFF',
    accentContainer: '#EEE1FD',
    error: '#C0202F',
    success: '#14703B',
    warning: '#8A5300',
  },
  dark: {
    backgroundStops: ['#0A0B11'],
    surface: '#141822',
    surfaceRecessed: '#1B2130',
    outline: '#283043',
    bevelShadow: '#07080D',
    bevelHighlight: '#283043',
    textPrimary: '#FFFFFF',
    textSubtle: '#AEB9CB',
    textPlaceholder: '#838EA2',
    accent: '#C79BFF',
    onAccent: '#1B0735',
    accentContainer: '#33204F',
    error: '#FF8E96',
    success: '#63D693',
    warning: '#F5BE5B',
  },
  editorial: {
    backgroundStops: ['#FAF6EE', '#EBE1CE'],
    surface: '#FFFCF6',
    surfaceRecessed: '#EDE4D3',
    outline: '#D5C8B0',
    bevelShadow: '#D5C8B0',
    bevelHighlight: '#FFFCF6',
    textPrimary: '#1A140D',
    textSubtle: '#5C5142',
    textPlaceholder: '#6F6453',
    accent: '#8A1C2B',
    onAccent: '#FFFCF6',
    accentContainer: '#F1DAD5',
    error: '#AE2A12',
    success: '#2B6535',
    warning: '#7D4C00',
  },
  pastel: {
    backgroundStops: ['#FFE9F1', '#ECE6FF', '#E0F5EF'],
    surface: '#FFFBFE',
    surfaceRecessed: '#F5ECFA',
    outline: '#E2D2EE',
    bevelShadow: '#E2D2EE',
    bevelHighlight: '#FFFFFF',
    textPrimary: '#2C1F3D',
    textSubtle: '#5F5175',
    textPlaceholder: '#736588',
    accent: '#A52C6B',
    onAccent: '#FFFFFF',
    accentContainer: '#FDDCEC',
    error: '#B71F35',
    success: '#186B52',
    warning: '#855000',
  },
};

export const SWATCH_COLOURS: Record<Colour, string> = {
  black: '#17171A',
  white: '#FFFFFF',
  grey: '#8B8E98',
  beige: '#DCC9A6',
  brown: '#7A4A2B',
  red: '#C62836',
  pink: '#F29BB9',
  orange: '#EF7D1F',
  yellow: '#F4D03C',
  green: '#3E8B4F',
  blue: '#3B7DDD',
  navy: '#1D2951',
  purple: '#7B3FB0',
  gold: '#C9A236',
  silver: '#C4C8D0',
};

/** Colours drawn over photos and swatches, identical in every theme. */
export const OVERLAY_COLOURS = {
  black: '#000000',
  white: '#FFFFFF',
  swatchOutline: 'rgba(128, 128, 128, 0.35)',
  shadow: 'rgba(10, 12, 22, 0.18)',
} as const;
