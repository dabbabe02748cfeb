import { compactText } from '@hemlore/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { toggleItem } from '../../src/collections/toggleItem';
import { formatNumber } from '../../src/format/numbers';
import { layout } from '../../src/styles/layout';
import { Button } from './Button';
import { useDeferredItems } from './Deferred';
import { SearchField } from './SearchField';
import { SelectableRow, type OptionContent } from './SelectableRow';
import { Sheet, type SheetProps } from './Sheet';
import { Typography } from './Typography';

const MAX_UNSEARCHABLE_OPTION_COUNT = 16;
const MAX_RENDERED_OPTION_COUNT = 60;
/** The rows that fill a sheet on a phone. */
const INITIAL_OPTION_COUNT = 10;

export type OptionValue = string | number;

export interface SelectOption<Value extends OptionValue = string> extends OptionContent {
  value: Value;
}

export interface OptionListProps<Value extends OptionValue> {
  /** A function is called only while the options are displayed. It must cache its result. */
  options: readonly SelectOption<Value>[] | (() => readonly SelectOption<Value>[]);
  selectedValues: readonly Value[];
  onChange: (values: Value[]) => void;
  isMultiple?: boolean;
  emptyMessage?: string;
}

interface OptionsSheetProps<Value extends OptionValue>
  extends OptionListProps<Value>, Pick<SheetProps, 'isVisible' | 'onClose' | 'onClosed' | 'title'> {
  /** Shows Clear and Done buttons. Defaults to `isMultiple`. */
  isClearable?: boolean;
}

export function resolveOptions<Value extends OptionValue>(options: OptionListProps<Value>['options']) {
  return typeof options === 'function' ? options() : options;
}

function OptionList<Value extends OptionValue>({
  title,
  options: optionSource,
  selectedValues,
  onChange,
  onClose,
  isMultiple,
  emptyMessage = 'Nothing to choose from yet.',
}: OptionsSheetProps<Value>) {
  const options = resolveOptions(optionSource);
  const [searchText, setSearchText] = useState('');
  const searchKey = compactText(searchText);
  const matchingOptions = searchKey ? options.filter(({ label }) => compactText(label).includes(searchKey)) : options;
  const listedOptions = matchingOptions.filter(
    ({ value }, index) => index < MAX_RENDERED_OPTION_COUNT || selectedValues.includes(value),
  );
  const omittedCount = matchingOptions.length - listedOptions.length;
  const renderedOptions = useDeferredItems(listedOptions, INITIAL_OPTION_COUNT);

  function selectValue(value: Value) {
    if (isMultiple) {
      onChange(toggleItem(selectedValues, value));
    } else {
      onChange([value]);
      onClose();
    }
  }

  return (
    <>
      {options.length > MAX_UNSEARCHABLE_OPTION_COUNT && (
        <SearchField label="Search options" placeholder="Search" value={searchText} onChangeText={setSearchText} />
      )}
      {renderedOptions.length > 0 ? (
        <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={title}>
          {renderedOptions.map((option) => (
            <SelectableRow
              key={option.value}
              option={option}
              role={isMultiple ? 'checkbox' : 'radio'}
              isSelected={selectedValues.includes(option.value)}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </View>
      ) : (
        <Typography colour="textSubtle">
          {options.length > 0 ? 'Nothing matches that search.' : emptyMessage}
        </Typography>
      )}
      {omittedCount > 0 && (
        <Typography variant="secondary" colour="textSubtle" align="center">
          Search to see {formatNumber(omittedCount)} more.
        </Typography>
      )}
    </>
  );
}

export function OptionsSheet<Value extends OptionValue>(props: OptionsSheetProps<Value>) {
  const { isVisible, onClose, onClosed, title, selectedValues, onChange, isMultiple, isClearable = isMultiple } = props;
  const footer = isClearable && (
    <View style={layout.row}>
      <Button
        label="Clear"
        variant="recessed"
        size="large"
        disabled={selectedValues.length === 0}
        onPress={() => onChange([])}
        style={layout.fill}
      />
      <Button label="Done" size="large" onPress={onClose} style={layout.fill} />
    </View>
  );
  return (
    <Sheet isVisible={isVisible} onClose={onClose} onClosed={onClosed} title={title} footer={footer}>
      <OptionList {...props} />
    </Sheet>
  );
}
