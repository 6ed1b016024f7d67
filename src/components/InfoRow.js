import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { sizes, spacing } from '../theme';
import AppText from './AppText';
import IconTile from './IconTile';

/** Large text takes over the width of the decorative icon. */
const InfoRow = ({
  icon,
  title,
  titleColor,
  subtitle,
  tone,
  trailing,
  style,
}) => {
  const { hasLargeText } = useLayoutSize();

  return (
    <View style={[styles.row, style]}>
      {icon && !hasLargeText && (
        <View style={styles.tile}>
          <IconTile icon={icon} tone={tone} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="mutedText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  tile: { alignSelf: 'flex-start' },
  texts: { flex: 1 },
});

export default InfoRow;
