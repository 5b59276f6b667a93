import { useWindowDimensions } from 'react-native';

/** Two cards side by side need this width, at the default text size, to fit the longest name. */
const MIN_TWO_COLUMN_WIDTH = 350;

export function useIsSingleColumn(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
