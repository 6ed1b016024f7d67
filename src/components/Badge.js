import { useEffect, useRef, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useTheme } from '../theme';
import AppText from './AppText';

const MAX_COUNT = 99;

/** Pulses when `count` rises; renders nothing at zero. */
const Badge = ({ count = 0, style }) => {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const previousCount = useRef(count);

  useEffect(() => {
    if (count > previousCount.current && !isMotionReduced) {
      scale.setValue(1.5);
      Animated.spring(scale, {
        toValue: 1,
        friction: 4,
        useNativeDriver: true,
      }).start();
    }
    previousCount.current = count;
  }, [count, isMotionReduced, scale]);

  if (!count) {
    return null;
  }
  return (
    <Animated.View
      style={[
        styles.badge,
        { backgroundColor: colors.discountContainer, transform: [{ scale }] },
        style,
      ]}
    >
      <AppText variant="label" color="discount" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: 10,
  },
});

export default Badge;
