import { StyleSheet } from 'react-native';
import { Card, LoadingView, Skeleton } from '../../../../components';
import { radii, spacing } from '../../../../theme';

const SalesSkeleton = () => (
  <LoadingView style={styles.grid}>
    {Array.from({ length: 4 }, (_, index) => (
      <Card key={index} style={index === 0 ? styles.fullWidth : styles.tile}>
        <Skeleton width="70%" />
        <Skeleton width="50%" height={index === 0 ? 36 : 24} />
      </Card>
    ))}
    <Card style={styles.fullWidth}>
      <Skeleton width="55%" height={16} />
      <Skeleton height={180} radius={radii.field} />
    </Card>
  </LoadingView>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flex: 1, minWidth: '25%' },
  fullWidth: { width: '100%' },
});

export default SalesSkeleton;
