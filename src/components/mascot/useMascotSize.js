import { useWindowDimensions } from 'react-native';

/** Gives the mascot the window height that remains after `reservedHeight`, within limits. */
export const useMascotSize = ({ minSize, maxSize, reservedHeight }) => {
  const { height, fontScale } = useWindowDimensions();
  const remainingHeight = height / fontScale - reservedHeight;

  return Math.min(maxSize, Math.max(minSize, remainingHeight));
};
