import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';

/** Unlike `visibility`, this is not inherited, so a browser does not restyle the whole screen. */
const BROWSER_HIDDEN_STYLE: object = { contentVisibility: 'hidden' };

function FocusBoundary({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  return (
    <View aria-hidden={!isFocused} collapsable={false} style={[layout.fill, !isFocused && styles.unfocused]}>
      {children}
    </View>
  );
}

/** A navigator's `screenLayout`. It removes unfocused screens from the accessibility tree and the focus order. */
export function renderScreenLayout({ children }: PropsWithChildren) {
  return <FocusBoundary>{children}</FocusBoundary>;
}

const styles = StyleSheet.create({
  // A native screen stays visible during a transition, when a second tap would push its destination twice.
  unfocused: Platform.OS === 'web' ? BROWSER_HIDDEN_STYLE : { pointerEvents: 'none' },
});
