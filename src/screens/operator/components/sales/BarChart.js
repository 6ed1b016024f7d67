import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useTheme } from '../../../../theme';

const HEIGHT = 140;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_RADIUS = 8;
const BAR_WIDTH_RATIO = 0.64;
const GRID_LINE_OFFSETS = [0.5, HEIGHT / 2, HEIGHT - 0.5];

/** Scales non-negative `values` so that the largest fills the height. */
const BarChart = ({ values }) => {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(...values, 1);
  const columnWidth = width / values.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT}>
        {GRID_LINE_OFFSETS.map(y => (
          <Line key={y} x2={width} y1={y} y2={y} stroke={colors.outline} />
        ))}
        {values.map((value, index) => {
          const barHeight = Math.max(
            (value / maxValue) * HEIGHT,
            MIN_BAR_HEIGHT,
          );
          return (
            <Rect
              key={index}
              x={index * columnWidth + (columnWidth - barWidth) / 2}
              y={HEIGHT - barHeight}
              width={barWidth}
              height={barHeight}
              rx={Math.min(MAX_BAR_RADIUS, barWidth / 3, barHeight / 2)}
              fill={value > 0 ? colors.primary : colors.outline}
            />
          );
        })}
      </Svg>
    </View>
  );
};

export default BarChart;
