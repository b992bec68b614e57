import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import logo from '../assets/logo.json';
import { colors } from '../constants/theme';

const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

export default function Logo({ size = 72 }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={logo.pin} fill={colors.accent} />
        <Path d={logo.tick} stroke={colors.banner} strokeWidth={8} {...line} />
        <Path d={logo.road} stroke={colors.text} strokeWidth={5} {...line} />
      </Svg>
    </View>
  );
}
