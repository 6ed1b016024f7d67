import { Animated, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useAnimatedTransition } from '../../hooks/useAnimatedTransition';
import { radii, spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';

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
  const cancel = () => onClose(false);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel}
    >
      <View
        onAccessibilityEscape={cancel}
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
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
            <AppText variant="title" align="center">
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
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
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
