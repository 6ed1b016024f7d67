import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

const DURATION_MS = 220;

/** Returns an Animated.Value that eases to `toValue` on the native driver. */
export const useAnimatedTransition = (
  toValue,
  initialValue = toValue,
  { durationMs = DURATION_MS } = {},
) => {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [value, toValue, durationMs, isMotionReduced]);

  return value;
};
