import type { Visibility } from '@hemlore/contract';
import { View } from 'react-native';
import type { SelectOption } from '../../../components/ui/OptionsSheet';
import { SelectableRow } from '../../../components/ui/SelectableRow';
import { VISIBILITY_LABELS } from '../../format/labels';

export const VISIBILITY_ICONS = { private: 'lock-closed-outline', public: 'earth-outline' } as const;

const OPTIONS: Pick<SelectOption<Visibility>, 'value' | 'description'>[] = [
  { value: 'private', description: 'Only you see new pieces until you share them.' },
  { value: 'public', description: 'New pieces show on your profile and in Social.' },
];

interface VisibilityOptionsProps {
  value: Visibility;
  onChange: (visibility: Visibility) => void;
}

export function VisibilityOptions({ value: selectedValue, onChange }: VisibilityOptionsProps) {
  return (
    <View role="radiogroup" aria-label="Default visibility">
      {OPTIONS.map(({ value, description }) => (
        <SelectableRow
          key={value}
          role="radio"
          option={{ label: VISIBILITY_LABELS[value], icon: VISIBILITY_ICONS[value], description }}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}
