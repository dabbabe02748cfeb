import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Typography } from '../../../components/ui/Typography';
import { formatCount } from '../../format/numbers';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_TARGET, spacing } from '../../styles/tokens';

interface ResultSummaryProps {
  resultCount: number;
  isFiltered: boolean;
  isSelecting: boolean;
  onClearFilters: () => void;
  onStartSelection: () => void;
}

export function ResultSummary(props: ResultSummaryProps) {
  const { resultCount, isFiltered, isSelecting, onClearFilters, onStartSelection } = props;
  return (
    <View style={styles.row}>
      <Typography variant="overline" colour="textSubtle" aria-live="polite" style={layout.fill}>
        {isFiltered ? formatCount(resultCount, 'match', 'matches') : 'All pieces'}
      </Typography>
      {isFiltered && <Button label="Clear all" variant="text" size="small" onPress={onClearFilters} />}
      {!isSelecting && resultCount > 0 && (
        <Button label="Select" variant="text" size="small" onPress={onStartSelection} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the text buttons' invisible padding.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -spacing.md,
    marginRight: -spacing.sm,
  },
});
