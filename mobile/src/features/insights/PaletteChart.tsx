import type { Colour } from '@hemlore/contract';
import { View } from 'react-native';
import { PressableScale } from '../../../components/ui/PressableScale';
import { Typography } from '../../../components/ui/Typography';
import { sumValues } from '../../collections/aggregates';
import { COLOUR_LABELS } from '../../format/labels';
import { formatCount, formatNumber } from '../../format/numbers';
import { OVERLAY_COLOURS, SWATCH_COLOURS } from '../../styles/palettes';
import { BORDER_WIDTH, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { openCloset } from '../closet/openCloset';
import { formatShare, type ClosetInsights } from './closetInsights';
import { InsightSection } from './InsightSection';

/** The rank of the first colour in each row of the treemap. */
const ROW_START_INDEXES = [0, 2, 5, 8, 11];
const TREEMAP_HEIGHT = 320;
const MAX_ROW_HEIGHT = 150;
/** White text reaches a contrast ratio of 4.5 on these swatches, and black text does on the others. */
const DARK_COLOURS: readonly Colour[] = ['black', 'brown', 'red', 'navy', 'purple'];

type ColourCount = ClosetInsights['colours'][number];

const sumCounts = (entries: ColourCount[]) => sumValues(entries.map(({ count }) => count));

function ColourTile({ value: colour, count, isLarge }: ColourCount & { isLarge: boolean }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const backgroundColor = SWATCH_COLOURS[colour];
  const borderColor = colour === (isDark ? 'black' : 'white') ? OVERLAY_COLOURS.swatchOutline : backgroundColor;
  const textStyle = { color: DARK_COLOURS.includes(colour) ? OVERLAY_COLOURS.white : OVERLAY_COLOURS.black };
  return (
    <PressableScale
      aria-label={`${COLOUR_LABELS[colour]}, ${formatCount(count, 'piece')}`}
      style={[styles.tile, { flex: count, backgroundColor, borderColor }]}
      onPress={() => openCloset({ colour: [colour] })}
    >
      <View style={isLarge ? styles.largeLabels : styles.labels}>
        <Typography variant={isLarge ? 'title' : 'strong'} maxFontSizeMultiplier={1.3} style={textStyle}>
          {formatNumber(count)}
        </Typography>
        <Typography variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit style={textStyle}>
          {COLOUR_LABELS[colour]}
        </Typography>
      </View>
    </PressableScale>
  );
}

/** A treemap. A tile's area is proportional to its count, except that no tile is smaller than its label. */
export function PaletteChart({ insights: { colours, pieceCount } }: { insights: ClosetInsights }) {
  const styles = useStyles();
  const [mainColour] = colours;
  const rows = ROW_START_INDEXES.filter((start) => start < colours.length).map((start, rowIndex) =>
    colours.slice(start, ROW_START_INDEXES[rowIndex + 1]),
  );
  const summary = mainColour
    ? `${COLOUR_LABELS[mainColour.value]} is in ${formatShare(mainColour.count, pieceCount)} of your pieces.`
    : 'Add colours to your pieces to see your palette.';

  return (
    <InsightSection title="Colour palette" summary={summary}>
      {mainColour && (
        <View style={styles.treemap}>
          {rows.map((row, rowIndex) => (
            <View
              key={rowIndex}
              style={[
                styles.row,
                { minHeight: Math.min((TREEMAP_HEIGHT * sumCounts(row)) / sumCounts(colours), MAX_ROW_HEIGHT) },
              ]}
            >
              {row.map((entry) => (
                <ColourTile key={entry.value} {...entry} isLarge={rowIndex === 0} />
              ))}
            </View>
          ))}
        </View>
      )}
    </InsightSection>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  treemap: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  tile: { minWidth: 68, justifyContent: 'flex-end', borderRadius: radii.md, borderWidth: BORDER_WIDTH },
  labels: { paddingLeft: spacing.sm, paddingVertical: spacing.xs },
  largeLabels: { paddingLeft: spacing.sm, paddingVertical: spacing.sm },
}));
