const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%', pointerEvents: 'none' };

// react-native-web's Image loads each picture three times, and renders as often.
export default function Bitmap({ uri, label, resizeMode }) {
  return <img src={uri} alt={label} style={{ ...FILL, objectFit: resizeMode }} />;
}
