import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { useBottomInset } from './useBottomInset';

const Footer = ({ children }) => {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();

  return (
    <View
      style={[
        styles.footer,
        {
          paddingBottom: bottomInset + spacing.md,
          backgroundColor: colors.surface,
          boxShadow: `0 -4px 16px ${colors.shadow}`,
        },
      ]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});

export default Footer;
