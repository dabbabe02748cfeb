import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../src/theme/useTheme';

/** A view filled with the theme's background. The gradient is a sibling of `children`, so a theme change keeps their state. */
export function ThemeBackground({ children, style, ...viewProps }: ViewProps) {
  const [firstStop, secondStop, ...remainingStops] = useTheme().colours.backgroundStops;
  return (
    <View {...viewProps} style={[{ backgroundColor: firstStop }, style]}>
      {secondStop !== undefined && (
        <LinearGradient colors={[firstStop, secondStop, ...remainingStops]} style={StyleSheet.absoluteFill} />
      )}
      {children}
    </View>
  );
}
