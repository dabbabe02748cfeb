import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { ForegroundColour } from '../../src/styles/themes';
import { useTheme } from '../../src/theme/useTheme';

interface SpinnerProps {
  colour?: ForegroundColour;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ colour = 'accent', style }: SpinnerProps) {
  const { colours } = useTheme();
  return <ActivityIndicator aria-label="Loading" color={colours[colour]} style={style} />;
}
