import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  LIMITED_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import HeaderGradient from './HeaderGradient';
import HeaderTitle from './HeaderTitle';
import { useStackBack } from './useStackBack';

/** onBack defaults to going back on a pushed screen; null hides the button. */
const Header = ({
  title,
  subtitle,
  titleContent,
  onBack,
  actions,
  style,
  children,
}) => {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useStackBack();
  const handleBack = onBack === undefined ? goBack : onBack;
  const hasTitleRow = Boolean(title || titleContent || handleBack || actions);

  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: Math.max(insets.top + spacing.xs, spacing.lg),
          backgroundColor: colors.headerGradientStart,
        },
        style,
      ]}
    >
      <StatusBar barStyle="light-content" />
      <HeaderGradient />
      {hasTitleRow && (
        <View style={styles.titleRow}>
          {handleBack && (
            <IconButton
              icon="arrow-left"
              label={t('actions.back')}
              onPress={handleBack}
            />
          )}
          <View style={styles.titles}>
            {titleContent}
            {title && !titleContent ? (
              <HeaderTitle numberOfLines={2}>{title}</HeaderTitle>
            ) : null}
            {subtitle && !titleContent ? (
              <AppText
                variant="caption"
                color="onHeader"
                numberOfLines={2}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions}
        </View>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingBottom: 18,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  titles: { flex: 1 },
});

export default Header;
