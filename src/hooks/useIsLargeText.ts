import { useWindowDimensions } from 'react-native';

/** Above this Dynamic Type scale, one word can be as wide as a card. */
const LARGE_TEXT_FONT_SCALE = 2;

/** Returns whether text needs the full width of a row, and more height than a pinned view has. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_FONT_SCALE;
}
