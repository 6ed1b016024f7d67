import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Chip from './Chip';

const MultiSelectChips = ({ options, values, onChange, label, style }) => (
  <View role="group" aria-label={label} style={[styles.group, style]}>
    {options.map(option => {
      const isSelected = values.includes(option.value);
      const toggledValues = isSelected
        ? values.filter(value => value !== option.value)
        : [...values, option.value];
      return (
        <Chip
          key={option.value}
          label={option.label}
          icon={isSelected ? 'check' : option.icon}
          isSelected={isSelected}
          onPress={() => onChange(toggledValues)}
        />
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default MultiSelectChips;
