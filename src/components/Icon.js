import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../theme';

/** Decorative: the control around an icon carries the label. */
const Icon = ({ name, size = 22, color = 'text', style }) => {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
};

export default Icon;
