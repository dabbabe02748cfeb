import { CATEGORIES, type Category } from '@hemlore/contract';
import { View } from 'react-native';
import { PressableScale } from '../../../components/ui/PressableScale';
import { Typography } from '../../../components/ui/Typography';
import { CATEGORY_LABELS } from '../../format/labels';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_TARGET, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';

const ROWS = [CATEGORIES.slice(0, CATEGORIES.length / 2), CATEGORIES.slice(CATEGORIES.length / 2)];
const CELL_PADDING = 2;

interface CategoryGridProps {
  /** The accessible name. */
  label: string;
  value: Category | undefined;
  onChange: (category: Category) => void;
}

/** Shows every category at once in less space than chips, so that choosing one takes a single tap. */
export function CategoryGrid({ label, value, onChange }: CategoryGridProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {ROWS.map((categories, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {categories.map((category) => (
            <PressableScale
              key={category}
              role="radio"
              aria-checked={category === value}
              style={styles.cell}
              onPress={() => onChange(category)}
            >
              <View style={[styles.option, category === value && styles.selectedOption]}>
                <Typography variant="captionStrong" colour={category === value ? 'onAccent' : 'textPrimary'}>
                  {CATEGORY_LABELS[category]}
                </Typography>
              </View>
            </PressableScale>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  grid: { margin: -CELL_PADDING },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, minWidth: MIN_TOUCH_TARGET, padding: CELL_PADDING },
  option: {
    ...layout.centre,
    minHeight: MIN_TOUCH_TARGET - 2 * CELL_PADDING,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colours.surfaceRecessed,
  },
  selectedOption: { backgroundColor: colours.accent },
}));
