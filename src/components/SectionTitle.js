import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';
import Button from './Button';

const SectionTitle = ({ title, actionTitle, onActionPress, style }) => (
  <View style={[styles.row, style]}>
    <AppText variant="sectionTitle" style={styles.title}>
      {title}
    </AppText>
    {actionTitle ? (
      <Button
        title={actionTitle}
        variant="text"
        isCompact
        onPress={onActionPress}
        style={styles.action}
      />
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  action: {
    maxWidth: '55%',
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
});

export default SectionTitle;
