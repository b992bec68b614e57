import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { LINE, LogoPin } from '../../../components/ui/Logo';
import { colors } from '../../../constants/theme';

const AVENUES = [-880, -790, -660, -560, -430, -330, -220, -110, 0, 120, 210, 340, 440, 570, 660, 790, 890];
const STREETS = [-420, -330, -230, -150, -70, 0, 90, 170, 270, 360];
const GRID = [...AVENUES.map((x) => `M${x} -520V520`), ...STREETS.map((y) => `M-1000 ${y}H1000`)].join('');
const DRIVEN = 'M-1000 170H-330V90H-110';
const AHEAD = 'M-110 90H0V0';

/** Welcome's picture: a driver one turn away from a delivery. */
export default function TownPicture() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="-900 -250 1800 500" preserveAspectRatio="xMidYMid slice">
        <G transform="rotate(-12)">
          <Path d={GRID} stroke={colors.text} strokeOpacity={0.06} strokeWidth={12} />
          <Path d={DRIVEN} stroke={colors.accent} strokeWidth={6} {...LINE} />
          <Path d={AHEAD} stroke={colors.text} strokeWidth={5} strokeDasharray="1 12" {...LINE} />
          <Circle cx={-110} cy={90} r={24} fill={colors.accentFaint} />
          <Circle cx={-110} cy={90} r={10} fill={colors.accent} stroke={colors.text} strokeWidth={4} />
        </G>
        <LogoPin transform="scale(1.5) translate(-50 -86)" />
      </Svg>
    </View>
  );
}
