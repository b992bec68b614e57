import { between } from '../../../domain/places/lines.js';
import { clamp } from './geometry';

const LONGEST_GLIDE_MS = 1500;
// After a silence or a leap, a smooth move would show a journey that nobody recorded.
const LEAP_DEGREES = 0.02;
const SILENCE_MS = 5 * 60_000;

/** Where a marker is drawn: on the way to its newest real fix, never past it. */
export function placeAlong(glide, now) {
  if (now >= glide.endsAt) return glide.to;
  return between(glide.from, glide.to, clamp((now - glide.startsAt) / (glide.endsAt - glide.startsAt), 0, 1));
}

/** Continues from wherever the marker is now. A fix with no `atMs` is taken at once. */
export function glideTo(previous, { lat, lng, atMs }, now) {
  if (previous?.to.lat === lat && previous.to.lng === lng) {
    return previous.atMs === atMs ? previous : { ...previous, atMs };
  }
  const to = { lat, lng };
  const from = previous ? placeAlong(previous, now) : to;
  const interval = atMs - previous?.atMs;
  const continuous =
    interval > 0 && interval < SILENCE_MS && Math.hypot(lat - from.lat, lng - from.lng) < LEAP_DEGREES;
  return {
    from,
    to,
    atMs,
    startsAt: now,
    endsAt: now + (continuous ? Math.min(interval, LONGEST_GLIDE_MS) : 0),
  };
}
