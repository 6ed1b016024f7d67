import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';
import PinIcon, { PIN_SIZE } from './PinIcon';

const LABEL_WIDTH = 132;

const TileMapPin = ({ pin, position, isLabelVisible, onPress }) => {
  const { colors } = useTheme();
  const { id, label, isSelected } = pin;
  const offset = {
    left: position.x - LABEL_WIDTH / 2,
    top: position.y - PIN_SIZE,
  };
  const icon = <PinIcon isSelected={isSelected} />;

  return (
    <View
      testID="map-pin"
      style={[styles.container, offset, isSelected && styles.selected]}
    >
      {label && onPress ? (
        <Touchable
          aria-label={label}
          aria-selected={Boolean(isSelected)}
          onPress={() => onPress(id)}
        >
          {icon}
        </Touchable>
      ) : (
        <View style={styles.inert}>{icon}</View>
      )}
      {label && isLabelVisible ? (
        <View
          aria-hidden
          style={[styles.label, { backgroundColor: colors.surface }]}
        >
          <AppText variant="caption" numberOfLines={1}>
            {label}
          </AppText>
        </View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    width: LABEL_WIDTH,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  selected: { zIndex: 1 },
  inert: { pointerEvents: 'none' },
  label: {
    maxWidth: LABEL_WIDTH,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.iconButton,
    pointerEvents: 'none',
  },
});

export default TileMapPin;
