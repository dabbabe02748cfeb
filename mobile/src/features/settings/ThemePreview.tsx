import { View } from 'react-native';
import { ThemeBackground } from '../../../components/ui/ThemeBackground';
import { Typography } from '../../../components/ui/Typography';
import { spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** A miniature closet screen, drawn in the theme of the nearest `ThemeContext`. */
export function ThemePreview() {
  const styles = useStyles();
  const cardRow = (
    <View style={styles.cardRow}>
      <View style={styles.card} />
      <View style={styles.card} />
    </View>
  );
  return (
    <ThemeBackground aria-hidden style={styles.preview}>
      <Typography variant="title" allowFontScaling={false} style={styles.title}>
        Aa
      </Typography>
      {cardRow}
      {cardRow}
      <View style={styles.button} />
    </ThemeBackground>
  );
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  preview: { aspectRatio: 0.62, gap: spacing.xs, padding: spacing.sm },
  title: { fontSize: 15, lineHeight: 19 },
  cardRow: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  card: { flex: 1, borderRadius: radii.md / 2, backgroundColor: colours.outline },
  button: { height: 10, borderRadius: radii.md / 2, backgroundColor: colours.accent },
}));
