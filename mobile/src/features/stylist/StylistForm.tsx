import {
  MAX_OCCASION_LENGTH,
  MOOD_PRESETS,
  OCCASION_PRESETS,
  selectStylistSource,
  STYLIST_SOURCES,
  type StylistBody,
  stylistBodySchema,
} from '@hemlore/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { Field } from '../../../components/ui/Field';
import { ScreenFooter } from '../../../components/ui/ScreenFooter';
import { TextField } from '../../../components/ui/TextField';
import { useScrollContentStyle } from '../../../components/ui/useScrollContentStyle';
import { joinDetails } from '../../format/labels';
import { formatNumber } from '../../format/numbers';
import { layout } from '../../styles/layout';
import { spacing, tabBarMetrics } from '../../styles/tokens';
import type { ClosetPiece } from '../../sync/closetTypes';
import { usePieces } from '../../sync/useCloset';
import { AnchorField } from './AnchorField';
import { ChatModelConsentToggle } from './ChatModelConsentToggle';
import { SOURCE_LABELS } from './sourceLabels';
import { StylistNotice } from './StylistNotice';
import type { Stylist } from './useStylist';

const ADD_PIECES_ACTIONS = {
  closet: { label: 'Add a piece', onPress: () => router.push('/pieces/new') },
  rotation: { label: 'Edit rotation', onPress: () => router.push('/rotation') },
};

export type StylistOptions = Pick<StylistBody, 'occasion' | 'mood' | 'source'>;

interface StylistFormProps {
  stylist: Stylist;
  options: StylistOptions;
  onOptionsChange: (options: StylistOptions) => void;
  anchor: ClosetPiece | undefined;
  onAnchorChange: (pieceId: string | undefined) => void;
}

export function StylistForm({ stylist, options, onOptionsChange, anchor, onAnchorChange }: StylistFormProps) {
  const { pieces } = usePieces();
  const contentStyle = useScrollContentStyle(true);
  const [occasionError, setOccasionError] = useState<string>();
  const [isOccasionTyped, setIsOccasionTyped] = useState(
    () => !OCCASION_PRESETS.some((preset) => preset === options.occasion),
  );

  function updateOptions(changes: Partial<StylistOptions>) {
    onOptionsChange({ ...options, ...changes });
    if (!stylist.isGenerating) stylist.clearResult();
  }

  function updateOccasion(occasion: string, isTyped: boolean) {
    setIsOccasionTyped(isTyped);
    setOccasionError(undefined);
    updateOptions({ occasion });
  }

  function submitForm() {
    const { data: body, error } = stylistBodySchema.safeParse({ ...options, anchorPieceId: anchor?.id });
    setOccasionError(error?.issues[0]?.message);
    if (!body) return;
    Keyboard.dismiss();
    stylist.generateOutfits(body);
  }

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={48}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        <AnchorField anchor={anchor} onChange={onAnchorChange} />
        <Field label="What’s the occasion?" role="radiogroup">
          <View style={layout.wrap}>
            {OCCASION_PRESETS.map((preset) => (
              <Chip
                key={preset}
                role="radio"
                label={preset}
                isSelected={!isOccasionTyped && preset === options.occasion}
                onPress={() => updateOccasion(preset, false)}
              />
            ))}
          </View>
        </Field>
        <TextField
          label="Or describe it"
          placeholder="Summer dinner on a terrace"
          value={isOccasionTyped ? options.occasion : ''}
          onChangeText={(text) => updateOccasion(text, true)}
          onSubmitEditing={submitForm}
          returnKeyType="go"
          maxCharacterCount={MAX_OCCASION_LENGTH}
          error={occasionError}
        />
        <Field label="Mood">
          <View style={layout.wrap}>
            {MOOD_PRESETS.map((mood) => (
              <Chip
                key={mood}
                role="checkbox"
                label={mood}
                isSelected={mood === options.mood}
                onPress={() => updateOptions({ mood: mood === options.mood ? null : mood })}
              />
            ))}
          </View>
        </Field>
        <Field label="Choose from" role="radiogroup">
          <View style={layout.wrap}>
            {STYLIST_SOURCES.map((source) => (
              <Chip
                key={source}
                role="radio"
                label={joinDetails(SOURCE_LABELS[source], formatNumber(selectStylistSource(pieces, { source }).length))}
                isSelected={source === options.source}
                onPress={() => updateOptions({ source })}
              />
            ))}
          </View>
        </Field>
        <ChatModelConsentToggle />
      </KeyboardAwareScrollView>
      <ScreenFooter>
        <StylistNotice
          stylist={stylist}
          addPiecesAction={ADD_PIECES_ACTIONS[options.source]}
          emptyMessage="These pieces don’t make an outfit for this occasion. Add a top and a bottom, or a dress and shoes."
        />
        <Button
          label="Style me"
          icon="sparkles"
          variant="primary"
          size="large"
          isBusy={stylist.isGenerating}
          onPress={submitForm}
          style={styles.submitButton}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ submitButton: { marginBottom: tabBarMetrics.reservedHeight - spacing.xl } });
