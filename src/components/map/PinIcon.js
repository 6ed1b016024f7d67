import { memo } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { fixedColors, sizes, useTheme } from '../../theme';

export const PIN_SIZE = sizes.touchTarget;

const PIN_PATH =
  'M22 3c-8 0-14.5 6.4-14.5 14.3C7.5 27.5 22 42 22 42s14.5-14.5 14.5-24.7C36.5 9.4 30 3 22 3z';

/** The pin's tip is at the bottom center of its square. */
const PinIcon = ({ isSelected }) => {
  const { colors } = useTheme();
  // Tiles stay light in the dark scheme, where `primary` is too light for them.
  const darkColor = colors.headerGradientStart;

  return (
    <Svg width={PIN_SIZE} height={PIN_SIZE} viewBox="0 0 44 44">
      <Ellipse
        cx={22}
        cy={41.5}
        rx={7}
        ry={2.5}
        fill={fixedColors.black}
        opacity={0.2}
      />
      <Path
        d={PIN_PATH}
        fill={isSelected ? colors.discountContainer : darkColor}
        stroke={isSelected ? darkColor : fixedColors.white}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle
        cx={22}
        cy={17.5}
        r={5}
        fill={isSelected ? darkColor : fixedColors.white}
      />
    </Svg>
  );
};

export default memo(PinIcon);
