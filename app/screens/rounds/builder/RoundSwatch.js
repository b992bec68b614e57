import { StyleSheet, View } from 'react-native';
import { radii } from '../../../constants/theme';

/** A piece of the round's line, by which it is found on the map and the timeline. */
export default function RoundSwatch({ color }) {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({ swatch: { width: 5, height: 32, borderRadius: radii.round } });
