import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, sizes, spacing, useTheme } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TONE_ICONS = {
  error: 'alert-circle-outline',
  warning: 'alert-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
};

/** Announced to screen readers; renders nothing without title or message. */
const Notice = ({
  tone = 'error',
  title,
  message,
  icon = TONE_ICONS[tone],
  actionTitle,
  onActionPress,
  style,
}) => {
  const { colors } = useTheme();
  const announcement = [title, message].filter(Boolean).join(' ');
  useAnnouncement(announcement);

  if (!announcement) {
    return null;
  }
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[
        styles.notice,
        { backgroundColor: colors[`${tone}Container`] },
        style,
      ]}
    >
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="bodyStrong" color={tone} style={styles.title}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="secondary" color={tone}>
            {message}
          </AppText>
        ) : null}
        {actionTitle ? (
          <Touchable onPress={() => onActionPress()} style={styles.action}>
            <AppText
              variant="bodyStrong"
              color={tone}
              style={styles.actionTitle}
            >
              {actionTitle}
            </AppText>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
  texts: { flex: 1, justifyContent: 'center' },
  title: { fontSize: 14, lineHeight: 20 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginTop: -6,
    marginBottom: -10,
    paddingVertical: 10,
  },
  actionTitle: { textDecorationLine: 'underline' },
});

export default Notice;
