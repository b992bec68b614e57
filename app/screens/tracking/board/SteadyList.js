import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '../../../components/ui/Chip';
import List from '../../../components/ui/List';
import Text from '../../../components/ui/Text';
import { colors, radii, space } from '../../../constants/theme';
import { inHeldOrder } from './steadyOrder';

// Long enough to aim the next tap or key at what is on screen.
const LINGER_MS = 2500;
const STEPS = { ArrowDown: 1, ArrowUp: -1, PageDown: 5, PageUp: -5, End: Infinity, Home: -Infinity };

const typeOf = (item) => (item.heading ? 'heading' : 'row');
const isMouse = ({ nativeEvent }) => nativeEvent.pointerType === 'mouse';

/** True while a mouse is over the list, and for a moment after a finger or a key has been at it. */
function useAttention() {
  const [hovered, setHovered] = useState(false);
  const [touched, setTouched] = useState(false);
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);
  function touch() {
    setTouched(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setTouched(false), LINGER_MS);
  }
  const handlers = {
    onPointerMove: (event) => isMouse(event) && setHovered(true),
    onPointerLeave: () => setHovered(false),
    onTouchStart: touch,
    onTouchMove: touch,
  };
  return { attended: hovered || touched, touch, handlers };
}

/**
 * A live list whose rows stay where they are while somebody is pointing at it. `items` may hold
 * `{id, heading, count}`. A new `filterKey` lets go at once. With `onStep(item)` the arrow keys select,
 * and Enter then calls `onEnter(item)`.
 */
export default function SteadyList({
  label,
  items,
  filterKey,
  newestOf,
  renderRow,
  selectedId,
  revealSelected,
  onStep,
  onEnter,
  ...list
}) {
  const scroller = useRef(null);
  const { attended, touch, handlers } = useAttention();
  const [laidOut, setLaidOut] = useState(false);
  const [held, setHeld] = useState(null);
  if (attended ? held?.filterKey !== filterKey || (!held.items.length && items.length) : held) {
    setHeld(attended ? { filterKey, items } : null);
  }
  const { rows, moved } = held ? inHeldOrder(held.items, items, newestOf) : { rows: items };

  const reveal = (index) => scroller.current?.scrollToIndex({ index, animated: false, viewPosition: 0.4 });
  const revealSelection = useEffectEvent(() => {
    const index = rows.findIndex(({ id }) => id === selectedId);
    if (laidOut && revealSelected && index >= 0) reveal(index);
  });
  useEffect(() => {
    revealSelection();
  }, [selectedId, laidOut]);
  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function step(event) {
    const choices = rows.filter((item) => !item.heading);
    const from = choices.findIndex(({ id }) => id === selectedId);
    if (event.key === 'Enter' && from >= 0) onEnter?.(choices[from]);
    if (!(event.key in STEPS) || choices.length === 0) return;
    event.preventDefault();
    touch();
    // A clicked row keeps the focus, and Enter would go back to it.
    event.currentTarget.querySelector('[role=group]').focus();
    const next = choices[Math.max(0, Math.min(choices.length - 1, from + STEPS[event.key]))];
    onStep(next);
    reveal(rows.indexOf(next));
  }

  const renderItem = ({ item }) =>
    item.heading ? (
      <Text variant="label" role="heading" aria-level={2} style={styles.heading}>
        {item.heading} · {item.gone ? 0 : item.count}
      </Text>
    ) : (
      <View style={item.gone && styles.gone}>{renderRow(item)}</View>
    );

  return (
    <View style={styles.frame} {...handlers} onKeyDown={onStep && step}>
      <List
        ref={scroller}
        role="group"
        aria-label={label}
        accessibilityHint={onStep && 'The arrow keys select'}
        tabIndex={onStep && 0}
        onLoad={() => setLaidOut(true)}
        data={rows}
        getItemType={typeOf}
        renderItem={renderItem}
        ItemSeparatorComponent={Gap}
        {...list}
      />
      {moved && (
        <View style={styles.notice}>
          <Chip
            icon="swap-vertical"
            label="Show changes"
            onPress={() => setHeld({ filterKey, items })}
            style={styles.chip}
          />
        </View>
      )}
    </View>
  );
}

const Gap = () => <View style={styles.gap} />;

const styles = StyleSheet.create({
  frame: { flex: 1 },
  heading: { paddingTop: space.xs },
  gap: { height: space.sm },
  gone: { opacity: 0.7 },
  notice: { position: 'absolute', bottom: space.md, alignSelf: 'center' },
  chip: { minHeight: 0, borderRadius: radii.pill, backgroundColor: colors.panel },
});
