import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout } from '../../src/styles/layout';
import { GUTTER } from '../../src/styles/tokens';

/** A horizontally scrolling row that extends over its parent's gutter to the screen edges. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[layout.row, layout.gutter]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER } });
