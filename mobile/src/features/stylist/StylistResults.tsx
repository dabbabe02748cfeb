import type { StylistBody } from '@hemlore/contract';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { useScrollContentStyle } from '../../../components/ui/useScrollContentStyle';
import { useBottomInset } from '../../navigation/useBottomInset';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SOURCE_LABELS } from './sourceLabels';
import { StylistNotice } from './StylistNotice';
import { type OutfitSuggestion, SuggestionCard } from './SuggestionCard';
import type { Stylist } from './useStylist';

interface StylistResultsProps {
  stylist: Stylist;
  request: StylistBody;
  suggestions: OutfitSuggestion[];
}

export function StylistResults({ stylist, request, suggestions }: StylistResultsProps) {
  const styles = useStyles();
  const bottom = useBottomInset() - spacing.sm;
  const contentStyle = useScrollContentStyle(false);
  const [overlayHeight, setOverlayHeight] = useState(0);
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
            <View key={option} style={styles.option}>
              <Chip
                label={label}
                aria-label={`Change ${option}: ${label}`}
                trailingIcon="chevron-down"
                disabled={stylist.isGenerating}
                onPress={stylist.clearResult}
              />
            </View>
          ))}
        </ChipRow>
        {suggestions.map((suggestion) => (
          <SuggestionCard key={suggestion.id} suggestion={suggestion} request={request} />
        ))}
        <View style={{ height: overlayHeight }} />
      </ScrollView>
      <View
        style={[layout.column, styles.overlay, { bottom }]}
        onLayout={(event) => setOverlayHeight(event.nativeEvent.layout.height)}
      >
        <StylistNotice
          stylist={stylist}
          emptyMessage="That’s every outfit for this occasion. Try another, or add more pieces."
        />
        <Button
          label="Regenerate"
          icon="refresh"
          variant="tonal"
          isBusy={stylist.isGenerating}
          onPress={stylist.regenerateOutfits}
          style={styles.button}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  option: { maxWidth: 180 },
  overlay: { position: 'absolute', gap: spacing.sm, pointerEvents: 'box-none' },
  button: { ...surfaces.floating, alignSelf: 'flex-end' },
}));
