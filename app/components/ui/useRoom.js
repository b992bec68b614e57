import { useWindowDimensions } from 'react-native';
import { sizes, textGrowth } from '../../constants/theme';
import useWindowHeight from './useWindowHeight';

/** Whether the window is `low` or `cramped` for the user's text size, and whether that text is `large`. */
export default function useRoom() {
  const { width, fontScale } = useWindowDimensions();
  const height = useWindowHeight();
  return {
    low: height / fontScale < sizes.tall,
    cramped: width / fontScale < sizes.roomy,
    large: fontScale > textGrowth.pinned,
  };
}
