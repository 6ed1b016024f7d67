import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { radii, useTheme } from '../theme';
import Icon from './Icon';

/** Shows a placeholder while `uri` is absent, loading or unreadable. */
const Photo = ({
  uri,
  label,
  icon = 'bread-slice-outline',
  style,
  children,
}) => {
  const { colors } = useTheme();
  const [iconSize, setIconSize] = useState(24);

  const fitIcon = ({ nativeEvent: { layout } }) =>
    setIconSize(
      Math.max(16, Math.round(Math.min(layout.width, layout.height) * 0.38)),
    );

  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.primaryContainer },
        style,
      ]}
    >
      <View
        onLayout={fitIcon}
        style={[StyleSheet.absoluteFill, styles.placeholder]}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          style={StyleSheet.absoluteFill}
        >
          <Circle cx={50} cy={50} r={72} fill={colors.surface} opacity={0.25} />
          <Circle cx={50} cy={50} r={36} fill={colors.surface} opacity={0.55} />
        </Svg>
        <View>
          <Icon name={icon} size={iconSize} color="primary" />
        </View>
      </View>
      {uri ? (
        <Image
          source={{ uri }}
          accessible={Boolean(label)}
          aria-label={label}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.field },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});

export default Photo;
