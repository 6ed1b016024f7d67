import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedTransition } from '../../hooks/useAnimatedTransition';
import { radii, spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import FieldScrollView from '../layout/FieldScrollView';
import { useSheetDrag } from './useSheetDrag';

const SheetPanel = ({
  title,
  headerAccessory,
  footer,
  isDismissible,
  onClose,
  children,
}) => {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const entryOffset = useAnimatedTransition(0, windowHeight / 2);
  const { dragOffset, gesture } = useSheetDrag({ isDismissible, onClose });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      onAccessibilityEscape={isDismissible ? onClose : undefined}
      style={[
        styles.container,
        { paddingTop: insets.top + spacing.xl, backgroundColor: colors.scrim },
      ]}
    >
      <Pressable
        role="button"
        aria-label={t('actions.close')}
        disabled={!isDismissible}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[
          styles.panel,
          {
            paddingBottom: insets.bottom + spacing.xs,
            backgroundColor: colors.surface,
            transform: [
              { translateY: entryOffset },
              { translateY: dragOffset },
            ],
          },
        ]}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.header}>
            <View
              style={[styles.handle, { backgroundColor: colors.fieldOutline }]}
            />
            <View style={styles.titleRow}>
              <AppText variant="title" style={styles.title}>
                {title}
              </AppText>
              {headerAccessory}
            </View>
          </View>
        </GestureDetector>
        <FieldScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.section, footer && styles.aboveFooter]}
        >
          {children}
        </FieldScrollView>
        {footer ? (
          <View style={[styles.section, styles.footer]}>{footer}</View>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: 3,
    opacity: 0.45,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  section: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 2,
    paddingBottom: spacing.md,
  },
  aboveFooter: { paddingBottom: spacing.xs },
  // The gap belongs to the footer, so that scrolled content never touches it.
  footer: { paddingTop: spacing.md },
});

export default SheetPanel;
