import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { BORDER_WIDTH, FIELD_HEIGHT, MAX_FONT_SCALE, spacing } from '../../src/styles/tokens';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { useTheme } from '../../src/theme/useTheme';

export type InputHandle = TextInput;

export interface InputBoxProps extends TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<InputHandle>;
}

/** The bordered text input that `TextField` and `SearchField` share. */
export function InputBox({ leading, trailing, isInvalid, onFocus, onBlur, style, ...inputProps }: InputBoxProps) {
  const styles = useInputBoxStyles();
  const { colours, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        aria-invalid={isInvalid}
        placeholderTextColor={colours.textPlaceholder}
        cursorColor={colours.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

export const useInputBoxStyles = createThemedStyles(({ colours, radii, typeScale }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: BORDER_WIDTH,
    borderColor: colours.outline,
    backgroundColor: colours.surfaceRecessed,
  },
  focused: { borderColor: colours.accent },
  invalid: { borderColor: colours.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT - 2 * BORDER_WIDTH,
    padding: 0,
    color: colours.textPrimary,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: spacing.md,
    lineHeight: typeScale.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
