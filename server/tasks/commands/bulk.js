import { DateTime } from 'luxon';
import { Refusal } from '../../../domain/errors.js';
import { isHeldBy, isLongOverdue, SKIPS } from '../../../domain/rounds/skips.js';
import { isOpen } from '../../../domain/tasks/statuses.js';
import { orgRow } from '../../accounts/orgs.js';
import { toIso } from '../../clock.js';
import { assertRole, DISPATCHERS } from '../../http/access.js';
import { editRounds } from '../../rounds/edits.js';
import { changeable, readable } from '../guards.js';
import { tellWhenDone } from '../news.js';
import { checkedRecipientName, editLocked, reassignLocked, withdrawLocked } from './dispatcher.js';
import { lockTask } from './expiry.js';

const OUT_OF_ROUNDS = { roundId: null, draftRoundId: undefined };

function assertNotLongOverdue(trx, window) {
  if (isLongOverdue(window, trx.now())) throw new Refusal(SKIPS.overdue.code, SKIPS.overdue.message);
}

/** Gives a function from a time to the same one on the wall clock, days later. Zones are slow, and windows repeat. */
function moverBy(days, zone) {
  const moved = new Map();
  return (time) => {
    if (!moved.has(time)) moved.set(time, DateTime.fromISO(time, { zone, locale: 'en' }).plus({ days }));
    return moved.get(time);
  };
}

/** Each gives what to do to one task, which refuses before it writes. */
const ACTIONS = {
  async reassign(trx, actor, { assigneeId, groupId, note }) {
    const recipientName = await checkedRecipientName(trx, actor.orgId, { assigneeId, groupId });
    const isTheirs = (task) =>
      assigneeId ? isHeldBy(task, assigneeId) : task.status === 'offered' && task.groupId === groupId;
    return async (task, news) => {
      if (isTheirs(task)) return;
      assertNotLongOverdue(trx, task);
      await reassignLocked(trx, actor, task, { assigneeId, groupId, note, recipientName }, news);
    };
  },

  withdraw:
    (trx, actor, { note }) =>
    (task, news) =>
      withdrawLocked(trx, actor, task, { note }, news),

  async move(trx, actor, { days }) {
    const { timeZone } = await orgRow(trx, actor.orgId);
    const later = moverBy(days, timeZone);
    return async (task, news) => {
      const [start, end] = [task.windowStart, task.windowEnd].map(later);
      // A start in the hour that summer time skips could pass its end.
      const window = { windowStart: toIso(start.toMillis()), windowEnd: toIso(Math.max(start, end)) };
      if (isOpen(task)) assertNotLongOverdue(trx, window);
      const edits = [];
      await editLocked(trx, actor, task, { ...window, ...OUT_OF_ROUNDS }, edits);
      news.push(...edits.map((edit) => ({ ...edit, kind: 'moved', detail: start.toFormat('cccc d LLLL') })));
    };
  },
};

/**
 * One part of a bulk change, which gives `{id, ok, code?, message?}` for each of its `tasks`.
 * `batch` is `{id, done}`, as for `tellWhenDone`.
 */
export async function changeTasks(trx, actor, { action, tasks, batch, ...input }, news = []) {
  assertRole(actor, DISPATCHERS);
  const apply = await ACTIONS[action](trx, actor, input);
  const results = [];
  await editRounds(trx, async () => {
    for (const { id, version } of tasks) {
      try {
        const task = readable(actor, await lockTask(trx, id));
        const wentWithItsRound = input.keepRounds && isHeldBy(task, input.assigneeId);
        if (!wentWithItsRound) await apply(changeable(actor, task, { version }), news);
        results.push({ id, ok: true });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const message = error.code === 'stale_version' ? 'It has changed meanwhile.' : error.message;
        results.push({ id, ok: false, code: error.code, message });
      }
    }
  });
  await tellWhenDone(trx, actor, { ...batch, news });
  return results;
}
