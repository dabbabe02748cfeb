import { Children, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout } from '../../src/styles/layout';
import { GUTTER } from '../../src/styles/tokens';
import { useDeferredItems } from './Deferred';

interface ChipRowProps {
  children: ReactNode;
  /** The number of children that fit across a phone. The others mount in a background render. */
  initialCount?: number;
}

/** A horizontally scrolling row that extends over its parent's gutter to the screen edges. */
export function ChipRow({ children, initialCount = 5 }: ChipRowProps) {
  const renderedChildren = useDeferredItems(Children.toArray(children), initialCount);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[layout.row, layout.gutter]}
    >
      {renderedChildren}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER } });
