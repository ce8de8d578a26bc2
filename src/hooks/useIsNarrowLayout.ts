import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** True on a small phone or with large text, where a decorative icon would crowd its text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
