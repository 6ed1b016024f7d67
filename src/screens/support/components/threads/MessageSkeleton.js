import { StyleSheet, View } from 'react-native';

import { LoadingView, Skeleton } from '../../../../components';
import { radii, spacing } from '../../../../theme';

const MessageSkeleton = () => (
  <LoadingView style={styles.list}>
    <Skeleton width="70%" height={66} radius={radii.card} />
    <View style={styles.sentRow}>
      <Skeleton width="60%" height={66} radius={radii.card} />
    </View>
    <Skeleton width="40%" height={44} radius={radii.card} />
  </LoadingView>
);

const styles = StyleSheet.create({
  list: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.lg },
  sentRow: { alignItems: 'flex-end' },
});

export default MessageSkeleton;
