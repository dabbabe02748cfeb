import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../src/styles/layout';
import { spacing } from '../../src/styles/tokens';
import { ThemeBackground } from './ThemeBackground';

interface ScreenProps {
  children?: ReactNode;
  /** When false, content extends under the status bar. */
  hasTopInset?: boolean;
}

export function Screen({ children, hasTopInset = true }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  const paddingTop = hasTopInset ? Math.max(top, spacing.sm) : 0;
  return (
    <ThemeBackground role="main" style={[layout.fill, { paddingTop, paddingLeft: left, paddingRight: right }]}>
      {children}
    </ThemeBackground>
  );
}
