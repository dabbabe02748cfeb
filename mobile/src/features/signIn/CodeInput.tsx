import { SIGN_IN_CODE_LENGTH } from '@hemlore/contract';
import type { RefObject } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { BORDER_WIDTH, FIELD_HEIGHT } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';

interface CodeInputProps {
  inputRef: RefObject<OtpInputRef | null>;
  /** The accessible name. */
  label: string;
  onChange: (code: string) => void;
  onFilled: (code: string) => void;
}

export function CodeInput({ inputRef, label, onChange, onFilled }: CodeInputProps) {
  const styles = useStyles();
  const { colours, isDark } = useTheme();
  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={SIGN_IN_CODE_LENGTH}
      focusColor={colours.accent}
      hideStick
      theme={styles}
      onTextChange={onChange}
      onFilled={onFilled}
      textProps={{ maxFontSizeMultiplier: 1.3 }}
      textInputProps={{
        'aria-label': label,
        autoComplete: 'one-time-code',
        keyboardAppearance: isDark ? 'dark' : 'light',
        // The library's `maxLength` would truncate a pasted code before its spaces are removed.
        maxLength: undefined,
        onChangeText: (text) => inputRef.current?.setValue(text.normalize('NFKC').replace(/\D/g, '')),
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colours, radii, typeScale }) => ({
  containerStyle: { gap: 6 },
  pinCodeContainerStyle: {
    flex: 1,
    width: 'auto',
    height: FIELD_HEIGHT,
    borderRadius: radii.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colours.outline,
    backgroundColor: colours.surfaceRecessed,
  },
  pinCodeTextStyle: { ...typeScale.title, color: colours.textPrimary },
}));
