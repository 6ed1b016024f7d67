import { useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Skeleton } from '../../../../components';
import { useScrollProps } from '../../../../components/layout/useScrollProps';
import { radii, spacing, useTheme } from '../../../../theme';
import ListingTopBar from './ListingTopBar';
import PhotoPager from './PhotoPager';

const PHOTO_ASPECT_RATIO = 3 / 2;
const MAX_PHOTO_HEIGHT = 320;
const TOP_BAR_HEIGHT = 56;
const TOP_BAR_FADE_DISTANCE = 24;

/** Full-bleed photos under a panel of `children`; `listing` is undefined while loading. */
const ListingLayout = ({ listing, onRefresh, children }) => {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const scrollProps = useScrollProps({
    onRefresh,
    contentStyle: styles.content,
  });
  const [scrollOffset] = useState(() => new Animated.Value(0));

  const photoHeight =
    Math.min(width / PHOTO_ASPECT_RATIO, MAX_PHOTO_HEIGHT) + insets.top / 2;
  // The bar is opaque by the time that the panel reaches it.
  const fadeEnd = photoHeight - radii.sheet - insets.top - TOP_BAR_HEIGHT;
  const topBarOpacity = scrollOffset.interpolate({
    inputRange: [fadeEnd - TOP_BAR_FADE_DISTANCE, fadeEnd],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  const handleScroll = Animated.event(
    [{ nativeEvent: { contentOffset: { y: scrollOffset } } }],
    { useNativeDriver: true },
  );

  return (
    <>
      <ListingTopBar listing={listing} backdropOpacity={topBarOpacity} />
      <Animated.ScrollView
        {...scrollProps}
        onScroll={handleScroll}
        scrollEventThrottle={16}
      >
        {listing ? (
          <PhotoPager listing={listing} width={width} height={photoHeight} />
        ) : (
          <Skeleton height={photoHeight} radius={0} />
        )}
        <View style={[styles.panel, { backgroundColor: colors.background }]}>
          {children}
        </View>
      </Animated.ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  panel: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.lg,
    paddingTop: 18,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});

export default ListingLayout;
