import { StyleSheet, View } from 'react-native';
import { LIMITED_FONT_SCALE, spacing, useTheme } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

const Tag = ({ label, tone = 'primary', icon, color, style }) => {
  const { colors } = useTheme();
  const isSurface = tone === 'surface';
  const fill = isSurface ? colors.surface : colors[`${tone}Container`];
  const contentColor = color ?? (isSurface ? 'text' : tone);

  return (
    <View style={[styles.tag, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={15} color={contentColor} />}
      <AppText
        variant="label"
        color={contentColor}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 10,
  },
  label: { flexShrink: 1 },
});

export default Tag;
