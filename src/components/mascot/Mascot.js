import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { mascotColors } from '../../theme';
import { POSES } from './poses';

const LEGS_PATH = 'M96 176v22h-12M144 176v22h12';

const Mascot = ({ pose = 'base', size = 160, style }) => {
  const { armsPath, features } = POSES[pose];

  return (
    <View aria-hidden testID={`mascot-${pose}`} style={style}>
      <Svg width={size} height={(size * 220) / 240} viewBox="0 0 240 220">
        <Ellipse
          cx={120}
          cy={205}
          rx={72}
          ry={9}
          fill={mascotColors.shadow}
          opacity={0.1}
        />
        <Path
          d={LEGS_PATH + armsPath}
          fill="none"
          stroke={mascotColors.limb}
          strokeWidth={9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path
          d="M120 34c46 0 80 16 80 44 0 12-6 20-14 25v59c0 12-8 20-20 20H74c-12 0-20-8-20-20v-59c-8-5-14-13-14-25 0-28 34-44 80-44z"
          fill={mascotColors.crust}
        />
        <Path
          d="M120 47c39 0 67 12 67 32 0 9-6 15-14 18v62c0 6-4 10-10 10H77c-6 0-10-4-10-10V97c-8-3-14-9-14-18 0-20 28-32 67-32z"
          fill={mascotColors.crumb}
        />
        <Path
          d="M122 36c-1-9 0-15 4-21"
          fill="none"
          stroke={mascotColors.stem}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path
          d="M125 20c4-13 17-17 29-14-2 13-15 20-29 14z"
          fill={mascotColors.largeLeaf}
        />
        <Path
          d="M122 26c-6-10-17-11-26-7 4 10 15 13 26 7z"
          fill={mascotColors.smallLeaf}
        />
        <G fill={mascotColors.cheek} opacity={0.75}>
          <Ellipse cx={84} cy={124} rx={9} ry={6} />
          <Ellipse cx={156} cy={124} rx={9} ry={6} />
        </G>
        <G fill={mascotColors.speck}>
          <Circle cx={80} cy={74} r={2.5} />
          <Circle cx={158} cy={70} r={3} />
          <Circle cx={148} cy={152} r={2.5} />
          <Circle cx={88} cy={153} r={2} />
        </G>
        {features}
      </Svg>
    </View>
  );
};

export default Mascot;
