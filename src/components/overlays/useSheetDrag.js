import { useState } from 'react';
import { Animated } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 900;

/** Follows a downward drag, and calls onClose after a long or fast one. */
export const useSheetDrag = ({ isDismissible, onClose }) => {
  const [dragOffset] = useState(() => new Animated.Value(0));

  const gesture = usePanGesture({
    testID: 'sheet-drag',
    enabled: isDismissible,
    activeOffsetY: 8,
    onUpdate: ({ translationY }) =>
      dragOffset.setValue(Math.max(translationY, 0)),
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      if (
        !canceled &&
        (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)
      ) {
        onClose();
      }
      // Also after onClose, because the owner may keep the sheet open.
      Animated.spring(dragOffset, {
        toValue: 0,
        bounciness: 0,
        useNativeDriver: true,
      }).start();
    },
  });

  return { dragOffset, gesture };
};
