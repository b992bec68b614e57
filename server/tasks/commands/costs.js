// Correcting a cost that a driver added. The event keeps what it said before.
import { isDispatcher } from '../../../domain/accounts/access.js';
import { describeCost } from '../../../domain/tasks/lateRecords.js';
import { driverCost, withCost, withoutCost } from '../../../domain/tasks/transitions.js';
import { found } from '../../http/errors.js';
import { readable } from '../guards.js';
import { taskView } from '../views.js';
import { lockTask } from './expiry.js';
import { clampAt, saveTask } from './save.js';

/** A command for the cost's author or a dispatcher. `change(task, cost, input)` gives the next Task and its event. */
const correction =
  (change) =>
  async (trx, actor, { taskId, costId, at, ...input }) => {
    const task = readable(actor, await lockTask(trx, taskId));
    const cost = driverCost(task, costId);
    found(isDispatcher(actor) || cost.addedBy === actor.id);
    const { next, type, note } = change(task, cost, input);
    const event = { type, note, actor, at: clampAt(task, at, trx.now()) };
    return taskView(actor, await saveTask(trx, task, next, event));
  };

export const correctTaskCost = correction((task, cost, { label, amountMinor, currency }) => {
  const corrected = { ...cost, label, amountMinor, currency };
  return {
    next: withCost(task, corrected),
    type: 'cost_corrected',
    note: `${describeCost(corrected)} (was ${describeCost(cost)})`,
  };
});

export const removeTaskCost = correction((task, cost) => ({
  next: withoutCost(task, cost),
  type: 'cost_removed',
  note: describeCost(cost),
}));
