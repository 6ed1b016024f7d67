import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Chip from './Chip';

/** Wrapping chips of which one is selected. */
const ChipGroup = ({ options, value, onChange, label, style, chipStyle }) => (
  <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        role="radio"
        label={option.label}
        icon={option.icon}
        isSelected={option.value === value}
        style={chipStyle}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default ChipGroup;
