// The steps of a shift that the open app and the system's tasks share.
import { isOnShift, openPeriods } from '../../domain/tracking/shift.js';
import {
  startBackgroundLocation,
  stopBackgroundLocation,
  tracksInBackground,
} from '../device/location/background';
import { dismissNotification, notify } from '../device/notifications/notifications';
import { canLocate, useLocation } from '../stores/location';
import { trackerOf } from '../sync/tracking/tracker';
import { knownWork } from '../sync/tracking/work';
import { onAccountChange } from './accountChanges';
import { announce } from './push.service';
import { cancelSilenceWarning, dismissSilenceWarning, postponeSilenceWarning } from './reminders.service';

const SHARING_TOPIC = 'sharing';
const WHY_PAUSED = {
  later_day: 'Your remaining tasks are for a later day.',
  skipped_stop: 'Only overdue tasks are left today, and you have worked on none for 2 hours.',
};
const SIGNED_OUT_NOTICE = {
  topic: SHARING_TOPIC,
  title: 'You were signed out',
  body: 'Dispatch cannot see where you are. Sign in again to carry on.',
};

let switching = Promise.resolve();

/** Starts or stops the background task, in the order asked. If it cannot start, the open app still tracks. */
function switchBackground(wanted) {
  switching = switching
    .then(wanted ? startBackgroundLocation : stopBackgroundLocation)
    .then(
      () => wanted && tracksInBackground,
      () => false,
    )
    .then((inBackground) => useLocation.setState({ inBackground }));
  return switching;
}

export const trackInBackground = (account) =>
  Promise.all([postponeSilenceWarning(account), dismissNotification(SHARING_TOPIC), switchBackground(true)]);

export const endShift = (tracker) =>
  Promise.all([tracker?.setOnShift(false), switchBackground(false), cancelSilenceWarning()]);

/** Resolves to whether any of the readings was kept as a fix. */
export async function recordReadings(account, tracker, readings) {
  if (!(await tracker.record(readings))) return false;
  // The shift may have ended while the fixes were being stored.
  if (tracker.isOnShift()) await Promise.all([dismissSilenceWarning(), postponeSilenceWarning(account)]);
  return true;
}

/** Pauses or resumes sharing as the day's work demands. Resolves to whether it has just paused. */
export async function reviewSharing(account, options) {
  const tracker = await trackerOf(account);
  const reason = await tracker.reviewPause(options);
  if (!reason) return false;
  const body = `${WHY_PAUSED[reason]} Sharing resumes when you start one.`;
  const notice = { topic: SHARING_TOPIC, title: 'Location sharing paused', body, opens: ['MyTasks'] };
  await Promise.all([announce(account, notice), endShift(tracker)]);
  return true;
}

/** Only the open app can begin a shift, so call this between a Start and opening another app. */
export async function beginDueShift(account) {
  await reviewSharing(account);
  const work = knownWork(account);
  if (!work || !isOnShift(openPeriods(work.me, work.tasks))) return;
  await (await trackerOf(account)).setOnShift(true);
  const { state, inBackground } = useLocation.getState();
  if (canLocate(state) && !inBackground) await trackInBackground(account);
}

onAccountChange({
  async signedOut(account, { expired }) {
    if (account.role !== 'driver') return;
    const tracker = await trackerOf(account);
    const cutOff = expired && tracker.isOnShift();
    await endShift(tracker);
    if (cutOff) await notify(SIGNED_OUT_NOTICE);
  },
});
