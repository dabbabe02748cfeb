import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Android's window dimensions can exclude the system bars, and a browser's safe-area frame ignores resizing. */
export function useDialogSize(): { width: number; height: number } {
  const windowSize = useWindowDimensions();
  const frame = useSafeAreaFrame();
  return Platform.OS === 'web' ? windowSize : frame;
}
