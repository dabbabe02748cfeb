import { StyleSheet, useWindowDimensions } from 'react-native';
import { GRID_GAP, GUTTER } from '../src/styles/tokens';

const CELL_ASPECT_RATIO = 2 / 3;
/** The screen header, the filter controls and the tab bar. */
const CONTROLS_HEIGHT = 300;

export function useGridColumnCount(): number {
  const { width } = useWindowDimensions();
  if (width >= 1024) return 4;
  return width >= 700 ? 3 : 2;
}

/** Estimates the number of cards that are visible between a grid's filter controls and the tab bar. */
export function useGridScreenfulCount(): number {
  const { width, height } = useWindowDimensions();
  const columnCount = useGridColumnCount();
  const rowHeight = width / columnCount / CELL_ASPECT_RATIO;
  return columnCount * Math.max(Math.ceil((height - CONTROLS_HEIGHT) / rowHeight), 1);
}

/** Each cell supplies half of the gap on both sides, and the container supplies the rest of the gutter. */
export const gridStyles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER - GRID_GAP / 2 },
  cell: { paddingHorizontal: GRID_GAP / 2, paddingBottom: GRID_GAP },
});
