import type { StylistBody } from '@hemlore/contract';
import { ScrollView } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { useScrollContentStyle } from '../../../components/ui/useScrollContentStyle';
import { SOURCE_LABELS } from './sourceLabels';
import { StylistAction, StylistActionSpacer } from './StylistAction';
import { type OutfitSuggestion, SuggestionCard } from './SuggestionCard';
import type { Stylist } from './useStylist';

interface StylistResultsProps {
  stylist: Stylist;
  request: StylistBody;
  suggestions: OutfitSuggestion[];
}

export function StylistResults({ stylist, request, suggestions }: StylistResultsProps) {
  const contentStyle = useScrollContentStyle(false);
  const labelsByOption = {
    occasion: request.occasion,
    mood: request.mood ?? 'Any mood',
    source: SOURCE_LABELS[request.source],
  };
  return (
    <>
      {/* The key returns the scroll offset to the top for each new result. */}
      <ScrollView key={suggestions[0]?.id} keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
        <ChipRow>
          {Object.entries(labelsByOption).map(([option, label]) => (
            <Chip
              key={option}
              label={label}
              aria-label={`Change ${option}: ${label}`}
              trailingIcon="chevron-down"
              disabled={stylist.isGenerating}
              onPress={stylist.clearResult}
            />
          ))}
        </ChipRow>
        {suggestions.map((suggestion) => (
          <SuggestionCard key={suggestion.id} suggestion={suggestion} request={request} />
        ))}
        <StylistActionSpacer />
      </ScrollView>
      <StylistAction
        stylist={stylist}
        label="Regenerate"
        icon="refresh"
        variant="tonal"
        onPress={stylist.regenerateOutfits}
        emptyMessage="That’s every outfit for this occasion. Try another, or add more pieces."
      />
    </>
  );
}
