import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** Returns the props that a screen's ScrollView and FlatList have in common. */
export const useScrollProps = ({ onRefresh, contentStyle }) => {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  return {
    refreshControl,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.content,
      { paddingBottom: bottomInset + spacing.lg },
      contentStyle,
    ],
  };
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
});
