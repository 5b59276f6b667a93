import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.5;

/** True when rows and grids must become one column to fit the system text size. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}
