import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';

export default function Row({ gap = space.sm, spread, wrap, style, ...rest }) {
  return (
    <View style={[styles.row, { gap }, spread && styles.spread, wrap && styles.wrap, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
