import { useRef } from 'react';
import TickBox from './TickBox';
import { rowsBetween, tickStateOf } from './tableLines';

const always = () => true;

/** Ticking one row, the range since the last one ticked, or many at once. */
export default function useTicking(rows, { ticked, onTick, canTick = always, nameOf }, dense) {
  const lastId = useRef(null);
  const idsOf = (items) => items.filter(canTick).map(({ id }) => id);
  const tickRange = (fromId, toId, on) => onTick(idsOf(rowsBetween(rows, fromId, toId)), on);
  return {
    tickRange,
    tickAll: (items) => onTick(idsOf(items), true),

    toggle({ id }, event) {
      tickRange(event?.shiftKey ? lastId.current : id, id, !ticked.has(id));
      lastId.current = id;
    },

    rowProps: (item) =>
      ticked && {
        checked: ticked.has(item.id),
        tickLabel: canTick(item) ? `Tick ${nameOf(item)}` : undefined,
      },

    boxFor(items, label) {
      if (!ticked) return null;
      const ids = idsOf(items);
      const checked = tickStateOf(ids, ticked);
      const toggleAll = ids.length > 0 && (() => onTick(ids, checked !== true));
      return <TickBox {...{ label, checked, dense }} onPress={toggleAll} />;
    },
  };
}
