import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE } from './AppText';

/** In points at the default text size. */
const MIN_REGULAR_WIDTH = 340;

/** Returns whether a small screen or a large text size leaves little room for text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, COMPACT_FONT_SCALE) < MIN_REGULAR_WIDTH;
}
