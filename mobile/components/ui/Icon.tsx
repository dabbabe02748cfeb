import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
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

/** A decorative glyph, hidden from assistive technology. */
export const Icon = memo(function Icon({ name, size = 20, colour = 'textPrimary', fixedColour }: IconProps) {
  const { colours } = useTheme();
  return <Ionicons name={name} size={size} color={fixedColour ?? colours[colour]} aria-hidden />;
});
