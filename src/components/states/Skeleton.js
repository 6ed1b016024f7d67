import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../theme';

const PULSE_CONFIG = {
  duration: 700,
  useNativeDriver: true,
  isInteraction: false,
};

const Skeleton = ({ width = '100%', height = 14, radius = 7, style }) => {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const pulse = Animated.loop(
      Animated.sequence([
        Animated.timing(opacity, { ...PULSE_CONFIG, toValue: 0.5 }),
        Animated.timing(opacity, { ...PULSE_CONFIG, toValue: 1 }),
      ]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      style={[
        {
          width,
          height,
          opacity,
          borderRadius: radius,
          backgroundColor: colors.skeleton,
        },
        style,
      ]}
    />
  );
};

export default Skeleton;
