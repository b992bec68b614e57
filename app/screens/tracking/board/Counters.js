import { ScrollView, StyleSheet } from 'react-native';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { colors, fonts, radii, sizes, space } from '../../../constants/theme';
import { toggleCounter, useBoard } from '../../../stores/board';
import { COUNTERS } from './boardModel';

function Counter({ counter: { key, label, look, urgent }, count, chosen, dense }) {
  const ink = chosen ? colors.onAccent : count > 0 ? look.text : colors.label;
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      aria-label={`${label}, ${count ?? 'loading'}`}
      onPress={() => toggleCounter(key)}
      hoveredStyle={!chosen && styles.hovered}
      style={[
        styles.counter,
        dense && styles.dense,
        urgent && count > 0 && { backgroundColor: look.ground, borderColor: look.color },
        chosen && styles.chosen,
      ]}
    >
      <Text color={ink} style={styles.count}>
        {count ?? '–'}
      </Text>
      <Text
        variant="caption"
        color={chosen ? ink : colors.secondary}
        numberOfLines={1}
        style={dense && styles.denseLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** How many tasks stand where. Pressing a counter shows only those; pressing it again shows all. */
export default function Counters({ board: { counted, imports, list }, dense, style }) {
  const chosen = useBoard((board) => board.counter);
  // "Needs action 0" must never be read from half a list.
  const whole = list.data && !list.isPlaceholderData;
  const countOf = ({ key }) => counted[key].length + (key === 'action' ? imports.length : 0);
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Counters"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, style]}
      contentContainerStyle={dense ? styles.denseCounters : styles.counters}
    >
      {COUNTERS.map((counter) => (
        <Counter
          key={counter.key}
          counter={counter}
          count={whole ? countOf(counter) : null}
          chosen={counter.key === chosen}
          dense={dense}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  counters: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  denseCounters: { flexGrow: 1, gap: 2 },
  counter: {
    flexGrow: 1,
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    outlineOffset: -2,
  },
  dense: {
    minWidth: 44,
    minHeight: 44,
    paddingHorizontal: space.xs,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  denseLabel: { fontSize: 11, lineHeight: 14 },
  hovered: { borderColor: colors.controlBorder },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
  count: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 20, fontVariant: ['tabular-nums'] },
});
