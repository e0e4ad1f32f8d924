// Whether a small phone or a large system text size calls for a simpler layout.
import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;
const NARROW_WIDTH = 375;
const SHORT_HEIGHT = 700;

/** Large text also makes a window count as narrow and short. */
export function useWindowTraits() {
  const { width, height, fontScale } = useWindowDimensions();
  const hasLargeText = fontScale > LARGE_FONT_SCALE;
  return {
    hasLargeText,
    isNarrow: hasLargeText || width < NARROW_WIDTH,
    isShort: hasLargeText || height < SHORT_HEIGHT,
  };
}
