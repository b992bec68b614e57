import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

export default function useIsWide() {
  return useWindowDimensions().width >= sizes.wide;
}
