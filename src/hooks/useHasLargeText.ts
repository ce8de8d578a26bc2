import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True if the system's text size leaves a row no room for a decorative tile. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
