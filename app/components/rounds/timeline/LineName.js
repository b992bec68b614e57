import { StyleSheet } from 'react-native';
import { space, tones } from '../../../constants/theme';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';

export default function LineName({ line, stacked, onPress }) {
  const { name, note, summary = note, tone = 'neutral' } = line;
  return (
    <Touchable
      aria-label={[name, summary].filter(Boolean).join(', ')}
      onPress={() => onPress(line)}
      style={[styles.whole, stacked ? styles.stacked : styles.beside]}
    >
      <Text variant="cell" numberOfLines={1} style={!stacked && styles.name}>
        {name}
      </Text>
      <Text variant="caption" color={tones[tone].text} numberOfLines={1}>
        {note}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1, paddingLeft: space.md, paddingRight: space.sm, outlineOffset: -2 },
  stacked: { justifyContent: 'center' },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flex: 1 },
});
