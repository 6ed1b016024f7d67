import { StyleSheet, View } from 'react-native';
import { radii, sizes, useTheme } from '../theme';
import Icon from './Icon';

const IconTile = ({ icon, tone = 'primary', style }) => {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: colors[`${tone}Container`] },
        style,
      ]}
    >
      <Icon name={icon} color={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.iconButton,
  },
});

export default IconTile;
