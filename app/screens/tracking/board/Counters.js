import { ScrollView, StyleSheet } from 'react-native';
import Icon from '../../../components/ui/Icon';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { colors, fonts, radii, space } from '../../../constants/theme';
import { toggleCounter, useBoard } from '../../../stores/board';
import { COUNTERS } from './boardModel';

function Counter({ counter: { key, label, look, urgent }, count, chosen }) {
  const alarming = urgent && count > 0;
  const ink = chosen ? colors.onAccent : count > 0 ? look.text : colors.label;
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      aria-label={`${label}, ${count ?? 'loading'}`}
      onPress={() => toggleCounter(key)}
      style={[
        styles.counter,
        alarming && { backgroundColor: look.ground, borderColor: look.color },
        chosen && styles.chosen,
      ]}
    >
      <Row gap={6}>
        <Icon name={look.icon} size={16} color={ink} />
        <Text color={chosen || alarming || !count ? ink : colors.text} style={styles.count}>
          {count ?? '–'}
        </Text>
      </Row>
      <Text variant="caption" color={chosen ? ink : colors.secondary} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** How many tasks stand where. Pressing a counter shows only those; pressing it again shows all. */
export default function Counters({ board: { counted, list } }) {
  const chosen = useBoard((board) => board.counter);
  // "Needs action 0" must never be read from half a list.
  const whole = list.data && !list.isPlaceholderData;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Counters"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.counters}
    >
      {COUNTERS.map((counter) => (
        <Counter
          key={counter.key}
          counter={counter}
          count={whole ? counted[counter.key].length : null}
          chosen={counter.key === chosen}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  counters: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  counter: {
    flexGrow: 1,
    minWidth: 84,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
  count: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, fontVariant: ['tabular-nums'] },
});
