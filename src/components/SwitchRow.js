import { Switch } from 'react-native';
import { useTheme } from '../theme';
import InfoRow from './InfoRow';

const SwitchRow = ({ value, onChange, disabled, ...rowProps }) => {
  const { colors } = useTheme();

  return (
    <InfoRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          thumbColor={colors.onHeader}
          trackColor={{ false: colors.fieldOutline, true: colors.primary }}
          ios_backgroundColor={colors.fieldOutline}
        />
      }
    />
  );
};

export default SwitchRow;
