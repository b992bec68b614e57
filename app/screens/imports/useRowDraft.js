import { useState } from 'react';
import { isAboutPlace } from '../../../domain/imports/fields.js';
import DiscardDialog from '../../components/overlays/DiscardDialog';

const BLANK = { typed: {}, pin: undefined };

export const cellKey = ({ field, line }) => `${field} ${line}`;

/**
 * The one of `rows` that is open, with what has been typed into it and where its pin has been put. The list, the
 * editor and the map share it. `guarded(action)` asks, in the `discardDialog`, before the action would drop that.
 */
export default function useRowDraft(file, rows) {
  const [{ line, openedBy }, setOpened] = useState({});
  const [{ typed, pin }, setDraft] = useState(BLANK);
  const [held, setHeld] = useState(null);
  const row = rows.find((each) => each.line === line);
  const cells = row?.cells.map((cell) => ({ ...cell, value: typed[cellKey(cell)] ?? cell.value })) ?? [];
  const changed = cells.filter(({ value }, at) => value !== row.cells[at].value);
  const isMendable = Boolean(row) && !row.committed && file.state !== 'undone';
  const unsaved = isMendable && (changed.length > 0 || Boolean(pin));
  const clear = () => setDraft(BLANK);
  const close = () => setOpened({});

  function run(action) {
    clear();
    setHeld(null);
    action();
  }
  const guarded = (action) => (unsaved ? setHeld(() => action) : run(action));

  return {
    ...{ row, openedBy, cells, isMendable, unsaved, guarded, clear },
    pin: isMendable ? pin : undefined,
    /** Somebody else has imported the row while it was being mended here. */
    isOvertaken: Boolean(row?.committed) && (Object.keys(typed).length > 0 || Boolean(pin)),
    isPlaceTyped: changed.some(isAboutPlace),
    mend: { line, cells: changed, pin },
    /** `by` is `list`, `keys` or `map`. */
    open(next, by) {
      const show = () => setOpened({ line: next.line, openedBy: by });
      return next.line === line ? show() : guarded(show);
    },
    close: () => guarded(close),
    finish: () => run(close),
    type: (cell, value) =>
      setDraft((draft) => ({
        typed: { ...draft.typed, [cellKey(cell)]: value },
        pin: isAboutPlace(cell) ? undefined : draft.pin,
      })),
    placePin: ({ lat, lng }) => setDraft((draft) => ({ ...draft, pin: { lat, lng } })),
    discardDialog: (
      <DiscardDialog visible={Boolean(held)} onDiscard={() => run(held)} onKeep={() => setHeld(null)} />
    ),
  };
}
