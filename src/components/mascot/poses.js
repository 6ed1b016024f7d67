import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { mascotColors } from '../../theme';

const faceStroke = {
  fill: 'none',
  stroke: mascotColors.face,
  strokeWidth: 4.5,
  strokeLinecap: 'round',
};

const openEyes = [98, 142].map(x => (
  <G key={x}>
    <Ellipse cx={x} cy={107} rx={6.5} ry={8} fill={mascotColors.face} />
    <Circle cx={x + 2} cy={104} r={2.2} fill={mascotColors.highlight} />
  </G>
));

/** Each pose has the path of its arms and the shapes drawn over the body. */
export const POSES = {
  base: {
    armsPath: 'M54 132q-22 6-24 28M186 128q24-4 30-30',
    features: (
      <>
        {openEyes}
        <Path d="M108 124q12 14 24 0" {...faceStroke} />
      </>
    ),
  },
  empty: {
    armsPath: 'M54 138q-20 8-32-10M186 138q20 4 24-14',
    features: (
      <>
        {openEyes}
        <Path d="M111 128q10 7 19-2M134 90q8-6 16-1" {...faceStroke} />
        <Circle
          cx={218}
          cy={96}
          r={16}
          fill={mascotColors.highlight}
          fillOpacity={0.7}
          stroke={mascotColors.stem}
          strokeWidth={5}
        />
        <Path
          d="M214 113l-6 20"
          {...faceStroke}
          stroke={mascotColors.stem}
          strokeWidth={6}
        />
      </>
    ),
  },
  offline: {
    armsPath: 'M54 132q-16 12-14 34M186 132q16 12 14 34',
    features: (
      <>
        <Path d="M90 107q8 8 16 0M134 107q8 8 16 0" {...faceStroke} />
        <Ellipse cx={120} cy={130} rx={5} ry={6} fill={mascotColors.face} />
        <Path
          d="M192 40h12l-12 13h12M210 14h17l-17 18h17"
          {...faceStroke}
          stroke={mascotColors.water}
          strokeLinejoin="round"
        />
      </>
    ),
  },
  error: {
    armsPath: 'M54 132q-22 6-24 28M186 134q32-8 16-44',
    features: (
      <>
        {openEyes}
        <Path
          d="M108 133q6-8 12-2t12-2M89 93l14-5M151 93l-14-5"
          {...faceStroke}
        />
        <Path
          d="M166 72q9 12 9 17a9 9 0 0 1-18 0q0-5 9-17z"
          fill={mascotColors.water}
        />
      </>
    ),
  },
  success: {
    armsPath: 'M54 128q-24-4-30-30M186 128q24-4 30-30',
    features: (
      <>
        <Path d="M90 110q8-12 16 0M134 110q8-12 16 0" {...faceStroke} />
        <Path d="M106 122h28a14 16 0 0 1-28 0z" fill={mascotColors.face} />
        <Ellipse cx={120} cy={133} rx={7} ry={4} fill={mascotColors.cheek} />
        <Path
          d="M26 36q2 12 13 14-11 2-13 14-2-12-13-14 11-2 13-14zM212 26q2 10 11 12-9 2-11 12-2-10-11-12 9-2 11-12z"
          fill={mascotColors.sparkle}
        />
      </>
    ),
  },
};
