import { useWindowDimensions } from 'react-native';

export default function useWindowHeight() {
  return useWindowDimensions().height;
}
