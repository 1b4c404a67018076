import {useWindowDimensions} from 'react-native';

/** Both are in dp at the default font size, so large text has the effect of a small screen. */
const MIN_REGULAR_WIDTH = 350;
const MIN_REGULAR_HEIGHT = 700;
const MAX_REGULAR_FONT_SCALE = 1.3;
const MIN_TABLET_WIDTH = 600;

/** How much room the window and the user's font size leave. */
export function useLayout() {
  const {width, height, fontScale} = useWindowDimensions();
  return {
    fontScale,
    hasLargeText: fontScale > MAX_REGULAR_FONT_SCALE,
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
    isTablet: Math.min(width, height) >= MIN_TABLET_WIDTH,
  };
}
