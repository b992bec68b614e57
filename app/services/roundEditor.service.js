import { useMemo } from 'react';
import { finishedTaskIds, openTaskIds, withStopsAt } from '../../domain/rounds/stops.js';
import { nameOf } from '../../domain/rounds/undo.js';
import { isOpen } from '../../domain/tasks/statuses.js';
import { dropUndos, keepUndo, markUndone, useRoundEdits, whilePending } from '../stores/roundEdits';
import { useAccount } from '../stores/session';
import { repeatableApi } from './repeatable.service';

const CANNOT_UNDO = 'The round has changed since, so that can no longer be undone.';
// The roads between several hundred stops take a while to measure.
const BEST_ORDER_TIMEOUT_MS = 120_000;

/** A dispatcher's changes to rounds. They are never queued, and each resolves to `{round, skipped}`. */
export function createRoundEditor({ api, rounds, tasks }) {
  const repeatable = repeatableApi(api);

  const post = (path, body) =>
    whilePending(() => repeatable.post(path, body)).catch((error) => {
      if (error.round) rounds.receive(error.round);
      throw error;
    });

  async function arrange(body, onReply = ({ undo }) => keepUndo(undo)) {
    const reply = await post('/rounds/arrange', body);
    reply.rounds.forEach(rounds.receive);
    for (const id of reply.discarded) rounds.receive({ id, revision: Infinity, removed: true });
    onReply(reply);
    return { round: reply.rounds[0] ?? null, skipped: reply.skipped };
  }

  /**
   * Those that the dispatcher can see are not out; a `dragged` task counts as it was when picked up. Any other that
   * turns out to be finished or withdrawn is skipped.
   */
  const notOut = (taskIds, dragged) => taskIds.filter((id) => !isOpen(dragged ?? tasks.find(id) ?? {}));

  const change = (round, fields, more) =>
    arrange({ rounds: [{ ...nameOf(round), again: [], ...fields }], ...more });

  return {
    create: (fields, { dragged } = {}) =>
      arrange({ rounds: [{ again: notOut(fields.taskIds, dragged), ...fields }] }),

    /** `taskIds` are the open stops, in order. */
    change: (round, fields) => change(round, fields),

    /** Also moves them from the rounds that they are in. Of those given as `from`, the version is checked too. */
    addStops(round, taskIds, { position, from = [], dragged } = {}) {
      const sources = [from].flat().filter((source) => source && source.id !== round.id);
      const again = [
        ...notOut(taskIds, dragged),
        ...finishedTaskIds(round).filter((id) => taskIds.includes(id)),
      ];
      const target = { ...nameOf(round), taskIds: withStopsAt(round, taskIds, position), again };
      return arrange({ rounds: [target, ...sources.map(nameOf)] });
    },

    /** A sent round's driver keeps the tasks, unless they are to `unassign`. */
    removeStops: (round, taskIds, { unassign } = {}) =>
      change(
        round,
        { taskIds: openTaskIds(round).filter((id) => !taskIds.includes(id)) },
        unassign && round.state === 'sent' && { returns: taskIds.map((taskId) => ({ taskId })) },
      ),

    /** Also gives the `best` order that was found. If that is no better, nothing changes and there is no `round`. */
    async putInBestOrder({ id }) {
      const best = await whilePending(() =>
        api.get(`/rounds/${id}/best-order`, { timeout: BEST_ORDER_TIMEOUT_MS }),
      );
      const { isBetter, version, taskIds } = best;
      return { best, ...(isBetter && (await change({ id, version }, { taskIds }))) };
    },

    discard: (round) => change(round, { discard: true }),

    async send({ id, version }) {
      const { skipped, ...round } = await post(`/rounds/${id}/send`, { version });
      rounds.receive(round);
      dropUndos((undo) => undo.rounds.some((each) => each.id === id));
      return { round, skipped };
    },

    async undo() {
      const last = useRoundEdits.getState().undos.at(-1);
      try {
        return await arrange(last, (reply) => markUndone(last, reply.rounds));
      } catch (error) {
        if (!error.transient) dropUndos((undo) => undo === last);
        if (['stale_version', 'not_found'].includes(error.code)) error.message = CANNOT_UNDO;
        throw error;
      }
    },
  };
}

const editors = new WeakMap();

/** Every screen shares the account's one editor, and with it what can be undone and what awaits a repeat. */
function editorOf(account) {
  if (!editors.has(account)) editors.set(account, createRoundEditor(account));
  return editors.get(account);
}

export function useRoundEditor() {
  const account = useAccount();
  const isPending = useRoundEdits(({ pending }) => pending > 0);
  const canUndo = useRoundEdits(({ undos }) => undos.length > 0);
  return useMemo(() => ({ ...editorOf(account), isPending, canUndo }), [account, isPending, canUndo]);
}
