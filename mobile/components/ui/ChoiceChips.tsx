import { View } from 'react-native';
import { layout } from '../../src/styles/layout';
import { Chip } from './Chip';

interface ChoiceChipsProps<Value extends string> {
  options: readonly Value[];
  /** Without labels, each option shows its value. */
  labels?: Record<Value, string>;
  /** A list makes the chips checkboxes; a single value, or none, makes them radio buttons. */
  selected: Value[] | Value | null | undefined;
  onToggle: (value: Value) => void;
}

export function ChoiceChips<Value extends string>({ options, labels, selected, onToggle }: ChoiceChipsProps<Value>) {
  const isMultiple = Array.isArray(selected);
  return (
    <View style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={option}
          role={isMultiple ? 'checkbox' : 'radio'}
          label={labels?.[option] ?? option}
          isSelected={isMultiple ? selected.includes(option) : selected === option}
          onPress={() => onToggle(option)}
        />
      ))}
    </View>
  );
}
