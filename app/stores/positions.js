import { create } from 'zustand';
import { serverNow } from '../sync/core/clock';

const empty = () => ({ rows: new Map(), now: serverNow() });

/**
 * The position row of each driver with an active task, and the time to judge them by. Both change
 * every second, so select a string or a number: only what reads differently is then redrawn.
 */
export const usePositions = create(empty);

function withChanges(rows, changes) {
  const next = new Map(rows);
  for (const row of changes) {
    if (row.removed) next.delete(row.userId);
    else next.set(row.userId, row);
  }
  return { rows: next, now: serverNow() };
}

export const changePositions = (changes) => usePositions.setState(({ rows }) => withChanges(rows, changes));
export const replacePositions = (changes) => usePositions.setState(withChanges([], changes));
export const tickPositions = () => usePositions.setState({ now: serverNow() });
export const clearPositions = () => usePositions.setState(empty());
