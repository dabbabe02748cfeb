import { countCharacters } from '@hemlore/contract';
import type { StyleProp, ViewStyle } from 'react-native';
import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';
import { Typography } from './Typography';

/** The fraction of `maxCharacterCount` from which a single-line field shows its character count. */
const COUNTER_THRESHOLD = 0.7;

export interface TextFieldProps
  extends Omit<InputBoxProps, 'leading' | 'isInvalid'>, Pick<FieldProps, 'label' | 'error' | 'hint' | 'isSuggested'> {
  value: string;
  /** Drives the character count only. Longer text is kept, so that validation can report it. */
  maxCharacterCount?: number;
  prefix?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  isSuggested,
  maxCharacterCount,
  prefix,
  containerStyle,
  ...inputProps
}: TextFieldProps) {
  const characterCount = countCharacters(inputProps.value);
  const counter = maxCharacterCount !== undefined &&
    (inputProps.multiline || characterCount >= maxCharacterCount * COUNTER_THRESHOLD) && (
      <Typography variant="caption" colour={characterCount > maxCharacterCount ? 'error' : 'textSubtle'}>
        {characterCount}/{maxCharacterCount}
      </Typography>
    );
  return (
    <Field
      role="none"
      label={label}
      error={error}
      hint={hint}
      isSuggested={isSuggested}
      counter={counter}
      style={containerStyle}
    >
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        leading={prefix ? <Typography colour="textSubtle">{prefix}</Typography> : null}
        {...inputProps}
      />
    </Field>
  );
}
