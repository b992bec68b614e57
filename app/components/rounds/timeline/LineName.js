import { StyleSheet } from 'react-native';
import { space, tones } from '../../../constants/theme';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import Unseen from '../../ui/Unseen';

export default function LineName({ line, stacked, onPress }) {
  const { name, note, summary, tone = 'neutral' } = line;
  return (
    <Touchable onPress={() => onPress(line)} style={[styles.whole, stacked ? styles.stacked : styles.beside]}>
      <Text variant="cell" numberOfLines={1} style={!stacked && styles.name}>
        {name}
      </Text>
      <Text aria-hidden={Boolean(summary)} variant="caption" color={tones[tone].text} numberOfLines={1}>
        {note}
      </Text>
      {summary && <Unseen>{summary}</Unseen>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1, paddingLeft: space.md, paddingRight: space.sm, outlineOffset: -2 },
  stacked: { justifyContent: 'center' },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flex: 1 },
});
