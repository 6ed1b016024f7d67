import { useWindowDimensions } from 'react-native';
import { LIMITED_FONT_SCALE } from '../theme';

const MIN_REGULAR_WIDTH = 360;

/** Tells a layout when its side-by-side parts no longer fit. */
export const useLayoutSize = () => {
  const { width, fontScale } = useWindowDimensions();

  return {
    isNarrow: width < MIN_REGULAR_WIDTH,
    hasLargeText: fontScale > LIMITED_FONT_SCALE,
  };
};
