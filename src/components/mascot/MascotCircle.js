import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import Mascot from './Mascot';

const MASCOT_SCALE = 0.82;

/** `color` is the palette key of the circle's fill. */
const MascotCircle = ({ pose, size, color, style }) => {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors[color],
        },
        style,
      ]}
    >
      <Mascot pose={pose} size={size * MASCOT_SCALE} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default MascotCircle;
