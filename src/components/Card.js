import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../theme';
import Touchable from './Touchable';

const Card = ({ style, ...containerProps }) => {
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outline,
          boxShadow: `0 2px 8px ${colors.shadow}`,
        },
        style,
      ]}
      {...containerProps}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: 14,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});

export default Card;
