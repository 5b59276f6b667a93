import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

/** The narrowest cell, at normal text size, that holds the longest state badge on one line. */
const MIN_CELL_WIDTH = 108;

export interface GridLayout {
  columnCount: number;
  cellAspectRatio: number;
}

export function useGridLayout(): GridLayout {
  const { width, fontScale } = useWindowDimensions();
  if (useIsLargeText()) {
    return { columnCount: 1, cellAspectRatio: 16 / 9 };
  }
  const cellWidth = MIN_CELL_WIDTH * Math.max(1, fontScale);
  const columnCount = Math.max(2, Math.floor((width - 2 * spacing.lg) / cellWidth));
  return { columnCount, cellAspectRatio: 1 };
}
