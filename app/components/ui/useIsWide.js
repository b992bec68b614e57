import { useWindowDimensions } from 'react-native';
import { sizes } from '../../constants/theme';

export default function useIsWide() {
  const { width, fontScale } = useWindowDimensions();
  return width >= sizes.wide * Math.max(1, fontScale);
}
