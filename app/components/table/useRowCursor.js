import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { isHeading } from './tableLines';

const STEPS = { ArrowDown: 1, ArrowUp: -1, PageDown: 10, PageUp: -10, End: Infinity, Home: -Infinity };

/**
 * Arrow keys for a list, and its scrolling: to the top for a new `filterKey`, and with `revealSelected` to the
 * selected row. `list` goes on the List, and `onKeyDown` on a view around it.
 */
export default function useRowCursor({ rows, filterKey, selectedId, revealSelected, onStep, onEnter }) {
  const scroller = useRef(null);
  const [laidOut, setLaidOut] = useState(false);

  const reveal = (index) => scroller.current?.scrollToIndex({ index, animated: false, viewPosition: 0.4 });
  const revealSelection = useEffectEvent(() => {
    const index = laidOut && revealSelected ? rows.findIndex(({ id }) => id === selectedId) : -1;
    if (index >= 0) reveal(index);
  });
  useEffect(() => {
    revealSelection();
  }, [selectedId, laidOut]);
  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function onKeyDown(event) {
    const choices = rows.filter((row) => !isHeading(row));
    const from = choices.findIndex(({ id }) => id === selectedId);
    if (event.key === 'Enter' && from >= 0) onEnter?.(choices[from]);
    if (!(event.key in STEPS) || choices.length === 0) return;
    event.preventDefault();
    // A clicked row keeps the focus, and Enter would go back to it.
    scroller.current.getScrollableNode().focus();
    const next = choices[Math.max(0, Math.min(choices.length - 1, from + STEPS[event.key]))];
    onStep(next, event);
    reveal(rows.indexOf(next));
  }

  return { onKeyDown, list: { ref: scroller, onLoad: () => setLaidOut(true) } };
}
