import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../theme';
import InfoRow from './InfoRow';
import Touchable from './Touchable';

/** The whole row is the control: a native Switch is too small and ignores aria-label. */
const SwitchRow = ({ value, onChange, disabled, ...rowProps }) => {
  const { colors } = useTheme();

  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <InfoRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              disabled={disabled}
              thumbColor={colors.onHeader}
              trackColor={{ false: colors.fieldOutline, true: colors.primary }}
              ios_backgroundColor={colors.fieldOutline}
            />
          </View>
        }
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

export default SwitchRow;
