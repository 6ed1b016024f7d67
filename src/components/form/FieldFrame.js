import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import AppText from '../AppText';

/** Puts a label above any control, and its error or hint below. */
const FieldFrame = ({ ref, label, error, hint, counter, style, children }) => {
  useAnnouncement(error && label ? `${label}: ${error}` : error);
  const message = error || hint;

  return (
    <View ref={ref} style={[styles.frame, style]}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {message || counter ? (
        <View style={styles.footer}>
          <AppText
            variant="caption"
            role={error ? 'alert' : undefined}
            color={error ? 'error' : 'mutedText'}
            style={styles.message}
          >
            {message}
          </AppText>
          {counter ? (
            <AppText variant="caption" color="mutedText">
              {counter}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { gap: 6 },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});

export default FieldFrame;
