import { create } from 'zustand';
import { afterUndoing } from '../../domain/rounds/undo.js';
import { useSession } from './session';

const MOST_UNDOS = 50;

/** `undos` are the bodies of `POST /rounds/arrange` that reverse this dispatcher's changes, the latest last. */
export const useRoundEdits = create(() => ({ undos: [], pending: 0 }));

useSession.subscribe((session, before) => {
  if (session.account !== before.account) useRoundEdits.setState({ undos: [] });
});

const changeUndos = (change) => useRoundEdits.setState(({ undos }) => ({ undos: change(undos) }));

export const keepUndo = (undo) =>
  undo.rounds.length > 0 && changeUndos((undos) => [...undos, undo].slice(-MOST_UNDOS));

export const dropUndos = (test) => changeUndos((undos) => undos.filter((undo) => !test(undo)));

export const markUndone = (undone, rounds) =>
  changeUndos((undos) =>
    undos.filter((undo) => undo !== undone).map((undo) => afterUndoing(undo, undone, rounds)),
  );

export function whilePending(work) {
  const count = (by) => useRoundEdits.setState(({ pending }) => ({ pending: pending + by }));
  count(1);
  return work().finally(() => count(-1));
}
