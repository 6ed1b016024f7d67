import { useEffect, useRef } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useAnimatedTransition } from '../../hooks/useAnimatedTransition';
import { radii, spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import { useAndroidBack } from './useAndroidBack';

/**
 * Covers the app without a Modal: iOS cannot present one while a sheet is open
 * or closing, and the app then ignores every touch.
 */
const Dialog = ({
  title,
  message,
  confirmTitle,
  cancelTitle,
  isDestructive,
  onClose,
}) => {
  const { colors } = useTheme();
  const scale = useAnimatedTransition(1, 0.92);
  const titleRef = useRef(null);
  const cancel = () => onClose(false);
  useAndroidBack(cancel);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // A screen reader can focus a view only once it has been laid out.
  const focusTitle = () =>
    AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');

  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={cancel}
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        { backgroundColor: colors.scrim },
      ]}
    >
      <Animated.View
        style={[
          styles.dialog,
          { backgroundColor: colors.surface, transform: [{ scale }] },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.texts}
        >
          <AppText
            ref={titleRef}
            variant="title"
            align="center"
            onLayout={focusTitle}
          >
            {title}
          </AppText>
          {message ? (
            <AppText color="mutedText" align="center">
              {message}
            </AppText>
          ) : null}
        </ScrollView>
        <Button
          title={confirmTitle}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onClose(true)}
        />
        {cancelTitle ? (
          <Button title={cancelTitle} variant="text" onPress={cancel} />
        ) : null}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: {
    gap: spacing.xs,
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    padding: 20,
    borderRadius: radii.sheet,
  },
  texts: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});

export default Dialog;
