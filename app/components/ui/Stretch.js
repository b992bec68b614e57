import { useWindowDimensions, View } from 'react-native';

/** Fills a wrapping Row. What follows it drops to the next line before it is squeezed under `least`, which grows with the text. */
export default function Stretch({ least = 100, style, ...view }) {
  const flexBasis = least * useWindowDimensions().fontScale;
  return <View style={[{ flexGrow: 1, flexShrink: 1, flexBasis }, style]} {...view} />;
}
