import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { LIMITED_FONT_SCALE, spacing } from '../../theme';
import AppText from '../AppText';
import MascotCircle from '../mascot/MascotCircle';
import Header from './Header';

const MAX_CIRCLE_SIZE = 168;
const MIN_CIRCLE_SIZE = 52;
const HEIGHT_WITHOUT_CIRCLE = 600;

/** Shrinks to its title while the keyboard needs the space. */
const MascotHeader = ({ title, titleVariant = 'headline', message }) => {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const circleSize = Math.min(
    MAX_CIRCLE_SIZE,
    Math.max(MIN_CIRCLE_SIZE, windowHeight / fontScale - HEIGHT_WITHOUT_CIRCLE),
  );

  if (isKeyboardVisible) {
    return <Header title={title} />;
  }
  return (
    <Header>
      <View style={styles.content}>
        <MascotCircle
          pose="base"
          size={circleSize}
          color="headerControl"
          style={styles.mascot}
        />
        <AppText variant={titleVariant} color="onHeader" align="center">
          {title}
        </AppText>
        <AppText
          color="onHeader"
          align="center"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {message}
        </AppText>
      </View>
    </Header>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
  mascot: { marginBottom: spacing.sm },
});

export default MascotHeader;
