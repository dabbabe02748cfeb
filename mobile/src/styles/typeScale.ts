import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
  extraBold: 'Roboto_800ExtraBold',
  serif: 'PlayfairDisplay_700Bold',
} as const;

const { medium, bold, extraBold, serif } = FONT_FAMILIES;

export const SANS_TYPE_SCALE = {
  display: { fontFamily: extraBold, fontSize: 32, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontFamily: extraBold, fontSize: 24, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: bold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: bold, fontSize: 11, lineHeight: 14, letterSpacing: 0.6, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof SANS_TYPE_SCALE;
export type TypeScale = Record<TypeVariant, TextStyle>;

const serifStyle: TextStyle = { fontFamily: serif, fontVariant: ['lining-nums'] };

/** Playfair Display has longer descenders than Roboto, which Android clips at Roboto's line heights. */
export const SERIF_TITLE_TYPE_SCALE: TypeScale = {
  ...SANS_TYPE_SCALE,
  display: { ...SANS_TYPE_SCALE.display, ...serifStyle, lineHeight: 40 },
  title: { ...SANS_TYPE_SCALE.title, ...serifStyle, lineHeight: 30 },
};
