import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';

/** Fields side by side where each has `least` pixels, and stacked where not. */
export default function FieldPair({ least = 240, children }) {
  return (
    <View style={styles.pair}>
      {Children.map(children, (field) => (
        <View style={[styles.half, { flexBasis: least }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
