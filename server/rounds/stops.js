// Gives a round its stops, and does to their tasks what that takes. `work` is one change to any number of rounds:
// `{trx, actor, keepDrafts?, note?}` and the lists that it gathers, `news`, `skipped` and `sentOut`.
import { fieldRefusal } from '../../domain/errors.js';
import { allDifferent } from '../../domain/fields.js';
import { isHeldBy, SKIPS, standingOf, whySkipped } from '../../domain/rounds/skips.js';
import {
  draftStop,
  finishedTaskIds,
  isOpenStop,
  openTaskIds,
  sentStop,
  withOpenStops,
} from '../../domain/rounds/stops.js';
import { lockTask, placeInDraft, placeInRound, reassignTask } from '../tasks/commands.js';

/** The tasks that are to be open stops. One that names a finished stop means only that stop, unless it is in `again`. */
function wantedIds(round, { taskIds = openTaskIds(round), again = [] }) {
  const [open, finished] = [new Set(openTaskIds(round)), new Set(finishedTaskIds(round))];
  const isWanted = (id, at) =>
    !finished.has(id) || ((open.has(id) || again.includes(id)) && at === taskIds.lastIndexOf(id));
  const wanted = taskIds.filter(isWanted);
  if (!allDifferent(wanted)) throw fieldRefusal('taskIds', 'Name each task once.');
  return wanted;
}

/** With `again`, a finished or withdrawn task that it does not name became so without the dispatcher's knowing. */
function standingWhenAdded(task, stop, again) {
  if (stop?.added) return stop.added;
  const isKnown = !again || again.includes(task.id);
  return { ...standingOf(task), ...(!isKnown && { finishedAt: null, withdrawnAt: null }) };
}

async function toDraftStop({ trx, actor }, round, task, context) {
  if (task.draftRoundId !== round.id)
    await placeInDraft(trx, actor, { taskId: task.id, draftRoundId: round.id });
  return draftStop(task, context);
}

async function toSentStop({ trx, actor, keepDrafts, note, news, sentOut }, round, task) {
  // A change of hands, or an undo, leaves stops in the drafts that have plans for them.
  const place = {
    roundId: round.id,
    ...(task.roundId !== round.id && !keepDrafts && { draftRoundId: undefined }),
  };
  if (isHeldBy(task, round.driverId)) {
    if (task.roundId !== round.id) await placeInRound(trx, actor, { taskId: task.id, place });
    return sentStop(task);
  }
  sentOut.push(task);
  return sentStop(
    await reassignTask(trx, actor, { taskId: task.id, assigneeId: round.driverId, note, place }, news),
  );
}

async function leave({ trx, actor }, round, { id: taskId, roundId, draftRoundId }) {
  if (draftRoundId === round.id) await placeInDraft(trx, actor, { taskId });
  if (roundId === round.id) await placeInRound(trx, actor, { taskId, place: { roundId: null } });
}

/** Makes `taskIds`, or else its present ones, the open stops of a round whose other fields are already as asked. */
export async function setStops(work, round, { taskIds, again }) {
  const { trx, actor, skipped } = work;
  // First, because locking a task can expire it, which finishes its stop.
  const tasks = new Map();
  for (const id of new Set([...openTaskIds(round), ...(taskIds ?? [])])) {
    tasks.set(id, await lockTask(trx, id));
    if (tasks.get(id)?.orgId !== actor.orgId) throw fieldRefusal('taskIds', 'Choose among your tasks.');
  }

  const { stops, driverId } = round;
  const present = new Map(stops.filter(isOpenStop).map((stop) => [stop.taskId, stop]));
  const isDraft = round.state === 'draft';
  const open = [];
  for (const taskId of wantedIds(round, { taskIds, again })) {
    const [task, stop] = [tasks.get(taskId), present.get(taskId)];
    const context = { added: standingWhenAdded(task, stop, again), driverId, nowMs: trx.now() };
    const skip = whySkipped(task, context);
    // A draft keeps, and marks, a stop that the dispatcher may yet mend.
    if (skip && !(isDraft && (stop || skip === 'overdue'))) {
      skipped.push({ taskId, ...SKIPS[skip] });
      continue;
    }
    const { added, ...planned } = stop ?? {};
    open.push({ ...planned, ...(await (isDraft ? toDraftStop : toSentStop)(work, round, task, context)) });
    present.delete(taskId);
  }
  for (const taskId of present.keys()) await leave(work, round, tasks.get(taskId));
  round.stops = withOpenStops(stops, open);
}
