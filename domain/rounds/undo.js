import { isOpen } from '../tasks/statuses.js';
import { finishedTaskIds, isOpenStop, layoutOf, openTaskIds } from './stops.js';

export const nameOf = ({ id, version }) => ({ id, version });

/** The fields that make a round what it was. A stop of a sent round that is finished meanwhile does not go out again. */
function fieldsOf(round, since) {
  const { driverId, startAt, start, end, state, stops } = round;
  const finished = finishedTaskIds(round);
  const goesAgain = (stop) => (state === 'draft' ? !stop.skip : finished.includes(stop.taskId));
  const again = stops.filter((stop) => isOpenStop(stop) && goesAgain(stop)).map((stop) => stop.taskId);
  // Added afresh, a stop that another driver has taken would lose its mark, and sending would take it from them.
  const kept = since ? openTaskIds(since) : [];
  const open = stops.filter(
    (stop) => isOpenStop(stop) && (stop.skip !== 'taken' || kept.includes(stop.taskId)),
  );
  return { driverId, startAt, start, end, taskIds: open.map((stop) => stop.taskId), again };
}

function reverse({ before, after }) {
  if (!before) return { ...nameOf(after), discard: true };
  if (after && layoutOf(before) === layoutOf(after)) return [];
  return { ...(after && nameOf(after)), ...fieldsOf(before, after), restores: nameOf(before) };
}

function placeOf(task) {
  const { id: taskId, assigneeId, groupId } = task;
  if (!isOpen(task)) return { taskId };
  return assigneeId ? { taskId, assigneeId } : { taskId, groupId };
}

/**
 * The body of `POST /rounds/arrange` that reverses a change. `changes` are `{before, after}` of rounds, either of them
 * null, and `sentOut` the tasks that got a new attempt, as they were.
 */
export function undoOf(changes, sentOut) {
  const wereStops = changes.flatMap(({ before }) => (before?.state === 'sent' ? openTaskIds(before) : []));
  return {
    rounds: changes.flatMap(reverse),
    returns: sentOut.filter(({ id }) => !wereStops.includes(id)).map(placeOf),
    keepDrafts: true,
  };
}

/** An earlier undo, made good for after `undone` has given `rounds`: those have new versions, or even new ids. */
export function afterUndoing(undo, undone, rounds) {
  const restored = undone.rounds.filter(({ discard }) => !discard).map(({ restores }) => restores);
  function renamed(change) {
    const at = restored.findIndex(({ id, version }) => id === change.id && version === change.version);
    return at < 0 ? change : { ...change, ...nameOf(rounds[at]) };
  }
  return { ...undo, rounds: undo.rounds.map(renamed) };
}
