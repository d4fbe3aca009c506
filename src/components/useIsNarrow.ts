import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE } from './AppText';

// In points at the default text size.
const MIN_REGULAR_WIDTH = 340;
const MIN_INLINE_WIDTH = 220;

/** Returns whether a small screen or a large text size leaves little room for text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, COMPACT_FONT_SCALE) < MIN_REGULAR_WIDTH;
}

/** Returns whether the text is so large that it needs the whole width of a row. */
export function useIsStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_INLINE_WIDTH;
}
