// What runs with no screen: the system starts this file alone to deliver positions.
import { AppState } from 'react-native';
import {
  onBackgroundReadings,
  startBackgroundLocation,
  stopBackgroundLocation,
  tracksInBackground,
} from '../device/location/background';
import { readLocationAccess } from '../device/location/location';
import { useLocation } from '../stores/location';
import { restoreSession, useSession } from '../stores/session';
import { trackerOf } from '../sync/tracking/tracker';

const QUEUE_PATIENCE_MS = 4000;

let switching = Promise.resolve();

/** Starts or stops the background task, in the order asked. If it cannot start, the open app still tracks. */
export function trackInBackground(wanted) {
  switching = switching
    .then(wanted ? startBackgroundLocation : stopBackgroundLocation)
    .then(
      () => wanted && tracksInBackground,
      () => false,
    )
    .then((inBackground) => useLocation.setState({ inBackground }));
  return switching;
}

export const endShift = (tracker) => Promise.all([tracker?.setOnShift(false), trackInBackground(false)]);

// Android stops the queue's retry timers in the background. A long upload is left running, not waited for.
function nudge(queue) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, QUEUE_PATIENCE_MS);
    queue.flush().finally(() => resolve(clearTimeout(timer)));
  });
}

async function checkIn(tracker, options) {
  const answer = await tracker.report((await readLocationAccess()).state, options);
  if (answer?.onShift === false && !tracker.isHeldBack()) await endShift(tracker);
}

async function deliverBriefly({ queue }, tracker) {
  const nudged = nudge(queue);
  if (tracker.isHeldBack()) await nudged;
  const tally = await tracker.sendBriefly();
  // With no socket, an ignored fix is the only sign that the dispatcher has ended the shift.
  if (tally?.ignored > 0) await checkIn(tracker, { always: true });
  await nudged;
}

onBackgroundReadings(async (readings) => {
  const account = await restoreSession();
  const tracker = account && (await trackerOf(account));
  if (!tracker?.isOnShift()) return endShift(tracker);
  // No readings means an error from the receiver, such as a permission taken away.
  if (readings.length === 0) return checkIn(tracker);
  if (!(await tracker.record(readings))) return;
  if (AppState.currentState === 'active') tracker.send();
  else await deliverBriefly(account, tracker);
});

useSession.subscribe(async ({ ready, account }, { account: before }) => {
  if (ready && !account && before?.role === 'driver') await endShift(await trackerOf(before));
});
