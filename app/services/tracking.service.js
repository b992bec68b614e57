import { useEffect, useState } from 'react';
import { isOnShift, openPeriods } from '../../domain/tracking/shift.js';
import { watchLocation } from '../device/location/location';
import { canLocate, resetLocation, useLocation } from '../stores/location';
import { useAccount } from '../stores/session';
import { trackerOf } from '../sync/tracking/tracker';
import { onWorkChange } from '../sync/tracking/work';
import { useInFront } from './appState.service';
import { noteOwnPosition, refreshLocationAccess, requestLocation } from './location.service';
import { useMe } from './me.service';
import { endShift, recordReadings, reviewSharing, trackInBackground } from './shift.service';
import { useDriverTasks } from './tasks.service';
import { noteScreenShown } from './trackingTask';

// Location can be switched off from the status bar, and no event says so.
const LOOK_AROUND_MS = 10_000;

/** The driver's tracker once it is open, mirrored in the location store. Null for other roles. */
function useTracker(account) {
  const [tracker, setTracker] = useState(null);
  useEffect(() => {
    noteScreenShown(account);
    if (account.role === 'driver') trackerOf(account).then(setTracker);
  }, [account]);
  useEffect(() => {
    if (!tracker) return undefined;
    const mirror = () => useLocation.setState({ onShift: tracker.isOnShift(), waiting: tracker.waiting() });
    mirror();
    const stops = [tracker.on('change', mirror), resetLocation];
    return () => stops.forEach((stop) => stop());
  }, [tracker]);
  return tracker;
}

/** Follows the task list and the settings as the screens show them, so a queued pause stops the phone at once. */
function useShift(tracker, inFront) {
  const { data: me } = useMe();
  const { data: tasks } = useDriverTasks();
  // Undefined until enough is known; meanwhile the stored shift stands.
  const periods = me && (tasks || !me.sharingLocation) ? openPeriods(me, tasks ?? []) : undefined;
  const onShift = periods && isOnShift(periods);
  const working = periods?.working.length > 0;
  const pausedFor = me?.pausedFor;
  useEffect(() => {
    if (!tracker || onShift === undefined) return;
    useLocation.setState({ working, pausedFor });
    if (!onShift) endShift(tracker);
    else if (inFront) tracker.setOnShift(true);
  }, [tracker, onShift, working, pausedFor, inFront]);
}

/** Time alone can end the day's work, so it is looked at now and then as well as at each change. */
function useAutoPause(account, tracker) {
  useEffect(() => {
    if (!tracker) return undefined;
    const review = () => reviewSharing(account);
    review();
    const timer = setInterval(review, LOOK_AROUND_MS);
    const stops = [() => clearInterval(timer), onWorkChange(account, review)];
    return () => stops.forEach((stop) => stop());
  }, [account, tracker]);
}

function useReceiver(account, tracker, inFront) {
  const onShift = useLocation((location) => location.onShift);
  const state = useLocation((location) => location.state);
  const usable = Boolean(tracker) && inFront && canLocate(state);

  useEffect(() => {
    if (!usable) return undefined;
    const receive = async (reading) => {
      noteOwnPosition(reading);
      if (await recordReadings(account, tracker, [reading])) tracker.send();
    };
    const stop = watchLocation({ precise: onShift }, receive, refreshLocationAccess);
    // Again at each foregrounding: the system may have ended the task, and only the open app can start it.
    if (onShift) trackInBackground(account);
    return () => void stop();
  }, [account, tracker, usable, onShift]);

  const mustAsk = onShift && state === 'unasked';
  useEffect(() => {
    if (mustAsk) requestLocation();
  }, [mustAsk]);
}

function useDelivery({ queue, socket }, tracker, inFront) {
  useEffect(() => {
    if (!tracker) return undefined;
    const deliver = () => {
      const { onShift, state } = useLocation.getState();
      if (onShift && state) tracker.report(state);
      tracker.send();
    };
    const lookAround = () => {
      refreshLocationAccess();
      deliver();
    };
    if (inFront) lookAround();
    const timer = inFront && setInterval(lookAround, LOOK_AROUND_MS);
    const stops = [
      () => clearInterval(timer),
      socket.on('open', deliver),
      queue.on('change', tracker.send),
      useLocation.subscribe((now, before) => {
        if (now.state !== before.state || now.onShift !== before.onShift) deliver();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [queue, socket, tracker, inFront]);
}

/** Runs a driver's location for as long as they are signed in: distances always, sharing while on shift. */
export function useTracking() {
  const account = useAccount();
  const tracker = useTracker(account);
  const inFront = useInFront();
  useAutoPause(account, tracker);
  useShift(tracker, inFront);
  useReceiver(account, tracker, inFront);
  useDelivery(account, tracker, inFront);
}
