import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedTransition } from '../../hooks/useAnimatedTransition';
import { spacing, useTheme } from '../../theme';
import TabBarItem from './TabBarItem';

/** The `tabBar` of a bottom tab navigator. */
const TabBar = ({ state, descriptors, navigation, insets }) => {
  const { colors } = useTheme();
  const [barWidth, setBarWidth] = useState(0);
  const animatedIndex = useAnimatedTransition(state.index);
  const tabWidth = barWidth / state.routes.length;
  const translateX = animatedIndex.interpolate({
    inputRange: [0, 1],
    outputRange: [0, tabWidth],
  });

  const selectTab = (route, isFocused) => {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isFocused && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  };

  return (
    <View
      role="tablist"
      onLayout={event => setBarWidth(event.nativeEvent.layout.width)}
      style={[
        styles.bar,
        {
          paddingBottom: Math.max(insets.bottom, spacing.xs),
          backgroundColor: colors.surface,
          borderColor: colors.outline,
        },
      ]}
    >
      <Animated.View
        style={[
          styles.indicatorSlot,
          { width: tabWidth, transform: [{ translateX }] },
        ]}
      >
        <View style={[styles.indicator, { backgroundColor: colors.primary }]} />
      </Animated.View>
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          options={descriptors[route.key].options}
          isFocused={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  indicatorSlot: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'center',
  },
  indicator: { width: '60%', height: 3, borderRadius: 2 },
});

export default TabBar;
