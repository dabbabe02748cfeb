import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Typography } from '../../../components/ui/Typography';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

interface InsightSectionProps {
  title: string;
  /** States the chart's main finding, or how to get data for an empty chart. */
  summary: string;
  onShowAll?: () => void;
  children: ReactNode;
}

export function InsightSection({ title, summary, onShowAll, children }: InsightSectionProps) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Typography role="heading" aria-level={2} variant="heading">
            {title}
          </Typography>
          <Typography variant="secondary" colour="textSubtle">
            {summary}
          </Typography>
        </View>
        {onShowAll && (
          <Button label="See all" aria-label={`See all: ${title}`} variant="tonal" size="small" onPress={onShowAll} />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md, marginTop: spacing.md } });
