import { useShallow } from 'zustand/react/shallow';
import { distanceM } from '../../domain/places/distance.js';
import { isAccurate } from '../../domain/tracking/believable.js';
import { SAMPLE_EVERY_MS } from '../../domain/tracking/sampler.js';
import { askForLocation, readLocationAccess, watchLocation } from '../device/location/location';
import { canLocate, useLocation } from '../stores/location';
import { serverNow } from '../sync/core/clock';
import { stamp } from '../sync/tracking/tracker';

// Distances are shown to 0.1 km, so a smaller move is not worth redrawing every card.
const REDRAW_AFTER_M = 25;
const FRESH_MS = 15_000;
const CAPTURE_WITHIN_MS = 5000;

let latest = null;

/** `{position, state}`: where this driver is (null if unknown), and whether the app may find out. */
export const useOwnPosition = () => useLocation(useShallow(({ position, state }) => ({ position, state })));

export function noteOwnPosition(reading) {
  latest = stamp(reading);
  const { position, placedAt } = useLocation.getState();
  if (isAccurate(latest)) useLocation.setState({ placedAt: latest.at, tooRough: false });
  // One rough reading among good ones is not worth a warning.
  else if (latest.at - placedAt >= SAMPLE_EVERY_MS) useLocation.setState({ tooRough: true });
  const sharper = position && isAccurate(latest) && !isAccurate(position);
  if (!position || sharper || distanceM(position, latest) >= REDRAW_AFTER_M) {
    useLocation.setState({ position: latest });
  }
}

export async function refreshLocationAccess() {
  const access = await readLocationAccess();
  useLocation.setState({ ...access, ...(!canLocate(access.state) && { position: null }) });
}

export async function requestLocation() {
  await askForLocation();
  await refreshLocationAccess();
}

/** Where the device is right now, within a few seconds and with no prompt; null rather than an old place. */
export async function captureFix() {
  const { state, position } = useLocation.getState();
  if (!canLocate(state)) return null;
  const isFresh = (fix) => serverNow() - fix.at <= FRESH_MS;
  let best = position && latest && isFresh(latest) ? latest : null;
  if (best && isAccurate(best)) return best;

  let stop, timer;
  await new Promise((resolve) => {
    timer = setTimeout(resolve, CAPTURE_WITHIN_MS);
    const consider = (reading) => {
      if (isFresh(stamp(reading))) best = stamp(reading);
      if (best && isAccurate(best)) resolve();
    };
    stop = watchLocation({ precise: true }, consider, () => {});
  });
  clearTimeout(timer);
  stop();
  return best;
}
