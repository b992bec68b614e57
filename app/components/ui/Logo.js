import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import logo from '../../assets/logo.json';
import { colors } from '../../constants/theme';

export const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

/** The pin alone, in a 100 by 100 box with its point at (50, 80). */
export function LogoPin({ transform }) {
  return (
    <G transform={transform}>
      <Path d={logo.pin} fill={colors.accent} />
      <Path d={logo.tick} stroke={colors.banner} strokeWidth={8} {...LINE} />
    </G>
  );
}

export default function Logo({ size }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <LogoPin />
        <Path d={logo.road} stroke={colors.text} strokeWidth={5} {...LINE} />
      </Svg>
    </View>
  );
}
