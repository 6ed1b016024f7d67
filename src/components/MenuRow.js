import { StyleSheet } from 'react-native';
import { usePendingPress } from '../hooks/usePendingPress';
import AppText from './AppText';
import Icon from './Icon';
import InfoRow from './InfoRow';
import Touchable from './Touchable';

const MenuRow = ({
  icon,
  title,
  subtitle,
  value,
  onPress,
  isDestructive = false,
  trailingIcon = 'chevron-right',
  ...touchableProps
}) => {
  const { isPending, handlePress } = usePendingPress(onPress);
  const errorTone = isDestructive ? 'error' : undefined;

  return (
    <Touchable aria-busy={isPending} onPress={handlePress} {...touchableProps}>
      <InfoRow
        icon={icon}
        title={title}
        subtitle={subtitle}
        tone={errorTone}
        titleColor={errorTone}
        style={(touchableProps.disabled || isPending) && styles.disabled}
        trailing={
          <>
            {value ? (
              <AppText
                variant="secondary"
                color="mutedText"
                numberOfLines={1}
                style={styles.value}
              >
                {value}
              </AppText>
            ) : null}
            {trailingIcon && <Icon name={trailingIcon} color="mutedText" />}
          </>
        }
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  value: { maxWidth: '35%' },
  disabled: { opacity: 0.5 },
});

export default MenuRow;
