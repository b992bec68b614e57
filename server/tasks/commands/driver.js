import { canReadTask, holdsTask, lostOffer } from '../../../domain/accounts/access.js';
import { fieldRefusal, Refusal } from '../../../domain/errors.js';
import { failureFlags } from '../../../domain/proofs/failurePhotos.js';
import { reasonText } from '../../../domain/tasks/reasons.js';
import { isOpen } from '../../../domain/tasks/statuses.js';
import { accept, addCost, fail, reject, start, tickStep } from '../../../domain/tasks/transitions.js';
import { orgRow, toOrg } from '../../accounts/orgs.js';
import { lockUser, toUser } from '../../accounts/users.js';
import { toIso } from '../../clock.js';
import { newId } from '../../db/ids.js';
import { findVehicle } from '../../fleet/queries.js';
import { assertRole, DRIVERS } from '../../http/access.js';
import { attachMedia } from '../../media/attachments.js';
import { changeable, readable } from '../guards.js';
import { taskView } from '../views.js';
import { lockTask } from './expiry.js';
import { clampAt, saveTask } from './save.js';

/** A command on one task. `act(trx, driver, task, input)` gives the next Task and its event; `at` arrives clamped. */
const action =
  (act, { contested } = {}) =>
  async (trx, driver, input) => {
    assertRole(driver, DRIVERS);
    const task = await lockTask(trx, input.taskId);
    if (contested && task && lostOffer(driver, task)) throw new Refusal('already_taken');
    const at = clampAt(changeable(driver, task, input), input.at, trx.now());
    const { next, type, note } = await act(trx, driver, task, { ...input, at });
    const events = type ? [{ type, note, at, actor: driver }] : [];
    return taskView(driver, await saveTask(trx, task, next, ...events));
  };

export const acceptTask = action(
  async (trx, driver, task, { at }) => {
    if (!holdsTask(driver, task)) {
      // The driver may have been deactivated while this write waited its turn.
      const row = await lockUser(trx, driver.orgId, driver.id);
      if (!row.active || row.role !== 'driver') throw new Refusal('forbidden');
      readable(toUser(row), task);
    }
    return { next: accept(task, { driverId: driver.id, at }), type: 'accepted' };
  },
  { contested: true },
);

export const rejectTask = action((_trx, _driver, task, input) => ({
  next: reject(task, input),
  type: 'rejected',
  note: reasonText(input.reason, input.note),
}));

export const startTask = action(async (trx, driver, task, { vehicleId, at }) => {
  const next = start(task, { vehicleId: vehicleId ?? driver.vehicleId, at });
  if (next.vehicleId !== driver.vehicleId) {
    const vehicle = await findVehicle(trx, driver.orgId, next.vehicleId);
    if (!vehicle) throw fieldRefusal('vehicleId', 'Choose one of your organisation’s vehicles.');
    if (!vehicle.active)
      throw new Refusal('vehicle_required', 'That vehicle is retired. Pick another in Settings.');
  }
  return { next, type: 'started' };
});

export const failTask = action(async (trx, driver, task, input) => {
  const flags = failureFlags(toOrg(await orgRow(trx, task.orgId)), input);
  const next = fail(task, { ...input, flags });
  const keys = next.failPhotoKeys;
  if (keys.length > 0) await attachMedia(trx, { actor: driver, keys, taskId: task.id });
  return { next, type: 'failed', note: reasonText(input.reason, input.note) };
});

export const tickTaskStep = action((_trx, _driver, task, input) => ({ next: tickStep(task, input) }));

export const addTaskCost = action((_trx, driver, task, { id = newId(), label, amountMinor, currency }) => ({
  next: task.costs.some((cost) => cost.id === id)
    ? task
    : addCost(task, {
        id,
        taskId: task.id,
        label,
        amountMinor,
        currency,
        addedBy: driver.id,
        addedByName: driver.displayName,
        attempt: task.attempt,
      }),
}));

export async function markSeen(trx, driver, { ids }) {
  assertRole(driver, DRIVERS);
  for (const id of new Set(ids)) {
    const task = await lockTask(trx, id);
    if (!task || task.seenAt || !canReadTask(driver, task) || !isOpen(task)) continue;
    await saveTask(trx, task, { ...task, seenAt: toIso(trx.now()) });
  }
  return {};
}
