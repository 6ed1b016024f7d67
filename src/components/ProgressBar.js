import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

const ProgressBar = ({ fraction, label, style }) => {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.outline }, style]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors.primary },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3 },
  fill: { height: '100%', borderRadius: 3 },
});

export default ProgressBar;
