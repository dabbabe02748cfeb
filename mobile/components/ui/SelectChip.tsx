import { useState } from 'react';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { OptionsSheet, type OptionValue, type SelectOption } from './OptionsSheet';

interface SelectChipProps<Value extends OptionValue> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  icon?: IconName;
}

/** A chip that shows a required single selection and opens a sheet to change it. */
export function SelectChip<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  icon,
}: SelectChipProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? label;
  return (
    <>
      <Chip
        label={selectedLabel}
        aria-label={`${label}: ${selectedLabel}`}
        icon={icon}
        trailingIcon={icon ? undefined : 'chevron-down'}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionsSheet
        title={label}
        options={options}
        selectedValues={[value]}
        onChange={([selectedValue = value]) => onChange(selectedValue)}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
