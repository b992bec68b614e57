import { toReading } from './reading';

const RESTART_MS = 10_000;

// Safari answers "prompt" whatever the driver chose, so the last answer to a real request is kept.
let answer = 'prompt';

export async function readLocationAccess() {
  if (!isSecureContext) return { state: 'insecure', canAsk: false };
  const permission = await navigator.permissions.query({ name: 'geolocation' });
  const state = { granted: 'ok', denied: 'denied', prompt: 'unasked' }[
    permission.state === 'prompt' ? answer : permission.state
  ];
  return { state, canAsk: state === 'unasked' };
}

export async function askForLocation() {
  const { code } = await new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(resolve, resolve, { maximumAge: Infinity, timeout: 5000 }),
  );
  answer = code === GeolocationPositionError.PERMISSION_DENIED ? 'denied' : 'granted';
}

/** A page cannot open the browser's settings. */
export const openLocationSettings = null;

export function watchLocation({ precise }, onReading, onTrouble) {
  const watch = () =>
    navigator.geolocation.watchPosition(
      ({ coords }) => onReading(toReading({ coords, timestamp: Date.now() })),
      ({ code }) => {
        if (code === GeolocationPositionError.PERMISSION_DENIED) answer = 'denied';
        onTrouble();
      },
      { enableHighAccuracy: precise, maximumAge: 0 },
    );
  let id = watch();
  // A browser reports only movement; a new watch makes a parked driver report too.
  const timer = setInterval(() => {
    navigator.geolocation.clearWatch(id);
    id = watch();
  }, RESTART_MS);
  return () => {
    clearInterval(timer);
    navigator.geolocation.clearWatch(id);
  };
}
