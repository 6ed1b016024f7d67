import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import Icon from './Icon';
import InfoRow from './InfoRow';
import Touchable from './Touchable';

const RadioGroup = ({ options, value, onChange, label, style }) => (
  <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
        >
          <InfoRow
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            trailing={
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                size={24}
                color={isSelected ? 'primary' : 'fieldOutline'}
              />
            }
          />
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});

export default RadioGroup;
