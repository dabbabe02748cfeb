import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField, type TextFieldProps } from '../../../components/ui/TextField';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { SuggestionChips } from './SuggestionChips';
import { TEXT_FIELD_PROPS } from './textFieldProps';
import { useFormField } from './useFormField';

interface GarmentTextFieldProps extends Partial<Pick<TextFieldProps, 'label' | 'placeholder' | 'hint' | 'prefix'>> {
  name: keyof typeof TEXT_FIELD_PROPS;
  suggestions?: readonly string[];
  /** A narrow field on the same line. */
  adjacentField?: ReactNode;
}

export function GarmentTextField({ name, suggestions = [], adjacentField, ...overrides }: GarmentTextFieldProps) {
  const { value, onChange, registerFocusTarget, ...fieldState } = useFormField(name);
  // Suggestions stay after a blur: removing them would move the control that the user is pressing.
  const [areSuggestionsShown, setAreSuggestionsShown] = useState(false);

  function changeText(text: string, isSuggestion = false) {
    setAreSuggestionsShown(!isSuggestion);
    onChange(text);
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <TextField
          {...TEXT_FIELD_PROPS[name]}
          {...overrides}
          {...fieldState}
          ref={registerFocusTarget}
          value={String(value ?? '')}
          onChangeText={changeText}
          onFocus={() => setAreSuggestionsShown(true)}
          containerStyle={layout.fill}
        />
        {adjacentField ? <View style={styles.adjacentField}>{adjacentField}</View> : null}
      </View>
      {areSuggestionsShown && <SuggestionChips suggestions={suggestions} onSelect={(text) => changeText(text, true)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  adjacentField: { width: '32%' },
});
