import { memo } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ForegroundColour } from '../../src/styles/themes';
import { MAX_FONT_SCALE } from '../../src/styles/tokens';
import type { TypeVariant } from '../../src/styles/typeScale';
import { createThemedStyles } from '../../src/theme/createThemedStyles';

interface TypographyProps extends TextProps {
  variant?: TypeVariant;
  colour?: ForegroundColour;
  align?: 'center' | 'right';
}

export const Typography = memo(function Typography({
  variant = 'body',
  colour = 'textPrimary',
  align,
  style,
  ...textProps
}: TypographyProps) {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[styles[variant], styles[colour], align && styles[align], style]}
    />
  );
});

const useStyles = createThemedStyles(({ colours, typeScale }) => ({
  ...typeScale,
  textPrimary: { color: colours.textPrimary },
  textSubtle: { color: colours.textSubtle },
  accent: { color: colours.accent },
  onAccent: { color: colours.onAccent },
  error: { color: colours.error },
  success: { color: colours.success },
  warning: { color: colours.warning },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));
