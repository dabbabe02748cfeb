import { StyleSheet, useWindowDimensions } from 'react-native';
import { GRID_GAP, GUTTER, PHOTO_ASPECT_RATIO } from '../src/styles/tokens';

export function useGridColumnCount(): number {
  const { width } = useWindowDimensions();
  if (width >= 1024) return 4;
  return width >= 700 ? 3 : 2;
}

/** The number of cards that fill the window. */
export function useGridScreenfulCount(): number {
  const { width, height } = useWindowDimensions();
  const columnCount = useGridColumnCount();
  const rowHeight = width / columnCount / PHOTO_ASPECT_RATIO;
  return columnCount * Math.max(Math.round(height / rowHeight), 1);
}

/** Each cell supplies half of the gap on both sides, and the container supplies the rest of the gutter. */
export const gridStyles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER - GRID_GAP / 2 },
  cell: { paddingHorizontal: GRID_GAP / 2, paddingBottom: GRID_GAP },
});
