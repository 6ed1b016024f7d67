import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../theme';
import LoadingView from './LoadingView';

const Spinner = ({ style }) => {
  const { colors } = useTheme();

  // The native ActivityIndicator ignores aria-label, so a View carries it.
  return (
    <LoadingView style={style}>
      <View aria-hidden>
        <ActivityIndicator color={colors.primary} />
      </View>
    </LoadingView>
  );
};

export default Spinner;
