import { reasonToPause } from '../../../domain/tracking/workday.js';
import { changeSettings } from '../accounts/actions';
import { serverNow } from '../core/clock';
import { isRefreshingWork, knownWork } from './work';

const STORED_AS = 'pauseReason';

const isRefusedSetting = ({ kind, payload, refusal }) =>
  refusal && kind === 'settings' && 'sharingLocation' in payload;

/**
 * Gives `review()`, which pauses sharing when the day's work is over, and resumes such a pause once a task is
 * in progress. It resolves to the reason if it has just paused. A reason pauses only when it arises, so a driver
 * who resumes stays resumed; `afresh` counts one that already stands.
 */
export async function openAutoPause(account) {
  const { queue, storage } = account;
  let standingReason = await storage.get(STORED_AS);
  let changing = false;

  async function change(settings) {
    // Queueing is itself a change of the work, and calls for another review.
    changing = true;
    const queued = await changeSettings(account, settings).catch(() => null);
    changing = false;
    return queued;
  }

  return async function review({ afresh = false } = {}) {
    if (afresh) standingReason = null;
    const work = knownWork(account);
    if (!work || changing || queue.actions().some(isRefusedSetting)) return null;
    const { me, tasks } = work;
    // An old copy must not decide while a new one is on its way, unless the driver has just acted on it.
    if (isRefreshingWork(account) && !tasks.some((task) => task.pending)) return null;

    const reason = reasonToPause(me, tasks, serverNow());
    const arose = reason !== standingReason;
    const pauses = arose && reason && me.sharingLocation;
    if (pauses && !(await change({ sharingLocation: false, pausedFor: reason }))) return null;
    standingReason = reason;
    if (me.pausedFor && tasks.some((task) => task.status === 'in_progress')) {
      await change({ sharingLocation: true });
    }
    // If the disk is full, the driver may be paused once more after a restart.
    if (arose) await storage.set(STORED_AS, standingReason).catch(() => {});
    return pauses ? reason : null;
  };
}
