import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Header, Mascot } from '../../../../components';
import { useIsKeyboardVisible } from '../../../../hooks/useIsKeyboardVisible';
import { LIMITED_FONT_SCALE, spacing, useTheme } from '../../../../theme';

const MIN_WINDOW_HEIGHT_FOR_MASCOT = 700;
const CIRCLE_SIZE = 150;

const LocationHero = () => {
  const { t } = useTranslation('location');
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasMascot =
    height >= MIN_WINDOW_HEIGHT_FOR_MASCOT && !isKeyboardVisible;

  return (
    <Header>
      <View style={styles.hero}>
        {hasMascot && (
          <View
            style={[styles.circle, { backgroundColor: colors.headerControl }]}
          >
            <Mascot size={CIRCLE_SIZE * 0.82} />
          </View>
        )}
        <AppText variant="headline" color="onHeader" align="center">
          {t('prompt.title')}
        </AppText>
        {!isKeyboardVisible && (
          <AppText
            color="onHeader"
            align="center"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {t('prompt.message')}
          </AppText>
        )}
      </View>
    </Header>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    marginBottom: spacing.sm,
    borderRadius: CIRCLE_SIZE / 2,
  },
});

export default LocationHero;
