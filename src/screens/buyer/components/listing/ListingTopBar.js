import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Animated, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton } from '../../../../components';
import { LIMITED_FONT_SCALE, spacing, useTheme } from '../../../../theme';
import FollowButton from '../store/FollowButton';
import StatusBarScrim from './StatusBarScrim';

/** Floats over the photos; its backdrop and title fade in as they scroll away. */
const ListingTopBar = ({ listing, backdropOpacity }) => {
  const { t } = useTranslation('common');
  const { colors, isDark } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.bar,
        { paddingTop: Math.max(insets.top + spacing.xs, spacing.lg) },
      ]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <StatusBarScrim />
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.inert,
          { backgroundColor: colors.background, opacity: backdropOpacity },
        ]}
      />
      <IconButton
        variant="surface"
        icon="arrow-left"
        label={t('actions.back')}
        onPress={() => navigation.goBack()}
      />
      <Animated.View
        aria-hidden
        style={[styles.title, styles.inert, { opacity: backdropOpacity }]}
      >
        <AppText
          variant="cardTitle"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {listing?.store.name}
        </AppText>
      </Animated.View>
      {listing && <FollowButton store={listing.store} />}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
  title: { flex: 1 },
});

export default ListingTopBar;
