// Whatever changes a task, its rounds follow in the same write.
import { isDeepStrictEqual } from 'node:util';
import { draftStop, isOpenStop, sentStop, stopKey } from '../../domain/rounds/stops.js';
import { editRounds } from './edits.js';

/** `before` and `task` may also be copies of an attempt that has ended. */
export async function followInSentRound(trx, before, task) {
  const [was, now] = [sentStop(before), sentStop(task)];
  const stays = task.roundId === before.roundId && task.attempt === before.attempt;
  if (stays && isDeepStrictEqual(was, now)) return;

  function follow(stop) {
    if (stopKey(stop) !== stopKey(was)) return stop;
    if (isOpenStop(stop)) return stays ? { ...stop, ...now } : [];
    // An edit for a redelivery leaves a finished stop as it was driven. Late news of that drive still counts.
    const { state, arrivedAt, finishedAt } = now;
    return stays ? { ...stop, state, arrivedAt, finishedAt } : stop;
  }
  await editRounds(trx, async (edits) => {
    const round = await edits.open(before.roundId);
    if (!round) return;
    round.stops = round.stops.flatMap(follow);
    if (task.status === 'rejected') round.byItsDriver = true;
  });
}

const followInDraft = (trx, before, task) =>
  editRounds(trx, async (edits) => {
    const draft = await edits.open(before.draftRoundId);
    draft.stops = draft.stops.flatMap((stop) => {
      if (stop.taskId !== task.id) return stop;
      if (task.draftRoundId !== draft.id) return [];
      return {
        ...stop,
        ...draftStop(task, { added: stop.added, driverId: draft.driverId, nowMs: trx.now() }),
      };
    });
  });

export async function followInRounds(trx, before, task) {
  if (before?.roundId) await followInSentRound(trx, before, task);
  if (before?.draftRoundId) await followInDraft(trx, before, task);
}
