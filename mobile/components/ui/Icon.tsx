import Ionicons from '@expo/vector-icons/Ionicons';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { ForegroundColour } from '../../src/styles/themes';
import { useTheme } from '../../src/theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ForegroundColour;
  /** Overrides `colour` on a background that does not follow the theme. */
  fixedColour?: string;
}

const getIconStyle = weakMapMemoize(
  (fontSize: number, color: string) =>
    StyleSheet.create({ icon: { fontFamily: Ionicons.getFontFamily(), fontSize, color, userSelect: 'none' } }).icon,
);

/** A decorative glyph, hidden from assistive technology. As text, it saves two components and three inline styles. */
export const Icon = memo(function Icon({ name, size = 20, colour = 'textPrimary', fixedColour }: IconProps) {
  const { colours } = useTheme();
  return (
    <Text aria-hidden allowFontScaling={false} style={getIconStyle(size, fixedColour ?? colours[colour])}>
      {String.fromCodePoint(Number(Ionicons.getRawGlyphMap()[name]))}
    </Text>
  );
});
