import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

const Divider = ({ style }) => {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.divider, { backgroundColor: colors.outline }, style]}
    />
  );
};

const styles = StyleSheet.create({
  divider: { height: 1 },
});

export default Divider;
