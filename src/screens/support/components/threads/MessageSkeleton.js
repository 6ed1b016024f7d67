import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../../components';
import { radii, spacing } from '../../../../theme';

const MessageSkeleton = () => {
  const { t } = useTranslation('common');

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={styles.list}
    >
      <Skeleton width="70%" height={66} radius={radii.card} />
      <View style={styles.sentRow}>
        <Skeleton width="60%" height={66} radius={radii.card} />
      </View>
      <Skeleton width="40%" height={44} radius={radii.card} />
    </View>
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.lg },
  sentRow: { alignItems: 'flex-end' },
});

export default MessageSkeleton;
