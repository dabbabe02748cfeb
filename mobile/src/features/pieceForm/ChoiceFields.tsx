import { CATEGORIES, LIFECYCLE_STATUSES } from '@hemlore/contract';
import { View } from 'react-native';
import { ChoiceChips } from '../../../components/ui/ChoiceChips';
import { Field } from '../../../components/ui/Field';
import { CATEGORY_LABELS, COLOUR_LABELS, joinDetails, LIFECYCLE_STATUS_LABELS } from '../../format/labels';
import { STATUS_DETAILS } from '../closet/fieldDescriptions';
import { ColourChoices } from './ColourChoices';
import { useScrollOnFocus } from './GarmentFormScreen';
import { SeasonChoices } from './SeasonChoices';
import { useFormField } from './useFormField';

export function CategoryField() {
  const { value, onChange, registerFocusTarget, ...fieldState } = useFormField('category');
  const viewRef = useScrollOnFocus(registerFocusTarget);
  return (
    <View ref={viewRef} collapsable={false}>
      <Field label="Category" role="radiogroup" {...fieldState}>
        <ChoiceChips options={CATEGORIES} labels={CATEGORY_LABELS} selected={value} onToggle={onChange} />
      </Field>
    </View>
  );
}

export function ColoursField() {
  const { value, onChange, error, isSuggested } = useFormField('colours');
  const hint = joinDetails(...value.map((colour) => COLOUR_LABELS[colour])) || 'Choose the main colour first.';
  return (
    <Field label="Colours" hint={hint} error={error} isSuggested={isSuggested}>
      <ColourChoices colours={value} onChange={onChange} />
    </Field>
  );
}

export function SeasonField() {
  const { value, onChange, error, isSuggested } = useFormField('season');
  return (
    <Field label="Season" error={error} isSuggested={isSuggested}>
      <SeasonChoices seasons={value} onChange={onChange} />
    </Field>
  );
}

export function StatusField() {
  const { value, onChange } = useFormField('lifecycleStatus');
  return (
    <Field label="Status" role="radiogroup" hint={`${STATUS_DETAILS[value].description}.`}>
      <ChoiceChips options={LIFECYCLE_STATUSES} labels={LIFECYCLE_STATUS_LABELS} selected={value} onToggle={onChange} />
    </Field>
  );
}
