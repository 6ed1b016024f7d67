import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import AppText from '../AppText';

/** A line of text at the map's bottom edge: the address, or the tiles' attribution. */
const MapCaption = ({ variant, text }) => {
  const { colors } = useTheme();
  const isAttribution = variant === 'attribution';

  return (
    <View
      style={[
        styles.caption,
        styles[variant],
        { backgroundColor: colors.surface },
      ]}
    >
      <AppText
        variant={isAttribution ? 'caption' : 'label'}
        color={isAttribution ? 'mutedText' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={isAttribution && styles.attributionText}
      >
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  caption: { position: 'absolute', pointerEvents: 'none' },
  address: {
    bottom: spacing.sm,
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.iconButton,
  },
  attribution: {
    right: 0,
    bottom: 0,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderTopLeftRadius: spacing.sm,
    opacity: 0.9,
  },
  attributionText: { fontSize: 10, lineHeight: 16 },
});

export default MapCaption;
