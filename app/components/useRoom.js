import { useWindowDimensions } from 'react-native';
import { sizes, textGrowth } from '../constants/theme';

/** Whether the window is `low` or `cramped` for the user's text size, and whether that text is `large`. */
export default function useRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    low: height / fontScale < sizes.tall,
    cramped: width / fontScale < sizes.roomy,
    large: fontScale > textGrowth.pinned,
  };
}
