import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import { getViewportOrigin } from './projection';

const CELL_SIZE = 32;
const HALO_RADII = [30, 56, 88];

const getLineOffsets = (start, length) =>
  Array.from(
    { length: Math.ceil(length / CELL_SIZE) + 2 },
    (_, index) => index * CELL_SIZE - (start % CELL_SIZE),
  );

/** Shown where no tile exists: a grid that moves with the map, as invented streets would mislead. */
const MapBackdrop = ({ viewport, haloPosition }) => {
  const { colors } = useTheme();
  const { width, height } = viewport;
  const origin = getViewportOrigin(viewport);
  const gridPath = [
    ...getLineOffsets(origin.x, width).map(x => `M${x} 0V${height}`),
    ...getLineOffsets(origin.y, height).map(y => `M0 ${y}H${width}`),
  ].join('');

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Rect width={width} height={height} fill={colors.primaryContainer} />
      <Path
        d={gridPath}
        stroke={colors.surface}
        strokeOpacity={0.55}
        strokeWidth={2}
      />
      {haloPosition
        ? HALO_RADII.map(radius => (
            <Circle
              key={radius}
              cx={haloPosition.x}
              cy={haloPosition.y}
              r={radius}
              fill={colors.primary}
              opacity={0.07}
            />
          ))
        : null}
    </Svg>
  );
};

export default MapBackdrop;
