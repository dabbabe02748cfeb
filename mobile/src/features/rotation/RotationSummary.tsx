import { MAX_ROTATION_SIZE } from '@hemlore/contract';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Surface } from '../../../components/ui/Surface';
import { Typography } from '../../../components/ui/Typography';
import { CATEGORY_LABELS, CATEGORY_PLURAL_LABELS, joinDetails, NO_BREAK_SPACE } from '../../format/labels';
import { formatCount } from '../../format/numbers';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import type { ClosetPiece } from '../../sync/closetTypes';
import { countCategories, listMissingCategories } from './rotationRules';

export function RotationSummary({ rotation }: { rotation: readonly ClosetPiece[] }) {
  const remainingCount = MAX_ROTATION_SIZE - rotation.length;
  const categoryCounts = countCategories(rotation).map(({ category, count }) =>
    formatCount(count, CATEGORY_LABELS[category], CATEGORY_PLURAL_LABELS[category]).replace(' ', NO_BREAK_SPACE),
  );
  const missingLabels = listMissingCategories(rotation).map((category) => CATEGORY_PLURAL_LABELS[category]);
  return (
    <Surface variant="recessed" style={styles.summary}>
      <View style={layout.row}>
        <Typography variant="strong" style={layout.fill}>
          {rotation.length} of {MAX_ROTATION_SIZE} pieces
        </Typography>
        <Typography variant="caption" colour="textSubtle">
          {remainingCount > 0 ? `Room for ${remainingCount} more` : 'Full'}
        </Typography>
      </View>
      <ProgressBar value={rotation.length} max={MAX_ROTATION_SIZE} label="Pieces in rotation" />
      <Typography variant="caption" colour="textSubtle">
        {joinDetails(...categoryCounts, ...missingLabels.map((label) => `no${NO_BREAK_SPACE}${label}`)).toLowerCase()}
      </Typography>
    </Surface>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm, marginBottom: spacing.md } });
