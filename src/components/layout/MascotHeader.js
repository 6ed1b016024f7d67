import { StyleSheet, View } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { LIMITED_FONT_SCALE, spacing } from '../../theme';
import AppText from '../AppText';
import MascotCircle from '../mascot/MascotCircle';
import { useMascotSize } from '../mascot/useMascotSize';
import Header from './Header';

const MASCOT_LAYOUT = {
  minSize: 52,
  maxSize: 168,
  // For the texts and the form below.
  reservedHeight: 600,
};

/** Shrinks to its title while the keyboard needs the space. */
const MascotHeader = ({ title, titleVariant = 'headline', message }) => {
  const isKeyboardVisible = useIsKeyboardVisible();
  const circleSize = useMascotSize(MASCOT_LAYOUT);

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
