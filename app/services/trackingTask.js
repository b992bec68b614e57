// What runs with no screen when the system delivers positions.
import { AppState } from 'react-native';
import { onBackgroundReadings } from '../device/location/background';
import { readLocationAccess } from '../device/location/location';
import { restoreSession } from '../stores/session';
import { trackerOf } from '../sync/tracking/tracker';
import { hearNewsMark } from './catchUpTask';
import { endShift, recordReadings, reviewSharing } from './shift.service';

const PATIENCE_MS = 5000;

const shownAccounts = new WeakSet();

/** A process that has shown a screen lives on between the system's deliveries, even once it is swiped away. */
export const noteScreenShown = (account) => void shownAccounts.add(account);

/** Work that takes longer, such as an upload, is left running. */
function waitBriefly(work) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    work.finally(() => resolve(clearTimeout(timer)));
  });
}

async function checkIn(tracker, options) {
  const answer = await tracker.report((await readLocationAccess()).state, options);
  if (answer?.onShift === false && !tracker.isHeldBack()) await endShift(tracker);
}

async function deliver(account, tracker) {
  // Android stops the queue's retry timers in the background.
  const flushed = waitBriefly(account.queue.flush());
  if (tracker.isHeldBack()) await flushed;
  const reply = await tracker.sendBriefly();
  if (reply?.news) await hearNewsMark(account, tracker, reply.news);
  if (reply?.ignored > 0 && tracker.isOnShift()) await checkIn(tracker, { always: true });
  await flushed;
}

/**
 * Android 16 counts the time that a task takes against a quota, so requests run on after it. But a process that
 * was started for the task alone is shut 2 s after it returns, and has to wait.
 */
function leaveRunning(account, requests) {
  // Whatever fails is tried again with the next fix.
  const settled = requests.catch(() => {});
  return shownAccounts.has(account) ? undefined : waitBriefly(settled);
}

onBackgroundReadings(async (readings) => {
  const account = await restoreSession();
  const tracker = account && (await trackerOf(account));
  if (!tracker?.isOnShift()) return endShift(tracker);
  // No readings means an error from the receiver, such as a permission taken away.
  if (readings.length === 0) return leaveRunning(account, checkIn(tracker));
  const inUse = AppState.currentState === 'active';
  // No run follows a pause, so this one stays to tell the server.
  if (!inUse && (await reviewSharing(account))) return waitBriefly(account.queue.flush().then(tracker.send));
  if (!(await recordReadings(account, tracker, readings))) return undefined;
  return leaveRunning(account, inUse ? tracker.send() : deliver(account, tracker));
});
