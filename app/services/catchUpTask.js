// How an app with no socket hears of news: when a reply says that there is some, or when the system wakes it.
import { isOnShift, openPeriods } from '../../domain/tracking/shift.js';
import { askForWakeUps, onWakeUp, stopWakeUps } from '../device/notifications/wakeUps';
import { restoreSession } from '../stores/session';
import { serverNow } from '../sync/core/clock';
import { trackerOf } from '../sync/tracking/tracker';
import { knownWork, refreshWork } from '../sync/tracking/work';
import { onAccountChange } from './accountChanges';
import { announce, announceMissed } from './push.service';
import { SILENCE_MS, SILENCE_NOTICE } from './reminders.service';
import { endShift, reviewSharing } from './shift.service';

const NEWS_MARK = 'newsMark';
const SILENCE_TOLD = 'silenceTold';

const catchingUp = new WeakSet();

async function catchUp(account, tracker) {
  await refreshWork(account);
  await announceMissed(account);
  const { me, tasks } = knownWork(account);
  if (!isOnShift(openPeriods(me, tasks))) await endShift(tracker);
}

/** Takes the `news` of a reply. It is kept only after a whole catch-up, so the next fix repeats one that failed. */
export async function hearNewsMark(account, tracker, mark) {
  if (mark === (await account.storage.get(NEWS_MARK)) || catchingUp.has(account)) return;
  catchingUp.add(account);
  await catchUp(account, tracker).finally(() => catchingUp.delete(account));
  await account.storage.set(NEWS_MARK, mark);
}

// Android drops a scheduled notification that fell due while the phone was off.
async function repeatSilenceWarning(account, tracker) {
  const since = tracker.silentSince();
  if (!since || serverNow() - since < 2 * SILENCE_MS) return;
  if (since === (await account.storage.get(SILENCE_TOLD))) return;
  await announce(account, SILENCE_NOTICE);
  await account.storage.set(SILENCE_TOLD, since);
}

onWakeUp(async () => {
  const account = await restoreSession();
  if (account?.role !== 'driver') return stopWakeUps();
  const tracker = await trackerOf(account);
  const sent = account.queue.flush().then(tracker.send);
  await catchUp(account, tracker);
  if (await reviewSharing(account)) await account.queue.flush();
  await repeatSilenceWarning(account, tracker);
  await sent;
});

onAccountChange({
  opened: ({ role }) => role === 'driver' && askForWakeUps().catch(console.warn),
  signedOut: () => stopWakeUps().catch(console.warn),
});
