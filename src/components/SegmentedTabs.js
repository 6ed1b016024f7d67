import { ScrollView, StyleSheet } from 'react-native';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { LIMITED_FONT_SCALE, radii, sizes, spacing, useTheme } from '../theme';
import AppText from './AppText';
import { TAB_ROLE } from './tabRole';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  header: { track: 'headerTrack', content: 'onHeader' },
  surface: { track: 'primaryContainer', content: 'primary' },
};

const SegmentedTabs = ({
  options,
  value,
  onChange,
  variant = 'header',
  style,
}) => {
  const { colors, isDark } = useTheme();
  const { isNarrow } = useLayoutSize();
  const { track, content } = VARIANT_COLORS[variant];
  const selectedFill = isDark ? colors.primary : colors.surface;
  const selectedContent = isDark ? 'onPrimary' : 'primary';

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      style={[styles.track, { backgroundColor: colors[track] }, style]}
      contentContainerStyle={styles.tabs}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tab,
              isSelected && { backgroundColor: selectedFill },
            ]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? selectedContent : content}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              style={isNarrow ? styles.narrowLabel : styles.label}
            >
              {option.count ? `${option.label} ${option.count}` : option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  track: { flexGrow: 0, flexShrink: 0, borderRadius: radii.button },
  tabs: { flexGrow: 1, padding: 3 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: 13,
  },
  label: { fontSize: 14 },
  narrowLabel: { fontSize: 13 },
});

export default SegmentedTabs;
