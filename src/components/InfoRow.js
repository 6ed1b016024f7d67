import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import AppText from './AppText';
import IconTile from './IconTile';

const InfoRow = ({
  icon,
  title,
  titleColor,
  subtitle,
  tone,
  trailing,
  style,
}) => (
  <View style={[styles.row, style]}>
    {icon && <IconTile icon={icon} tone={tone} />}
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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  texts: { flex: 1 },
});

export default InfoRow;
