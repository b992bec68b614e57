import { disk } from 'expo-file-system';
import { Platform, StyleSheet } from 'react-native';

/** Draws the view's one Image over the view's background. */
export async function captureRef({ current: { props } }, { format }) {
  const ink = Buffer.from(props.children.props.source.uri.split(',')[1], 'base64');
  const background = StyleSheet.flatten(props.style).backgroundColor;
  const picture = await require('sharp')(ink)
    .flatten(Boolean(background) && { background })
    .toFormat(format)
    .toBuffer();
  const file = disk.writeToCache(picture, format);
  return Platform.OS === 'ios' ? file.path : file.uri;
}
