import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ColourSwatch } from '../../../components/ui/ColourSwatch';
import { Icon } from '../../../components/ui/Icon';
import { Photo } from '../../../components/ui/Photo';
import { PressableScale } from '../../../components/ui/PressableScale';
import { SelectionMark } from '../../../components/ui/SelectionMark';
import { Surface } from '../../../components/ui/Surface';
import { Typography } from '../../../components/ui/Typography';
import { joinAccessibleName, joinDetails, SEASON_LABELS, VISIBILITY_LABELS } from '../../format/labels';
import { useAppDispatch } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_TARGET, PHOTO_ASPECT_RATIO, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { draftsCategorized } from './bulkAddSlice';
import { CategoryGrid } from './CategoryGrid';
import { getDraftName, hasSuggestedValues, type DraftFields, type PieceDraft } from './draftRules';
import { openDraftEditor } from './openDraftEditor';

/** In a narrower window, the categories do not fit beside the photo and move below it. */
const MIN_WIDE_LAYOUT_WIDTH = 360;

function describeFields({ brand, size, season, tags, visibility, inRotation }: DraftFields): string {
  return joinDetails(
    visibility && VISIBILITY_LABELS[visibility],
    inRotation && 'In rotation',
    brand,
    size,
    ...tags,
    ...season.map((value) => SEASON_LABELS[value]),
  );
}

interface DraftRowProps {
  draft: PieceDraft;
  /** Starts at 1. It distinguishes the accessible names of drafts that have no name yet. */
  position: number;
  isSelected: boolean;
  onToggleSelection: (id: string) => void;
}

export const DraftRow = memo(function DraftRow({ draft, position, isSelected, onToggleSelection }: DraftRowProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_WIDE_LAYOUT_WIDTH;
  const { id, fields } = draft;
  const name = getDraftName(draft);
  const details = describeFields(fields);
  const isSuggested = hasSuggestedValues(draft);
  const categoryGrid = (
    <CategoryGrid
      label={`Category of draft ${position}`}
      value={fields.category}
      onChange={(category) => dispatch(draftsCategorized({ ids: [id], category }))}
    />
  );

  return (
    <Surface style={[styles.card, isSelected && styles.selectedCard]}>
      <View style={styles.content}>
        <PressableScale
          role="checkbox"
          aria-label={`Select draft ${position}`}
          aria-checked={isSelected}
          style={[styles.photo, isWide ? styles.widePhoto : styles.narrowPhoto]}
          onPress={() => onToggleSelection(id)}
        >
          <Photo url={draft.photo.uri} style={StyleSheet.absoluteFill} />
          <SelectionMark shape="checkbox" isSelected={isSelected} />
        </PressableScale>
        <View style={styles.controls}>
          <PressableScale
            aria-label={joinAccessibleName(`Edit draft ${position}`, name, details, isSuggested && 'suggested')}
            style={styles.summary}
            onPress={() => openDraftEditor([id])}
          >
            <View style={layout.fill}>
              <View style={styles.line}>
                <Typography variant="strong" numberOfLines={1} style={layout.shrink}>
                  {name}
                </Typography>
                {isSuggested && <Icon name="sparkles" size={14} colour="accent" />}
              </View>
              <View style={styles.line}>
                {fields.colours.map((colour) => (
                  <ColourSwatch key={colour} colour={colour} size={14} />
                ))}
                <Typography
                  variant="caption"
                  colour={fields.category ? 'textSubtle' : 'warning'}
                  numberOfLines={1}
                  style={layout.shrink}
                >
                  {fields.category ? details || 'Add details' : joinDetails('Choose a category', details)}
                </Typography>
              </View>
            </View>
            <Icon name="chevron-forward" size={18} />
          </PressableScale>
          {isWide && categoryGrid}
        </View>
      </View>
      {!isWide && categoryGrid}
    </Surface>
  );
});

const useStyles = createThemedStyles(({ colours, radii }) => ({
  card: { gap: spacing.sm, padding: spacing.sm },
  selectedCard: { borderColor: colours.accent },
  content: { flexDirection: 'row', gap: 10 },
  photo: { padding: 6, borderRadius: radii.sm, overflow: 'hidden' },
  widePhoto: { width: '28%', maxWidth: 104 },
  narrowPhoto: { width: 72, aspectRatio: PHOTO_ASPECT_RATIO },
  controls: { flex: 1, gap: spacing.xs },
  summary: { ...layout.row, flexGrow: 1, minHeight: MIN_TOUCH_TARGET },
  line: { ...layout.row, gap: spacing.xs },
}));
