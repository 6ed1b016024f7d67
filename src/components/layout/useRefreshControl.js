import { RefreshControl } from 'react-native';
import { usePendingPress } from '../../hooks/usePendingPress';
import { useTheme } from '../../theme';

/** Returns a RefreshControl that spins until the promise of onRefresh settles. */
export const useRefreshControl = onRefresh => {
  const { colors } = useTheme();
  const { isPending, handlePress } = usePendingPress(onRefresh);

  return onRefresh ? (
    <RefreshControl
      refreshing={isPending}
      onRefresh={handlePress}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  ) : undefined;
};
