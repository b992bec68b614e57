import { MAX_AHEAD_MS } from '../../../domain/tracking/fix.js';
import { toIso, toMs } from '../../clock.js';
import { followFailure } from '../../proofs/outcomes/store.js';
import { readTask } from '../rows.js';
import { trackChange } from './arrivals.js';
import { storeTask } from './store.js';

/**
 * A driver's ISO `at`, held between their previous status change in this attempt (or its start) and now.
 * A change that a fast clock dated is passed over.
 */
export function clampAt(task, at, now) {
  const changes = [task.startedAt, task.acceptedAt, task.sentAt, task.createdAt].filter(Boolean).map(toMs);
  const earliest = changes.find((ms) => ms <= now + MAX_AHEAD_MS) ?? now;
  return toIso(Math.max(earliest, Math.min(toMs(at) ?? now, now)));
}

/** The driver who sent a Pod or a LateRecord, as the actor of an event. */
export const authorOf = ({ driverId, driverName }) => ({ id: driverId, displayName: driverName });

/** As `storeTask`, and then has the list of failures and its driver's shift and arrivals follow the change. */
export async function saveTask(trx, before, after, ...events) {
  const task = await storeTask(trx, before, after, ...events);
  await followFailure(trx, before, task);
  const arrivalChanged = before && (await trackChange(trx, before, task, events[0]?.actor));
  return arrivalChanged ? readTask(trx, task.id) : task;
}
