import { useWindowDimensions } from 'react-native';

// In units of the text size: a 390 pt phone falls below it at 150 % text.
const MIN_SIDE_BY_SIDE_WIDTH = 270;

/** Returns whether the pilot's text size leaves no room for two texts side by side. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
