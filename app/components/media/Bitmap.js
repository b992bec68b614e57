import { Image, StyleSheet } from 'react-native';

/** A picture that fills its parent. */
export default function Bitmap({ uri, label, resizeMode }) {
  return (
    <Image
      accessible
      aria-label={label}
      source={{ uri }}
      resizeMode={resizeMode}
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  );
}
