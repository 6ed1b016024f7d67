import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme';
import AppText from '../AppText';

const Avatar = ({ name, size = 44, style }) => {
  const { colors } = useTheme();
  // Destructuring iterates code points, so an emoji is not split.
  const [initial] = name;

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors.primaryContainer,
        },
        style,
      ]}
    >
      <AppText
        variant="title"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});

export default Avatar;
