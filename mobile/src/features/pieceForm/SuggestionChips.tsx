import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import type { IconName } from '../../../components/ui/Icon';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  icon?: IconName;
  onSelect: (suggestion: string) => void;
}

export function SuggestionChips({ suggestions, icon, onSelect }: SuggestionChipsProps) {
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          aria-label={`Use ${suggestion}`}
          icon={icon}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
