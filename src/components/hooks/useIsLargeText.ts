import { useWindowDimensions } from 'react-native';

/** Lies between the largest standard size of iOS (1.35) and its first accessibility size. */
const MIN_LARGE_FONT_SCALE = 1.5;

/** Returns true at the accessibility text sizes, where side-by-side texts must be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
