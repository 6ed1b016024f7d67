import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme';
import Card from '../Card';
import LoadingView from './LoadingView';
import Skeleton from './Skeleton';

/** `variant` is row (thumbnail), card (with a button) or photoCard. */
const SkeletonList = ({ variant = 'row', count = 3, style }) => (
  <LoadingView style={[styles.list, style]}>
    {Array.from({ length: count }, (_, index) => (
      <Card key={index}>
        {variant === 'photoCard' && (
          <Skeleton height={128} radius={radii.field} />
        )}
        <View style={styles.row}>
          {variant === 'row' && (
            <Skeleton width={56} height={56} radius={radii.field} />
          )}
          <View style={styles.lines}>
            <Skeleton width="70%" height={16} />
            <Skeleton width="45%" />
          </View>
          <Skeleton width={52} height={22} />
        </View>
        {variant === 'card' && (
          <Skeleton height={sizes.button} radius={radii.button} />
        )}
      </Card>
    ))}
  </LoadingView>
);

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});

export default SkeletonList;
