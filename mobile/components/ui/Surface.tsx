import { View, type ViewProps } from 'react-native';
import { spacing } from '../../src/styles/tokens';
import { createThemedStyles } from '../../src/theme/createThemedStyles';

interface SurfaceProps extends ViewProps {
  variant?: 'card' | 'recessed';
}

export function Surface({ variant = 'card', style, ...viewProps }: SurfaceProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.surface, styles[variant], style]} />;
}

const useStyles = createThemedStyles(({ radii, surfaces }) => ({
  surface: { padding: spacing.md, borderRadius: radii.lg },
  card: surfaces.card,
  recessed: surfaces.recessed,
}));
