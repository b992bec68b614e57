import { useWindowDimensions } from 'react-native';

// react-native-web's height shrinks under the keyboard, and a layout that followed would remount the field in use.
export default function useWindowHeight() {
  useWindowDimensions();
  return document.documentElement.clientHeight;
}
