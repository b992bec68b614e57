import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import Chip from '../ui/Chip';
import { inHeldOrder } from './steadyOrder';

// Long enough to aim the next tap or key at what is on screen.
const LINGER_MS = 2500;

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
    onKeyDownCapture: touch,
  };
  return { attended: hovered || touched, handlers };
}

/**
 * Keeps a live list's `rows` where they are while somebody is pointing at the view that has the `handlers`.
 * A new `filterKey` lets go at once, and so does the `showChanges` button, which belongs in that view.
 */
export default function useSteadyRows(items, filterKey, newestOf) {
  const { attended, handlers } = useAttention();
  const [held, setHeld] = useState(null);
  if (attended ? !held || held.filterKey !== filterKey || (!held.items.length && items.length) : held) {
    setHeld(attended ? { filterKey, items } : null);
  }
  const { rows, moved } = held ? inHeldOrder(held.items, items, newestOf) : { rows: items };
  const showChanges = moved && (
    <View style={styles.notice}>
      <Chip
        icon="swap-vertical"
        label="Show changes"
        onPress={() => setHeld({ filterKey, items })}
        style={styles.chip}
      />
    </View>
  );
  return { rows, handlers, showChanges };
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', bottom: space.md, alignSelf: 'center' },
  chip: { minHeight: 0, borderRadius: radii.pill, backgroundColor: colors.panel },
});
