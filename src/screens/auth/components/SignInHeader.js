import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Header, Mascot } from '../../../components';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { LIMITED_FONT_SCALE, spacing, useTheme } from '../../../theme';

const MAX_CIRCLE_SIZE = 168;
const MIN_CIRCLE_SIZE = 64;
const HEIGHT_WITHOUT_CIRCLE = 600;

/** Shrinks to the app's name while the keyboard needs the space. */
const SignInHeader = () => {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const circleSize = Math.min(
    MAX_CIRCLE_SIZE,
    Math.max(MIN_CIRCLE_SIZE, windowHeight - HEIGHT_WITHOUT_CIRCLE),
  );

  if (isKeyboardVisible) {
    return <Header title={t('common:appName')} />;
  }
  return (
    <Header>
      <View style={styles.content}>
        <View
          style={[
            styles.circle,
            {
              width: circleSize,
              height: circleSize,
              backgroundColor: colors.headerControl,
            },
          ]}
        >
          <Mascot pose="base" size={circleSize * 0.82} />
        </View>
        <AppText variant="display" color="onHeader">
          {t('common:appName')}
        </AppText>
        <AppText
          color="onHeader"
          align="center"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {t('signIn.tagline')}
        </AppText>
      </View>
    </Header>
  );
};

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingBottom: spacing.xs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: MAX_CIRCLE_SIZE / 2,
  },
});

export default SignInHeader;
