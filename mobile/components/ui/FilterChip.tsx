import { useState } from 'react';
import { Chip } from './Chip';
import { OptionsSheet, resolveOptions, type OptionListProps, type OptionValue } from './OptionsSheet';

interface FilterChipProps<Value extends OptionValue> extends OptionListProps<Value> {
  label: string;
}

/** A chip that summarizes an optional selection and opens a sheet to change it. */
export function FilterChip<Value extends OptionValue>({
  label,
  isMultiple = true,
  ...listProps
}: FilterChipProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [firstValue, ...otherValues] = listProps.selectedValues;
  const isActive = firstValue !== undefined;
  const options = isActive ? resolveOptions(listProps.options) : [];
  const firstLabel = options.find(({ value }) => value === firstValue)?.label ?? String(firstValue);
  const summary = otherValues.length > 0 ? `${firstLabel} +${otherValues.length}` : firstLabel;
  return (
    <>
      <Chip
        label={isActive ? summary : label}
        aria-label={isActive ? `${label}: ${summary}` : label}
        isSelected={isActive}
        trailingIcon={isActive ? undefined : 'chevron-down'}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionsSheet
        {...listProps}
        title={label}
        isMultiple={isMultiple}
        isClearable
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
